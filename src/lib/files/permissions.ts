import type { FileKind } from './FileSystem';

const KIND_CHARACTERS: Record<FileKind, string> = { file: '-', dir: 'd', symlink: 'l', special: '?' };

/** Each class of user: the shift of its three bits, and the special bit that shares its `x` column. */
export const PERMISSION_CLASSES = [
  { name: 'owner', shift: 6, specialBit: 0o4000, specialCharacter: 's' },
  { name: 'group', shift: 3, specialBit: 0o2000, specialCharacter: 's' },
  { name: 'others', shift: 0, specialBit: 0o1000, specialCharacter: 't' },
] as const;

export const ACCESS_BITS = { read: 4, write: 2, execute: 1 } as const;

/** Returns the string that `ls -l` prints, such as `drwxr-sr-x`. */
export function formatPermissions(kind: FileKind, mode: number): string {
  const columns = PERMISSION_CLASSES.map(({ shift, specialBit, specialCharacter }) => {
    const bits = mode >> shift;
    const canExecute = (bits & ACCESS_BITS.execute) !== 0;
    let executeCharacter = canExecute ? 'x' : '-';
    if (mode & specialBit) executeCharacter = canExecute ? specialCharacter : specialCharacter.toUpperCase();
    return `${bits & ACCESS_BITS.read ? 'r' : '-'}${bits & ACCESS_BITS.write ? 'w' : '-'}${executeCharacter}`;
  });
  return `${KIND_CHARACTERS[kind]}${columns.join('')}`;
}

/** Returns `644`, or four digits if a special bit is set. */
export function formatOctalMode(mode: number): string {
  return mode.toString(8).padStart(3, '0');
}

/** Returns null unless `text` is three or four octal digits. */
export function parseOctalMode(text: string): number | null {
  return /^[0-7]{3,4}$/.test(text) ? parseInt(text, 8) : null;
}
