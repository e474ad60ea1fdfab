const PREFIX = '.twinport-';
const PARTIAL_SUFFIX = '.part';

/** Returns a hidden name whose length does not depend on the destination's. `tag` identifies the writer. */
export function getPartialName(tag: string, index: number): string {
  return `${PREFIX}${tag}-${index}${PARTIAL_SUFFIX}`;
}

/** Without `tag`, it accepts the partial files of any writer. */
export function isPartialName(name: string, tag: string = ''): boolean {
  return name.startsWith(`${PREFIX}${tag}`) && name.endsWith(PARTIAL_SUFFIX);
}

/** Returns the path of a complete partial file that no clean-up may remove. */
export function getRecoveryPath(partialPath: string): string {
  return `${partialPath.slice(0, -PARTIAL_SUFFIX.length)}.new`;
}
