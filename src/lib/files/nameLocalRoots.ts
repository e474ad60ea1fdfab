import type { LocalRoot } from './localPaths';

/** Replaces the id of each authorised directory in the paths of an error message with its display name. */
export function nameLocalRoots(text: string, directories: LocalRoot[]): string {
  return directories.reduce(
    (result, { id, displayName }) => result.replaceAll(` /${id}`, () => ` ${displayName}`),
    text,
  );
}
