import { constants } from 'node:fs';
import fs, { type FileHandle } from 'node:fs/promises';

import {
  isDocumentUri,
  type NativeLocation,
  type OpenMode,
  type StreamOperations,
} from '../../../src/lib/files/local/DirectoryAccess';
import { createCodedError } from '../../../src/lib/files/local/nativeErrors';
import { toDocumentPath } from './createDocumentOperations';

const { O_CREAT, O_EXCL, O_RDONLY, O_TRUNC, O_WRONLY } = constants;

const PATH_FLAGS: Record<OpenMode, number> = {
  read: O_RDONLY,
  truncate: O_WRONLY | O_CREAT | O_TRUNC,
  exclusive: O_WRONLY | O_CREAT | O_EXCL,
  update: O_WRONLY,
};

const DOCUMENT_FLAGS: Record<OpenMode, number> = {
  ...PATH_FLAGS,
  truncate: O_WRONLY | O_TRUNC,
  exclusive: O_WRONLY | O_TRUNC,
};

/** Mutable: a test may change a field at any time. */
export interface StorageConditions {
  /** The number of bytes that can still be written before ENOSPC. */
  writableBytes: number;
  /** False for a document provider that streams through a pipe. */
  canSeek: boolean;
}

export interface OpenFile {
  file: FileHandle;
  location: NativeLocation;
  position: number;
  isBusy: boolean;
}

/** Returns the stream half of the native module. It keeps its handles in `openFiles`. */
export function createStreamOperations(
  openFiles: Map<number, OpenFile>,
  conditions: StorageConditions,
  checkAccess: (location: NativeLocation) => void,
): StreamOperations {
  let nextHandle = 1;

  /** Fails on overlapping calls, whose order the native thread pools do not define. */
  async function runExclusively<Result>(
    handle: number,
    operation: (openFile: OpenFile) => Promise<Result>,
  ): Promise<Result> {
    const openFile = openFiles.get(handle);
    if (!openFile || openFile.isBusy) throw createCodedError('EBADF', `Handle ${handle} is closed or busy`);
    openFile.isBusy = true;
    try {
      return await operation(openFile);
    } finally {
      openFile.isBusy = false;
    }
  }

  return {
    async openFile(location, mode, offset) {
      checkAccess(location);
      const isDocument = isDocumentUri(location);
      if (isDocument && offset > 0 && !conditions.canSeek) throw createCodedError('ESPIPE', 'Illegal seek');
      const flags = (isDocument ? DOCUMENT_FLAGS : PATH_FLAGS)[mode];
      const file = await fs.open(isDocument ? toDocumentPath(location) : location, flags);
      openFiles.set(nextHandle, { file, location, position: offset, isBusy: false });
      return nextHandle++;
    },

    readChunk: (handle, length) =>
      runExclusively(handle, async (openFile) => {
        checkAccess(openFile.location);
        const buffer = Buffer.allocUnsafeSlow(length);
        let filledLength = 0;
        while (filledLength < length) {
          const { file, position } = openFile;
          const { bytesRead } = await file.read(buffer, filledLength, length - filledLength, position);
          if (bytesRead === 0) break;
          filledLength += bytesRead;
          openFile.position += bytesRead;
        }
        return new Uint8Array(buffer.buffer, 0, filledLength);
      }),

    writeChunk: (handle, bytes) =>
      runExclusively(handle, async (openFile) => {
        checkAccess(openFile.location);
        if (bytes.constructor.name !== 'Uint8Array') {
          throw new TypeError(`Expo cannot convert a ${bytes.constructor.name} to a byte array`);
        }
        const length = Math.min(bytes.length, conditions.writableBytes);
        conditions.writableBytes -= length;
        for (let offset = 0; offset < length;) {
          const { bytesWritten } = await openFile.file.write(
            bytes,
            offset,
            length - offset,
            openFile.position,
          );
          offset += bytesWritten;
          openFile.position += bytesWritten;
        }
        if (length < bytes.length) throw createCodedError('ENOSPC', 'No space left on device');
      }),

    closeFile: (handle) =>
      runExclusively(handle, ({ file }) => {
        openFiles.delete(handle);
        return file.close();
      }),
  };
}
