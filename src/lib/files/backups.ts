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
 * Moves the backup of `path` back, or removes it if the replacement was completed. Resolves with
 * whether there was a backup.
 */
export function resolveBackup(fileSystem: FileSystem, path: string): Promise<boolean> {
  return runExclusively(fileSystem, path, async () => {
    const backup = await findEntry(fileSystem, getBackupPath(path));
    if (backup?.kind !== 'file') return false;
    if (await findEntry(fileSystem, path)) await fileSystem.remove(backup.path, 'file');
    else await fileSystem.rename(backup.path, path);
    return true;
  });
}
