import { v4 as createUuid } from 'uuid';

import { FileError } from '../files/FileError';
import type { FileEntry } from '../files/FileSystem';
import { getParentPath, isEntryName, joinPath } from '../files/paths';
import { NO_NOTES } from './RunReport';
import type { ServerIdentity, Transfer, TransferDirection } from './Transfer';

/**
 * A small file takes round trips, not bandwidth, so `maxConcurrent` single transfers would leave the link
 * idle. From MIN_GROUP_SIZE small files on, a selection therefore travels as one transfer, like a directory.
 */
const MIN_GROUP_SIZE = 10;
const MAX_GROUP_SIZE = 5000;
const MAX_GROUPED_FILE_BYTES = 1024 * 1024;
/** A larger selection is grouped whatever its files weigh, because a group stores only their names. */
const MAX_UNGROUPED_COUNT = 1000;

export interface TransferRequest {
  sessionId: string;
  direction: TransferDirection;
  /** Files, directories and symlinks, as a listing of the source gives them. */
  entries: readonly FileEntry[];
  destinationDirectory: string;
}

export interface TransferOrigin {
  sessionName: string;
  server: ServerIdentity;
}

function splitSelection(entries: readonly FileEntry[]): FileEntry[][] {
  const directoryPath = getParentPath(entries[0]?.path ?? '/');
  const maxFileBytes = entries.length > MAX_UNGROUPED_COUNT ? Infinity : MAX_GROUPED_FILE_BYTES;
  const files = entries.filter(
    ({ kind, size, path }) =>
      kind === 'file' && size <= maxFileBytes && getParentPath(path) === directoryPath,
  );
  const groups: FileEntry[][] = [];
  for (let index = 0; files.length - index >= MIN_GROUP_SIZE; index += MAX_GROUP_SIZE) {
    groups.push(files.slice(index, index + MAX_GROUP_SIZE));
  }
  const groupedEntries = new Set(groups.flat());
  return [...groups, ...entries.filter((entry) => !groupedEntries.has(entry)).map((entry) => [entry])];
}

/** Returns the queued transfers for one selection. Throws a FileError if an entry has no usable name. */
export function createTransfers(request: TransferRequest, origin: TransferOrigin): Transfer[] {
  const { sessionId, direction, entries, destinationDirectory } = request;
  const invalidEntry = entries.find(({ name, path }) => !isEntryName(name) || !path.endsWith(`/${name}`));
  if (invalidEntry) throw new FileError('invalidName', 'read', invalidEntry.path, '');
  const batchId = createUuid();
  const createdAt = Date.now();

  return splitSelection(entries).map((selection) => {
    const { path, name, kind, targetKind } = selection[0] as FileEntry;
    const isGroup = selection.length > 1;
    const isDirectory = kind === 'dir' || targetKind === 'dir';
    return {
      id: createUuid(),
      batchId,
      sessionProfileId: sessionId,
      sessionName: origin.sessionName,
      server: origin.server,
      direction,
      sourcePath: isGroup ? getParentPath(path) : path,
      destPath: isGroup ? destinationDirectory : joinPath(destinationDirectory, name),
      isDirectory,
      groupedNames: isGroup ? selection.map((entry) => entry.name) : null,
      status: 'queued',
      totalBytes: kind === 'file' ? selection.reduce((sum, { size }) => sum + size, 0) : 0,
      doneBytes: 0,
      totalFileCount: isDirectory ? null : selection.length,
      doneFileCount: 0,
      speedBps: 0,
      error: null,
      ...NO_NOTES,
      createdAt,
      finishedAt: null,
    };
  });
}
