import pLimit from 'p-limit';
import type { FileEntryWithStats } from 'ssh2';

import { CancelledError, throwIfAborted } from '../../errors';
import type { FileEntry, ListOptions } from '../../files/FileSystem';
import { isEntryName, joinPath } from '../../files/paths';
import { createFileEntry, resolveSymlink } from './fileEntries';
import { REPLACEMENT_CHARACTER } from './remotePaths';
import type { SftpChannel } from './SftpChannel';
import { isStatusError, SFTP_STATUS } from './sftpErrors';
import { closeHandle } from './StripedFile';

/** OpenSSH returns 100 entries per READDIR, so the first round trip completes most directories. */
const INITIAL_REQUEST_COUNT = 4;
const MAX_REQUEST_COUNT = 64;
const REQUEST_COUNT_GROWTH = 4;
const MAX_CONCURRENT_SYMLINKS = 256;

export async function listDirectory(
  channel: SftpChannel,
  path: string,
  { signal, onEntries }: ListOptions,
): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  const undecodableNames = new Set<string>();

  /** Names that are not UTF-8 can decode to the same text. Each gets a distinct one, which still addresses no file. */
  function getDistinctName(decodedName: string): string {
    if (!decodedName.includes(REPLACEMENT_CHARACTER)) return decodedName;
    let name = decodedName;
    for (let count = 2; undecodableNames.has(name); count += 1) name = `${decodedName} (${count})`;
    undecodableNames.add(name);
    return name;
  }

  await readDirectory(channel, path, (records) => {
    throwIfAborted(signal);
    const batch = records
      .filter(({ filename }) => isEntryName(filename))
      .map(({ filename, longname, attrs }) => {
        const name = getDistinctName(filename);
        return createFileEntry(name, joinPath(path, name), attrs, longname);
      });
    entries.push(...batch);
    if (batch.length > 0) onEntries?.(batch);
  });

  const symlinks = entries.filter((entry) => entry.kind === 'symlink');
  const resolvedSymlinks = await pLimit(MAX_CONCURRENT_SYMLINKS).map(symlinks, (entry) =>
    signal?.aborted ? Promise.reject(new CancelledError()) : resolveSymlink(channel, entry),
  );
  return entries.filter((entry) => entry.kind !== 'symlink').concat(resolvedSymlinks);
}

/** Sends READDIR requests in growing rounds until one reports the end of the directory. */
async function readDirectory(
  channel: SftpChannel,
  path: string,
  handleRecords: (records: FileEntryWithStats[]) => void,
): Promise<void> {
  const id = await channel.request<Buffer>((sftp, callback) => sftp.opendir(path, callback));
  let hasReachedEnd = false;

  async function readBatch(): Promise<void> {
    try {
      handleRecords(
        await channel.request<FileEntryWithStats[]>((sftp, callback) => sftp.readdir(id, callback)),
      );
    } catch (error) {
      // Some servers answer the requests after the end with a failure.
      if (!isStatusError(error) || !(hasReachedEnd || error.status === SFTP_STATUS.endOfFile)) throw error;
      hasReachedEnd = true;
    }
  }

  try {
    let requestCount = INITIAL_REQUEST_COUNT;
    while (!hasReachedEnd) {
      await Promise.all(Array.from({ length: requestCount }, readBatch));
      requestCount = Math.min(requestCount * REQUEST_COUNT_GROWTH, MAX_REQUEST_COUNT);
    }
  } finally {
    closeHandle({ channel, id }).catch(() => {});
  }
}
