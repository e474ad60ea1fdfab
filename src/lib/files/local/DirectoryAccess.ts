import type { FileKind } from '../FileSystem';
import type { DirectoryGrant } from '../LocalFileSystem';

/** An absolute POSIX path or, on Android, the `content://` URI of a document. */
export type NativeLocation = string;

export interface NativeRoot {
  /** A path has every symlink resolved. */
  location: NativeLocation;
  isCaseSensitive: boolean;
}

export interface ResolvedGrant extends NativeRoot {
  /** The URI to store. It differs from the requested one if a stale bookmark was refreshed. */
  uri: string;
}

export interface NativeEntry {
  name: string;
  kind: FileKind;
  size: number;
  /** Milliseconds since the epoch, or 0 if unknown. */
  modifiedAt: number;
  linkTarget?: string;
  targetKind?: Exclude<FileKind, 'symlink'>;
}

export interface NativeDocument extends NativeEntry {
  uri: string;
}

/** `truncate` and `exclusive` create a missing path; a document must exist in every mode. */
export type OpenMode = 'read' | 'truncate' | 'exclusive' | 'update';

/** Operations on POSIX paths: the documents directory, and every iOS root. */
export interface PathOperations {
  listDirectory(path: string): Promise<NativeEntry[]>;
  /** Does not follow a symlink. */
  statEntry(path: string): Promise<NativeEntry>;
  resolvePath(path: string): Promise<string>;
  createDirectory(path: string): Promise<void>;
  /** Replaces the destination atomically if `canReplace`, and otherwise fails with EEXIST. */
  renameEntry(sourcePath: string, destinationPath: string, canReplace: boolean): Promise<void>;
  /** `rmdir` if `isDirectory`, and otherwise `unlink`. */
  removeEntry(path: string, isDirectory: boolean): Promise<void>;
  setModifiedTime(path: string, modifiedAt: number): Promise<void>;
  getFreeBytes(path: string): Promise<number>;
}

/** Operations on Storage Access Framework documents. Android only. */
export interface DocumentOperations {
  listDocuments(directoryUri: string): Promise<NativeDocument[]>;
  statDocument(uri: string): Promise<NativeDocument>;
  /** The provider may choose another name if `name` is taken or invalid. */
  createDocument(directoryUri: string, name: string, isDirectory: boolean): Promise<NativeDocument>;
  /** The provider may choose another name, as in `createDocument`, and another URI. */
  renameDocument(uri: string, name: string): Promise<NativeDocument>;
  /** Deletes a directory with all its content. */
  deleteDocument(uri: string): Promise<void>;
}

/** Sequential I/O. A handle takes one call at a time. */
export interface StreamOperations {
  /** Resolves with a handle. Fails with ESPIPE if `offset` is above 0 and the file cannot seek. */
  openFile(location: NativeLocation, mode: OpenMode, offset: number): Promise<number>;
  /** Resolves with fewer than `length` bytes only at the end of file. */
  readChunk(handle: number, length: number): Promise<Uint8Array>;
  /** `bytes` must not be a subclass such as Buffer: Expo identifies a typed array by its constructor's name. */
  writeChunk(handle: number, bytes: Uint8Array): Promise<void>;
  /** Flushes a written file to storage. The handle is released even if this fails. */
  closeFile(handle: number): Promise<void>;
}

/**
 * The native module in modules/directory-access. A call rejects with an error whose `code` is a
 * POSIX errno name, such as ENOENT, or ACCESS_LOST_CODE.
 */
export interface DirectoryAccess extends PathOperations, DocumentOperations, StreamOperations {
  getDocumentsRoot(): Promise<NativeRoot>;
  pickDirectory(): Promise<DirectoryGrant | null>;
  /** Starts access to a stored grant. */
  resolveRoot(uri: string): Promise<ResolvedGrant>;
  releaseRoot(uri: string): Promise<void>;
}

export const ACCESS_LOST_CODE = 'ERR_ACCESS_LOST';

export function isDocumentUri(location: NativeLocation): boolean {
  return location.startsWith('content://');
}
