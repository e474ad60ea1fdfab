import { matchesPattern, PatternIndex } from './hostPatterns';
import type { ConfigBlock, ConfigOption, OptionName } from './parseBlocks';
import { parseConfigPort } from './parseProxyJump';
import { SshConfigError } from './SshConfigError';

/** Bounds the time of a config in which thousands of patterns each apply to thousands of hosts. */
const MAX_STEP_COUNT = 3_000_000;

/** The values that `ssh -G ALIAS` prints, without the defaults that depend on the machine. */
export interface SshConfigEntry {
  alias: string;
  /** In lower case. An IPv6 address has no brackets. */
  host: string;
  port: number;
  /** Undefined if no User applies. */
  username: string | undefined;
  identityFiles: string[];
  /** The comma-separated hops. Undefined for a direct connection. */
  proxyJump: string | undefined;
}

export interface ResolvedHost {
  entry: SshConfigEntry;
  hasProxyCommand: boolean;
}

/** Returns null if an invalid line decides one of the values of `alias`. */
export type HostResolver = (alias: string) => ResolvedHost | null;

function resolveOptions(alias: string, options: ConfigOption[]): ResolvedHost | null {
  // The first value wins. ProxyJump and ProxyCommand compete for the same setting.
  const findFirst = (...names: OptionName[]): ConfigOption | undefined =>
    options.find((option) => names.includes(option.name));
  const [hostName, user, port] = [findFirst('hostname'), findFirst('user'), findFirst('port')];
  const proxy = findFirst('proxyjump', 'proxycommand');
  if ([hostName, user, port, proxy].some((option) => option?.value === null)) return null;

  const host = hostName?.value?.replace(/%[h%]/g, (token) => (token === '%h' ? alias : '%')) ?? alias;
  const identityFiles = options.flatMap(({ name, value }) =>
    name === 'identityfile' && value ? [value] : [],
  );
  const proxyValue = proxy?.value?.toLowerCase() === 'none' ? undefined : (proxy?.value ?? undefined);
  return {
    entry: {
      alias,
      host: host.toLowerCase(),
      port: parseConfigPort(port?.value ?? '') ?? 22,
      username: user?.value ?? undefined,
      identityFiles: [...new Set(identityFiles)],
      proxyJump: proxy?.name === 'proxyjump' ? proxyValue : undefined,
    },
    hasProxyCommand: proxy?.name === 'proxycommand' && proxyValue !== undefined,
  };
}

export function createHostResolver(blocks: ConfigBlock[]): HostResolver {
  const index = new PatternIndex<ConfigBlock>();
  for (const block of blocks) {
    if (block.options.length > 0) block.patterns.forEach((pattern) => index.add(pattern, block));
  }

  let stepCount = 0;
  return (alias) => {
    const matchingBlocks = new Set<ConfigBlock>();
    for (const { pattern, value: block } of index.findCandidates(alias)) {
      stepCount += 1 + block.negatedPatterns.length + block.options.length;
      if (stepCount > MAX_STEP_COUNT) {
        throw new SshConfigError('This config has too many overlapping Host patterns. Import it in parts.');
      }
      const isExcluded = block.negatedPatterns.some((negated) => matchesPattern(alias, negated));
      if (!isExcluded && matchesPattern(alias, pattern)) matchingBlocks.add(block);
    }
    const options = [...matchingBlocks]
      .sort((first, second) => first.lineNumber - second.lineNumber)
      .flatMap((block) => block.options);
    return resolveOptions(alias, options);
  };
}
