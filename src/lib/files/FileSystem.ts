/** `special` is a FIFO, socket or device. */
export type FileKind = 'file' | 'dir' | 'symlink' | 'special';

export interface FileEntry {
  name: string;
  /** Absolute and `/`-separated. */
  path: string;
  kind: FileKind;
  size: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
  /** Permission bits (0 to 0o7777). Remote entries only, as are the owner fields. */
  mode?: number;
  uid?: number;
  gid?: number;
  /** User name. SFTP reports it, and `group`, in listings only. */
  owner?: string;
  group?: string;
  /** The text of a symlink. */
  linkTarget?: string;
  /** What a symlink resolves to. Undefined if the link is broken or loops. */
  targetKind?: Exclude<FileKind, 'symlink'>;
}

export interface ListOptions {
  signal?: AbortSignal;
  /** Receives each batch as it arrives. Its symlinks may still lack `linkTarget` and `targetKind`. */
  onEntries?: (entries: FileEntry[]) => void;
}

export interface FileAttributes {
  mode?: number;
  ownership?: { uid: number; gid: number };
  modifiedAt?: number;
}

export interface ReadOptions {
  offset?: number;
  /** The file size, if known. It only sizes the read-ahead: the stream always ends at the real end of file. */
  expectedSize?: number;
}

export interface ReadStream {
  /** Resolves with the next chunk in file order, or null at the end of file. One call at a time. */
  read(): Promise<Uint8Array | null>;
  /** Releases the file and discards the read-ahead. Never rejects. */
  close(): Promise<void>;
}

export interface WriteOptions {
  /**
   * 0 (the default) creates or truncates the file. Above 0, the file must exist, and the bytes
   * before `offset` are kept; the bytes after it are undefined until they are written again.
   */
  offset?: number;
  /** Fails with `exists` if `path` exists, even as a symlink. */
  isExclusive?: boolean;
  /** Permission bits of a new file, before the server's umask. Defaults to 0o666. */
  mode?: number;
  /** `close` flushes the file to disk, where the destination offers that. The device always does. */
  isDurable?: boolean;
  /** The final file size, if known. It only sizes the pipeline. */
  expectedSize?: number;
  /** Called when `confirmedOffset` grows: every byte before it is acknowledged by the destination. */
  onProgress?: (confirmedOffset: number) => void;
}

export interface WriteStream {
  /** Resolves when there is room for another chunk. One call at a time; `chunk` must not be modified later. */
  write(chunk: Uint8Array): Promise<void>;
  /** Waits for every write and closes the file. Rejects if any write or the close failed. */
  close(): Promise<void>;
  /** Releases the file after the writes in flight have settled. Never rejects. */
  abort(): Promise<void>;
}

export interface NameRules {
  /** Characters that a name cannot contain, besides `/` and NUL. */
  reservedCharacters: string;
  isCaseSensitive: boolean;
}

/**
 * The operations that both panes support. Every method rejects with a FileError, with another
 * ConnError if the connection fails, or with a CancelledError. Calls may run concurrently.
 */
export interface FileSystem {
  /** Lists a directory in no defined order, without `.`, `..` or any name that contains a slash. */
  listDir(path: string, options?: ListOptions): Promise<FileEntry[]>;
  /** Describes `path` itself: a symlink is reported as a symlink, with its target fields. */
  stat(path: string): Promise<FileEntry>;
  /** Returns the absolute path with every symlink resolved. On a server, `.` is the home directory. */
  resolvePath(path: string): Promise<string>;
  /** Creates one directory. Fails with `exists` if the name is taken. */
  mkdir(path: string, mode?: number): Promise<void>;
  /** Renames within one directory. Never overwrites: fails with `exists`. */
  rename(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves a file over another in the same directory. On failure the old destination is intact. */
  replace(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, a symlink (never its target) or an empty directory. */
  remove(path: string, kind: FileKind): Promise<void>;
  /** Follows symlinks. Fails with `unsupported` or `permission` if an attribute cannot be set. */
  setAttributes(path: string, attributes: FileAttributes): Promise<void>;
  /** Follows symlinks. */
  readStream(path: string, options?: ReadOptions): Promise<ReadStream>;
  /** Follows symlinks. Fails with `unsupported` if `offset` is above 0 and the destination cannot seek. */
  writeStream(path: string, options?: WriteOptions): Promise<WriteStream>;
  /** Resolves with null if the free space is unknown. */
  getFreeBytes(path: string): Promise<number | null>;
  getNameRules(directoryPath: string): Promise<NameRules>;
}
