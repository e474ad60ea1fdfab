import { createLocalFileSystem } from '../../src/lib/files/local/createLocalFileSystem';
import type { NativeLocation } from '../../src/lib/files/local/DirectoryAccess';
import type { LocalFileSystem } from '../../src/lib/files/LocalFileSystem';
import {
  createNodeDirectoryAccess,
  type GrantKind,
  type NodeDirectoryAccess,
} from './directoryAccess/createNodeDirectoryAccess';

export interface NodeLocalFileSystem extends LocalFileSystem {
  /** The double of the native module. Its `conditions` and `revokeGrant` inject faults. */
  nativeModule: NodeDirectoryAccess;
  /** The locations that were passed to the share sheet. */
  sharedLocations: NativeLocation[];
  /** Grants `directoryPath` and serves it under `/rootId`. Resolves with the URI of the grant. */
  mountDirectory(rootId: string, directoryPath: string, kind: GrantKind): Promise<string>;
}

/** Returns the production adapter over node:fs, with the existing directory `documentsPath` as `/documents`. */
export function createNodeLocalFileSystem(documentsPath: string): NodeLocalFileSystem {
  const nativeModule = createNodeDirectoryAccess(documentsPath);
  const sharedLocations: NativeLocation[] = [];
  const fileSystem = createLocalFileSystem(nativeModule, async (location) => {
    sharedLocations.push(location);
  });

  return {
    ...fileSystem,
    nativeModule,
    sharedLocations,
    mountDirectory: (rootId, directoryPath, kind) =>
      fileSystem.mountRoot(rootId, nativeModule.grantDirectory(directoryPath, kind).uri),
  };
}
