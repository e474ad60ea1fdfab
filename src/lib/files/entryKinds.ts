import type { FileEntry, FileKind } from './FileSystem';

/** Returns the kind of what `entry` resolves to. Only a broken or looping link stays a `symlink`. */
export function getResolvedKind(entry: FileEntry): FileKind {
  return entry.targetKind ?? entry.kind;
}

/** Returns whether `entry` is a directory or a link to one. */
export function canEnterEntry(entry: FileEntry): boolean {
  return entry.kind === 'dir' || entry.targetKind === 'dir';
}
