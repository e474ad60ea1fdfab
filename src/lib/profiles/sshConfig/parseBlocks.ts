import { IGNORED_KEYWORDS } from './ignoredKeywords';
import { parseConfigPort, parseProxyJump } from './parseProxyJump';
import { type ConfigLine, splitLine } from './splitLine';

const MAX_PATTERN_LENGTH = 255;
const MAX_VALUE_LENGTH = 1024;

/** The imported options, each with the check of its one value. */
const VALUE_CHECKS = {
  hostname: (value: string) => !value.replace(/%[h%]/g, '').includes('%'),
  user: () => true,
  port: (value: string) => parseConfigPort(value) !== null,
  identityfile: () => true,
  proxyjump: (value: string) => parseProxyJump(value) !== null,
  proxycommand: () => true,
} satisfies Record<string, (value: string) => boolean>;

export type OptionName = keyof typeof VALUE_CHECKS;

export interface ConfigOption {
  name: OptionName;
  /** Null if ssh would refuse the line. */
  value: string | null;
}

/** A Host section, a `Match all` section, or the lines before the first section. */
export interface ConfigBlock {
  lineNumber: number;
  isHostSection: boolean;
  patterns: string[];
  negatedPatterns: string[];
  options: ConfigOption[];
}

function isOptionName(keyword: string): keyword is OptionName {
  return Object.hasOwn(VALUE_CHECKS, keyword);
}

function createBlock(lineNumber: number, patterns: string[], isHostSection: boolean): ConfigBlock {
  return {
    lineNumber,
    isHostSection,
    patterns: patterns.filter((pattern) => pattern !== '' && !pattern.startsWith('!')),
    negatedPatterns: patterns.filter((pattern) => pattern.startsWith('!')).map((pattern) => pattern.slice(1)),
    options: [],
  };
}

function parseOption(name: OptionName, { values }: ConfigLine): ConfigOption {
  // A command is the rest of the line, and is never run.
  const [value, ...extraValues] = name === 'proxycommand' ? [values?.join(' ')] : (values ?? []);
  const isValid = !!value && extraValues.length === 0 && value.length <= MAX_VALUE_LENGTH;
  return { name, value: isValid && VALUE_CHECKS[name](value) ? value : null };
}

function quoteLine(text: string): string {
  const line = text.trim();
  return `“${line.length > 60 ? `${line.slice(0, 60)}…` : line}”`;
}

/** Splits a config into its blocks. Nothing that it names is opened, resolved or executed. */
export function parseBlocks(text: string): { blocks: ConfigBlock[]; warnings: string[] } {
  let block = createBlock(0, ['*'], false);
  const blocks = [block];
  const warnings: string[] = [];

  text.split(/\r\n|\r|\n/).forEach((lineText, index) => {
    const line = splitLine(lineText);
    if (!line) return;
    const keyword = line.keyword.toLowerCase();
    const valueText = line.values?.join(' ').toLowerCase();
    const addWarning = (problem: string): void => {
      warnings.push(`Line ${index + 1}: ${quoteLine(lineText)} ${problem}.`);
    };

    if (keyword === 'host') {
      const isValid = !!valueText && !line.values?.some((pattern) => pattern.length > MAX_PATTERN_LENGTH);
      block = createBlock(index + 1, (isValid && line.values) || [], true);
      blocks.push(block);
      if (!isValid) addWarning('is not valid, so its section was left out');
    } else if (keyword === 'match') {
      block = createBlock(index + 1, valueText === 'all' ? ['*'] : [], false);
      blocks.push(block);
      if (valueText !== 'all') addWarning('was not followed, so its settings were left out');
    } else if (isOptionName(keyword)) {
      const option = parseOption(keyword, line);
      block.options.push(option);
      if (option.value === null) addWarning('is not valid');
    } else if (keyword === 'include') {
      addWarning('was not followed. Import the files that it names one by one');
    } else if (keyword === 'canonicalizehostname') {
      if (valueText !== 'no') addWarning('was not followed. Check the short host names');
    } else if (!IGNORED_KEYWORDS.has(keyword)) {
      addWarning('is not a known option and was ignored');
    }
  });

  return { blocks, warnings };
}
