import type { FileSystem } from './FileSystem';

/** The root that is always present: the app's own documents directory. */
export const DOCUMENTS_ROOT_ID = 'documents';

export interface DirectoryGrant {
  displayName: string;
  /** A tree URI on Android, a base64 bookmark on iOS. */
  uri: string;
}

/**
 * The files on this device. A path is `/ROOT_ID/…`, where ROOT_ID is DOCUMENTS_ROOT_ID or the id of
 * a mounted AuthorisedDirectory. `/` itself cannot be listed. An operation under any other root, or
 * under one whose grant is gone, fails with `accessLost`.
 */
export interface LocalFileSystem extends FileSystem {
  /** Opens the system directory picker. Resolves with null if the user cancels. */
  pickDirectory(): Promise<DirectoryGrant | null>;
  /** Serves `uri` under `/rootId`. Resolves with the URI to store, which differs if it was refreshed. */
  mountRoot(rootId: string, uri: string): Promise<string>;
  /** Unmounts `rootId` and returns the grant `uri` to the system. */
  releaseRoot(rootId: string, uri: string): Promise<void>;
  /** Opens the system share sheet for a file. */
  shareFile(path: string): Promise<void>;
}
