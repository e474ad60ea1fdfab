/** Captures the tag. */
const PARTIAL_NAME_PATTERN = /^\.twinport-([a-z\d]+)-\d+\.part$/;

/** Returns a hidden name whose length does not depend on the destination's. `tag` identifies the writer. */
export function getPartialName(tag: string, index: number): string {
  return `.twinport-${tag}-${index}.part`;
}

/** Without `tag`, it accepts the partial files of any writer. */
export function isPartialName(name: string, tag?: string): boolean {
  const match = PARTIAL_NAME_PATTERN.exec(name);
  return match !== null && (tag === undefined || match[1] === tag);
}
