import { getBackupPath } from '../../files/backups';
import type { SftpChannel } from './SftpChannel';
import { createClientRefusal, getResultOrNull, isStatusError } from './sftpErrors';
import { lstatPath, renamePath, unlinkPath } from './sftpRequests';

/** Moves a file over another: atomically if the server has posix-rename, and otherwise through a backup. */
export async function replaceFile(
  channel: SftpChannel,
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  try {
    await channel.request((sftp, callback) => sftp.ext_openssh_rename(sourcePath, destinationPath, callback));
  } catch (error) {
    if (!isStatusError(error, 'unsupported')) throw error;
    await replaceThroughBackup(channel, sourcePath, destinationPath);
  }
}

async function replaceThroughBackup(
  channel: SftpChannel,
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  const destinationStats = await getResultOrNull(lstatPath(channel, destinationPath));
  if (!destinationStats) return renamePath(channel, sourcePath, destinationPath);
  if (destinationStats.isDirectory()) throw createClientRefusal('exists', 'Is a directory');

  const backupPath = getBackupPath(destinationPath);
  // The destination exists, so a backup from an earlier replacement is obsolete.
  await getResultOrNull(unlinkPath(channel, backupPath));
  await renamePath(channel, destinationPath, backupPath);
  try {
    await renamePath(channel, sourcePath, destinationPath);
  } catch (error) {
    await renamePath(channel, backupPath, destinationPath).catch((rollbackError: unknown) => {
      if (!isStatusError(rollbackError)) throw rollbackError;
      throw createClientRefusal('failure', `The old file is kept as ${backupPath}`);
    });
    throw error;
  }
  // The replacement is complete even if the server refuses to remove the backup.
  await getResultOrNull(unlinkPath(channel, backupPath));
}
