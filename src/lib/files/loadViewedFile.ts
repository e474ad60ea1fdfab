import { encodeBase64 } from '../text/base64';
import { followLink } from './entryLookup';
import { isFileError } from './FileError';
import type { FileSystem } from './FileSystem';
import { getExtension, getFileType } from './fileTypes';
import { readFile } from './readFile';
import { decodeTextDocument, decodeTextTail, type TextDocument } from './textDocument';

export const MAX_EDITABLE_BYTES = 2 * 1024 * 1024;
export const TAIL_BYTES = 256_000;
export const MAX_IMAGE_BYTES = 20_000_000;

const IMAGE_SUBTYPES: Record<string, string> = { jpg: 'jpeg', svg: 'svg+xml', ico: 'x-icon' };

export interface TextFile {
  type: 'text';
  size: number;
  document: TextDocument;
  /** The content that `document` was decoded from. */
  bytes: Uint8Array;
}

export type ViewedFile =
  | TextFile
  | { type: 'image'; size: number; dataUri: string }
  | { type: 'binary' | 'oversized'; size: number };

function toViewedFile(document: TextDocument | null, bytes: Uint8Array, size: number): ViewedFile {
  return document ? { type: 'text', size, document, bytes } : { type: 'binary', size };
}

export function decodeViewedText(bytes: Uint8Array): ViewedFile {
  return toViewedFile(decodeTextDocument(bytes), bytes, bytes.length);
}

/** Reads an image, a text file or, if that is over MAX_EDITABLE_BYTES, its last TAIL_BYTES. */
export async function loadViewedFile(
  fileSystem: FileSystem,
  path: string,
  signal?: AbortSignal,
): Promise<ViewedFile> {
  const entry = await fileSystem.stat(path);
  const { viewer } = getFileType(entry);
  const { size } = await followLink(fileSystem, entry);
  // This also keeps a FIFO or a device from being opened, which could block for ever.
  if (viewer === null) return { type: 'binary', size };

  if (viewer === 'text' && size > MAX_EDITABLE_BYTES) {
    const options = { offset: size - TAIL_BYTES, maxBytes: TAIL_BYTES, expectedSize: size, signal };
    const { bytes } = await readFile(fileSystem, path, options);
    return toViewedFile(decodeTextTail(bytes), bytes, size);
  }

  const maxBytes = viewer === 'image' ? MAX_IMAGE_BYTES : MAX_EDITABLE_BYTES;
  if (size > maxBytes) return { type: 'oversized', size };
  const { bytes, isTruncated } = await readFile(fileSystem, path, { maxBytes, expectedSize: size, signal });
  // The file has grown since, or reports a wrong size, as those in /proc do.
  if (isTruncated) return { type: 'oversized', size };
  if (viewer === 'text') return decodeViewedText(bytes);
  const extension = getExtension(entry.name);
  const dataUri = `data:image/${IMAGE_SUBTYPES[extension] ?? extension};base64,${encodeBase64(bytes)}`;
  return { type: 'image', size: bytes.length, dataUri };
}

/** Compares content, because a modification time in whole seconds can miss a change. */
export async function detectFileChange(
  fileSystem: FileSystem,
  path: string,
  expectedBytes: Uint8Array,
): Promise<'changed' | 'deleted' | null> {
  const { length } = expectedBytes;
  try {
    const { bytes, isTruncated } = await readFile(fileSystem, path, {
      maxBytes: length,
      expectedSize: length,
    });
    const isEqual =
      !isTruncated && bytes.length === length && bytes.every((byte, index) => byte === expectedBytes[index]);
    return isEqual ? null : 'changed';
  } catch (error) {
    if (isFileError(error, 'notFound')) return 'deleted';
    throw error;
  }
}
