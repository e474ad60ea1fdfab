import type { Stats } from 'ssh2';

import type { SftpChannel } from './SftpChannel';
import { getResultOrNull } from './sftpErrors';

interface FileSystemStats {
  f_frsize: number;
  f_blocks: number;
  f_bavail: number;
}

export function lstatPath(channel: SftpChannel, path: string): Promise<Stats> {
  return channel.request<Stats>((sftp, callback) => sftp.lstat(path, callback));
}

/** Follows symlinks, unlike `lstatPath`. */
export function statPath(channel: SftpChannel, path: string): Promise<Stats> {
  return channel.request<Stats>((sftp, callback) => sftp.stat(path, callback));
}

export function renamePath(channel: SftpChannel, sourcePath: string, destinationPath: string): Promise<void> {
  return channel.request((sftp, callback) => sftp.rename(sourcePath, destinationPath, callback));
}

export function unlinkPath(channel: SftpChannel, path: string): Promise<void> {
  return channel.request((sftp, callback) => sftp.unlink(path, callback));
}

/** Resolves with null if the server has no statvfs, or if the file system reports no size, as /proc does. */
export async function getFreeBytes(channel: SftpChannel, path: string): Promise<number | null> {
  const stats = await getResultOrNull(
    channel.request<FileSystemStats>((sftp, callback) => sftp.ext_openssh_statvfs(path, callback)),
  );
  return stats && stats.f_blocks > 0 ? stats.f_bavail * stats.f_frsize : null;
}
