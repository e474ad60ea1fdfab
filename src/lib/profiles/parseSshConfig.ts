import { createHostResolver, type HostResolver, type SshConfigEntry } from './sshConfig/createHostResolver';
import { isWildcardPattern } from './sshConfig/hostPatterns';
import { parseBlocks } from './sshConfig/parseBlocks';
import { SshConfigError } from './sshConfig/SshConfigError';

export type { SshConfigEntry };

export const MAX_CONFIG_BYTES = 1_000_000;

/** The control characters that no text editor writes. */
const BINARY_CHARACTER = /[\0-\x08\x0e-\x19\x1b]/;

export interface SshConfig {
  /** One entry per concrete alias, in file order. */
  entries: SshConfigEntry[];
  /** The wildcard patterns, and the aliases that an invalid line applies to. */
  skippedCount: number;
  /** Sentences for the user about what was not followed. */
  warnings: string[];
}

function assertConfigText(text: string): void {
  if (text.length > MAX_CONFIG_BYTES || new TextEncoder().encode(text).length > MAX_CONFIG_BYTES) {
    throw new SshConfigError('This is over 1 MB, too large to import as an SSH config.');
  }
  if (BINARY_CHARACTER.test(text)) {
    throw new SshConfigError(
      'This is a binary file, not an SSH config. A config must be saved as UTF-8 text.',
    );
  }
}

/** As `parseSshConfig`, with a resolver for names that are not aliases, such as those in ProxyJump. */
export function loadSshConfig(text: string): { config: SshConfig; resolveHost: HostResolver } {
  assertConfigText(text);
  const { blocks, warnings } = parseBlocks(text);
  const resolveHost = createHostResolver(blocks);
  const patterns = blocks.flatMap((block) => (block.isHostSection ? block.patterns : []));
  const config: SshConfig = {
    entries: [],
    skippedCount: patterns.filter(isWildcardPattern).length,
    warnings,
  };

  for (const alias of new Set(patterns.filter((pattern) => !isWildcardPattern(pattern)))) {
    const resolvedHost = resolveHost(alias);
    if (!resolvedHost) {
      config.skippedCount += 1;
      warnings.push(`${alias} was skipped because a line that applies to it is not valid.`);
      continue;
    }
    config.entries.push(resolvedHost.entry);
    if (resolvedHost.hasProxyCommand) {
      warnings.push(`${alias} uses ProxyCommand, which was not followed. Set a jump host if it needs one.`);
    }
  }
  return { config, resolveHost };
}

/**
 * Reads the hosts of an OpenSSH client config as `ssh -G` resolves them. Include and conditional Match
 * are reported, not followed. Throws an SshConfigError if `text` is binary or over MAX_CONFIG_BYTES.
 */
export function parseSshConfig(text: string): SshConfig {
  return loadSshConfig(text).config;
}
