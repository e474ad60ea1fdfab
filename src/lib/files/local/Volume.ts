import type { NameRules } from '../FileSystem';
import type { NativeEntry, NativeLocation, OpenMode } from './DirectoryAccess';

/**
 * The storage behind one root. `segments` are the entry names from the root downwards.
 * Methods reject with the coded errors of the native module.
 */
export interface Volume {
  readonly nameRules: NameRules;
  listDirectory(segments: string[]): Promise<NativeEntry[]>;
  statEntry(segments: string[]): Promise<NativeEntry>;
  /** Resolves every symlink. Fails with EACCES if the result is outside the root. */
  resolveSegments(segments: string[]): Promise<string[]>;
  getLocation(segments: string[]): Promise<NativeLocation>;
  createDirectory(segments: string[]): Promise<void>;
  renameEntry(segments: string[], name: string): Promise<void>;
  /** Moves the file at `segments` over its sibling `name`. */
  replaceFile(segments: string[], name: string): Promise<void>;
  removeEntry(segments: string[], isDirectory: boolean): Promise<void>;
  setModifiedTime(segments: string[], modifiedAt: number): Promise<void>;
  /** Resolves with a native handle. Creates a missing file in the `truncate` and `exclusive` modes. */
  openFile(segments: string[], mode: OpenMode, offset: number): Promise<number>;
  getFreeBytes(segments: string[]): Promise<number | null>;
}
