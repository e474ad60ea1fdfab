import fs from 'node:fs/promises';
import path from 'node:path';

import {
  ACCESS_LOST_CODE,
  isDocumentUri,
  type DirectoryAccess,
  type NativeLocation,
} from '../../../src/lib/files/local/DirectoryAccess';
import { createCodedError } from '../../../src/lib/files/local/nativeErrors';
import type { DirectoryGrant } from '../../../src/lib/files/LocalFileSystem';
import { isWithinPath } from '../../../src/lib/files/paths';
import { createDocumentOperations, toDocumentPath, toDocumentUri } from './createDocumentOperations';
import { createPathOperations } from './createPathOperations';
import { createStreamOperations, type OpenFile, type StorageConditions } from './createStreamOperations';

/** `bookmark` is an iOS grant with POSIX semantics; `saf` is an Android Storage Access Framework tree. */
export type GrantKind = 'bookmark' | 'saf';

export interface NodeDirectoryAccess extends DirectoryAccess {
  conditions: StorageConditions;
  /** Authorises a real path, and makes it the result of the next `pickDirectory`. */
  grantDirectory(directoryPath: string, kind: GrantKind): DirectoryGrant;
  /** Withdraws a grant, as the user can in the system settings. */
  revokeGrant(uri: string): void;
  getOpenFileCount(): number;
}

/** Returns a double of modules/directory-access over node:fs. */
export function createNodeDirectoryAccess(documentsPath: string): NodeDirectoryAccess {
  const conditions: StorageConditions = { writableBytes: Infinity, canSeek: true };
  const openFiles = new Map<number, OpenFile>();
  const grants = new Map<string, { directoryPath: string; kind: GrantKind; isRevoked: boolean }>();
  let nextPick: DirectoryGrant | null = null;

  /** Under a revoked grant, Android's SecurityException becomes EACCES, and the iOS sandbox answers EPERM. */
  function checkAccess(location: NativeLocation): void {
    const isDocument = isDocumentUri(location);
    const entryPath = isDocument ? toDocumentPath(location) : location;
    for (const { directoryPath, isRevoked } of grants.values()) {
      if (isRevoked && isWithinPath(entryPath, directoryPath)) {
        throw createCodedError(isDocument ? 'EACCES' : 'EPERM', 'Operation not permitted');
      }
    }
  }

  function revokeGrant(uri: string): void {
    const grant = grants.get(uri);
    if (grant) grant.isRevoked = true;
  }

  const pathOperations = createPathOperations(checkAccess);

  return {
    ...pathOperations,
    ...createDocumentOperations(checkAccess),
    ...createStreamOperations(openFiles, conditions, checkAccess),
    conditions,
    revokeGrant,
    getOpenFileCount: () => openFiles.size,

    grantDirectory(directoryPath, kind) {
      const uri = `${kind}:${directoryPath}`;
      grants.set(uri, { directoryPath, kind, isRevoked: false });
      nextPick = { displayName: path.basename(directoryPath), uri };
      return nextPick;
    },

    async pickDirectory() {
      const pick = nextPick;
      nextPick = null;
      return pick;
    },

    getDocumentsRoot: async () => ({ location: await fs.realpath(documentsPath), isCaseSensitive: true }),

    async resolveRoot(uri) {
      const grant = grants.get(uri);
      if (!grant || grant.isRevoked) throw createCodedError(ACCESS_LOST_CODE, 'The grant is revoked');
      const location = await fs.realpath(grant.directoryPath);
      return grant.kind === 'saf'
        ? { uri, location: toDocumentUri(location), isCaseSensitive: false }
        : { uri, location, isCaseSensitive: true };
    },

    releaseRoot: async (uri) => revokeGrant(uri),

    getFreeBytes: async (entryPath) =>
      Math.min(await pathOperations.getFreeBytes(entryPath), conditions.writableBytes),
  };
}
