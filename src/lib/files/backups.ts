// Without an atomic replace, the old file has a backup name between two renames. A lost connection or a
// kill can leave it there, so the name follows from the original one.

import { runExclusively } from '../concurrency/runExclusively';
import { findEntry } from './entryLookup';
import type { FileSystem } from './FileSystem';
import { hashText } from './hashText';
import { getBaseName, getParentPath, joinPath } from './paths';

const BACKUP_SUFFIX = '.twinport-backup';
const RECOVERY_SUFFIX = '.twinport-new';
const MAX_NAME_BYTES = 255;

function fitsNameLimit(name: string): boolean {
  return new TextEncoder().encode(name).length <= MAX_NAME_BYTES;
}

export function getBackupName(name: string): string {
  const backupName = `${name}${BACKUP_SUFFIX}`;
  return fitsNameLimit(backupName) ? backupName : `twinport-${hashText(name)}.backup`;
}

export function getBackupPath(path: string): string {
  return joinPath(getParentPath(path), getBackupName(getBaseName(path)));
}

/** Returns the path that `backupPath` stands for, or null if its name does not tell. */
export function getOriginalPath(backupPath: string): string | null {
  const hasOriginalName = backupPath.endsWith(BACKUP_SUFFIX) && getBaseName(backupPath) !== BACKUP_SUFFIX;
  return hasOriginalName ? backupPath.slice(0, -BACKUP_SUFFIX.length) : null;
}

/** Returns where the new content of `targetPath` is kept, beside `partialPath`, during an in-place write. */
export function getRecoveryPath(partialPath: string, targetPath: string): string {
  const shortName = `${hashText(targetPath)}${RECOVERY_SUFFIX}`;
  const name = `${getBaseName(targetPath)}.${shortName}`;
  return joinPath(getParentPath(partialPath), fitsNameLimit(name) ? name : shortName);
}

/**
 * Moves the backup of `path` back if `path` is missing, and resolves with whether it did. If both exist,
 * the replacement was completed, and the backup is removed, provided that the caller made it.
 */
export function restoreBackup(
  fileSystem: FileSystem,
  path: string,
  { isOwnBackup }: { isOwnBackup: boolean },
): Promise<boolean> {
  return runExclusively(fileSystem, path, async () => {
    const backup = await findEntry(fileSystem, getBackupPath(path));
    if (backup?.kind !== 'file') return false;
    const isMissing = (await findEntry(fileSystem, path)) === null;
    if (isMissing) await fileSystem.rename(backup.path, path);
    else if (isOwnBackup) await fileSystem.remove(backup.path, 'file');
    return isMissing;
  });
}
