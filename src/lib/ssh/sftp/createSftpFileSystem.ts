import type { InputAttributes } from 'ssh2';

import { raceAbort } from '../../concurrency/raceAbort';
import { throwIfAborted } from '../../errors';
import type { FileOperation } from '../../files/FileError';
import type { FileAttributes, FileSystem } from '../../files/FileSystem';
import { getBaseName } from '../../files/paths';
import type { ChannelPool } from './ChannelPool';
import { explainCreateFailure, refuseExistingPath } from './explainFailure';
import { createFileEntry, resolveSymlink } from './fileEntries';
import { InFlightBudget } from './InFlightBudget';
import { listDirectory } from './listDirectory';
import { ReadAheadAllowance } from './ReadAheadAllowance';
import { isAddressablePath, toSftpPath } from './remotePaths';
import { replaceFile } from './replaceFile';
import type { SftpChannel } from './SftpChannel';
import { createClientRefusal, getResultOrNull, isStatusError, toFileError } from './sftpErrors';
import { openReadStream } from './SftpReadStream';
import { getFreeBytes, lstatPath, renamePath, unlinkPath } from './sftpRequests';
import { openWriteStream } from './SftpWriteStream';

const WINDOWS_DRIVE_PATTERN = /^\/[A-Za-z]:(?:\/|$)/;

/** The FileSystem of one connection. `getPool` throws if there is no connection. */
export function createSftpFileSystem(getPool: () => ChannelPool): FileSystem {
  const readAheadAllowance = new ReadAheadAllowance(new InFlightBudget());
  const uploadBudget = new InFlightBudget();

  /** Runs `action` on the main channel, and reports an SFTP failure as a FileError about `path`. */
  async function runOperation<T>(
    operation: FileOperation,
    path: string,
    action: (channel: SftpChannel) => Promise<T>,
  ): Promise<T> {
    const pool = getPool();
    try {
      assertAddressable(path);
      return await pool.useMainChannel(action);
    } catch (error) {
      throw toFileError(error, operation, path, pool.connection.profile);
    }
  }

  return {
    async listDir(path, options = {}) {
      throwIfAborted(options.signal);
      const listing = runOperation('list', path, (channel) =>
        listDirectory(channel, toSftpPath(path), options),
      );
      return raceAbort(listing, options.signal);
    },

    stat: (path) =>
      runOperation('inspect', path, async (channel) =>
        resolveSymlink(channel, createFileEntry(getBaseName(path), path, await lstatPath(channel, path))),
      ),

    resolvePath: (path) =>
      runOperation('inspect', path, async (channel) =>
        toSftpPath(
          await channel.request<string>((sftp, callback) => sftp.realpath(toSftpPath(path), callback)),
        ),
      ),

    mkdir: (path, mode) =>
      runOperation('create', path, async (channel) => {
        // Some servers other than OpenSSH report success for a directory that exists.
        if (!channel.connection.isOpenSsh) await refuseExistingPath(channel, path);
        try {
          await channel.request((sftp, callback) => sftp.mkdir(path, { mode }, callback));
        } catch (error) {
          throw await explainCreateFailure(error, channel, path);
        }
      }),

    rename: (sourcePath, destinationPath) =>
      runOperation('rename', sourcePath, async (channel) => {
        assertAddressable(destinationPath);
        // SFTP forbids RENAME to overwrite, but many servers do, and OpenSSH does over a broken symlink.
        await refuseExistingPath(channel, destinationPath);
        try {
          await renamePath(channel, sourcePath, destinationPath);
        } catch (error) {
          throw await explainCreateFailure(error, channel, destinationPath);
        }
      }),

    replace: (sourcePath, destinationPath) =>
      runOperation('replace', destinationPath, (channel) => {
        assertAddressable(sourcePath);
        return replaceFile(channel, sourcePath, destinationPath);
      }),

    remove: (path, kind) =>
      runOperation('delete', path, (channel) =>
        kind === 'dir' ? removeDirectory(channel, path) : unlinkPath(channel, path),
      ),

    setAttributes: (path, attributes) =>
      runOperation('change', path, (channel) => setAttributes(channel, path, attributes)),

    readStream: (path, options = {}) =>
      runOperation('read', path, (channel) =>
        openReadStream(getPool(), channel, readAheadAllowance, path, options),
      ),

    writeStream: (path, options = {}) =>
      runOperation('write', path, (channel) =>
        openWriteStream(getPool(), channel, uploadBudget, path, options),
      ),

    getFreeBytes: (path) => runOperation('inspect', path, (channel) => getFreeBytes(channel, path)),

    getNameRules: async (directoryPath) =>
      WINDOWS_DRIVE_PATTERN.test(directoryPath)
        ? { reservedCharacters: '<>:"\\|?*', isCaseSensitive: false }
        : { reservedCharacters: '', isCaseSensitive: true },
  };
}

function assertAddressable(path: string): void {
  if (!isAddressablePath(path)) throw createClientRefusal('invalidName', 'The name is not valid UTF-8');
}

async function removeDirectory(channel: SftpChannel, path: string): Promise<void> {
  try {
    await channel.request((sftp, callback) => sftp.rmdir(path, callback));
  } catch (error) {
    if (!isStatusError(error, 'failure')) throw error;
    const entries = await getResultOrNull(listDirectory(channel, path, {}));
    throw entries?.length ? error.withReason('notEmpty') : error;
  }
}

async function setAttributes(
  channel: SftpChannel,
  path: string,
  { mode, ownership, modifiedAt }: FileAttributes,
): Promise<void> {
  const sendAttributes = (attributes: InputAttributes): Promise<void> =>
    channel.request((sftp, callback) => sftp.setstat(path, attributes, callback));
  const seconds = modifiedAt === undefined ? undefined : Math.max(Math.floor(modifiedAt / 1000), 0);
  try {
    // A change of owner clears the set-user-ID and set-group-ID bits, so it precedes the mode.
    if (ownership) await sendAttributes(ownership);
    if (mode !== undefined || seconds !== undefined)
      await sendAttributes({ mode, atime: seconds, mtime: seconds });
  } catch (error) {
    throw isStatusError(error, 'failure') ? error.withReason('unsupported') : error;
  }
}
