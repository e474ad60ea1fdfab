// SFTP version 3 reports a taken name and a full disk with the same generic status. These functions
// ask the server further questions to tell which it was.

import { getParentPath } from '../../files/paths';
import type { SftpChannel } from './SftpChannel';
import { createClientRefusal, getResultOrNull, isStatusError } from './sftpErrors';
import { getFreeBytes, lstatPath } from './sftpRequests';

/** File systems refuse writes shortly before the free space reaches zero. */
const FULL_DISK_THRESHOLD_BYTES = 1024 * 1024;

/** Returns `error` as `noSpace` if it is a generic failure and the disk of `directoryPath` is full. */
export async function explainWriteFailure(
  error: unknown,
  channel: SftpChannel,
  directoryPath: string,
): Promise<unknown> {
  if (!isStatusError(error, 'failure')) return error;
  const freeBytes = await getFreeBytes(channel, directoryPath).catch(() => null);
  return freeBytes !== null && freeBytes < FULL_DISK_THRESHOLD_BYTES ? error.withReason('noSpace') : error;
}

/** Returns `error` as `exists` or `noSpace` if that is why `path` could not be created. */
export async function explainCreateFailure(
  error: unknown,
  channel: SftpChannel,
  path: string,
): Promise<unknown> {
  if (!isStatusError(error, 'failure')) return error;
  if (await getResultOrNull(lstatPath(channel, path))) return error.withReason('exists');
  return explainWriteFailure(error, channel, getParentPath(path));
}

/** Fails with `exists` if `path` exists, for requests that some servers carry out regardless. */
export async function refuseExistingPath(channel: SftpChannel, path: string): Promise<void> {
  if (await getResultOrNull(lstatPath(channel, path))) throw createClientRefusal('exists', 'File exists');
}
