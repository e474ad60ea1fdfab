export interface ConfigLine {
  keyword: string;
  /** Null if a quote is not closed. */
  values: string[] | null;
}

/** The keyword ends at white space or at one `=`. */
const KEYWORD = /^"?([^\s="]*)"?\s*=?\s*/;
const WHITE_SPACE = /\s/;

/** Follows OpenSSH's argv_split: quotes group, a backslash escapes, and `#` starts a comment between words. */
function splitValues(text: string): string[] | null {
  // Most lines have no special character, and the loop below is slow on Hermes.
  if (!/["'\\#]/.test(text)) return text.match(/\S+/g) ?? [];

  const values: string[] = [];
  let value: string | null = null;
  let quote: string | null = null;

  for (let index = 0; index < text.length; index += 1) {
    const character = text.charAt(index);
    if (quote === null && WHITE_SPACE.test(character)) {
      if (value !== null) values.push(value);
      value = null;
      continue;
    }
    if (value === null && character === '#') break;

    value ??= '';
    const escapableCharacters = quote === null ? `"'\\ ` : `"'\\`;
    if (
      character === '\\' &&
      index + 1 < text.length &&
      escapableCharacters.includes(text.charAt(index + 1))
    ) {
      index += 1;
      value += text.charAt(index);
    } else if (character === quote) {
      quote = null;
    } else if (quote === null && (character === '"' || character === "'")) {
      quote = character;
    } else {
      value += character;
    }
  }

  if (quote !== null) return null;
  return value === null ? values : [...values, value];
}

/** Returns null for a blank line or a comment. */
export function splitLine(line: string): ConfigLine | null {
  const text = line.trim();
  if (text === '' || text.startsWith('#')) return null;
  const [prefix = '', keyword = ''] = KEYWORD.exec(text) ?? [];
  return { keyword, values: splitValues(text.slice(prefix.length)) };
}
