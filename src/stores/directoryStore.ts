import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DirectoryGrant, LocalFileSystem } from '@/lib/files/LocalFileSystem';
import type { AuthorisedDirectory } from '@/lib/storage/records';
import { directoryTable } from '@/lib/storage/tables';

import type { StorageStore } from './storageStore';

export interface DirectoryState {
  /** Each is served under `/ID` by the local file system. */
  directories: AuthorisedDirectory[];
  /** The directories that show "Access lost — re-authorise". */
  lostDirectoryIds: string[];
  load(): Promise<void>;
  /** Mounts every grant again, which refreshes stale ones and updates `lostDirectoryIds`. */
  checkAccess(): Promise<void>;
  /** Opens the system picker. Resolves with null if the user cancels. */
  addDirectory(): Promise<AuthorisedDirectory | null>;
  /** Opens the system picker and gives `directoryId` the new grant. Resolves with null on cancel. */
  reauthoriseDirectory(directoryId: string): Promise<AuthorisedDirectory | null>;
  revokeDirectory(directoryId: string): Promise<void>;
}

export type DirectoryStore = StoreApi<DirectoryState>;

export function createDirectoryStore(storage: StorageStore, fileSystem: LocalFileSystem): DirectoryStore {
  const table = storage.getState().openTable(directoryTable);

  return createStore<DirectoryState>((set, get) => {
    function findDirectory(directoryId: string): AuthorisedDirectory | undefined {
      return get().directories.find(({ id }) => id === directoryId);
    }

    function commitDirectories(directories: AuthorisedDirectory[]): Promise<boolean> {
      set({ directories });
      return table.save(directories);
    }

    function setAccessLost(directoryId: string, isLost: boolean): void {
      const otherIds = get().lostDirectoryIds.filter((id) => id !== directoryId);
      set({ lostDirectoryIds: isLost ? [...otherIds, directoryId] : otherIds });
    }

    async function remountDirectory({ id, uri }: AuthorisedDirectory): Promise<void> {
      const currentUri = await fileSystem.mountRoot(id, uri).catch(() => null);
      // The user revoked or re-authorised the directory meanwhile.
      if (findDirectory(id)?.uri !== uri) return;
      setAccessLost(id, currentUri === null);
      if (currentUri === null || currentUri === uri) return;
      await commitDirectories(
        get().directories.map((other) => (other.id === id ? { ...other, uri: currentUri } : other)),
      );
    }

    async function saveGrant(id: string, grant: DirectoryGrant): Promise<AuthorisedDirectory> {
      const uri = await fileSystem.mountRoot(id, grant.uri);
      const directory = { id, displayName: grant.displayName, uri, addedAt: Date.now() };
      setAccessLost(id, false);
      // Two records with one URI would share a grant, and revoking either would break the other.
      const otherDirectories = get().directories.filter((other) => other.id !== id && other.uri !== uri);
      await commitDirectories([...otherDirectories, directory]);
      return directory;
    }

    return {
      directories: [],
      lostDirectoryIds: [],

      async load(): Promise<void> {
        set({ directories: await table.load() });
        await get().checkAccess();
      },

      async checkAccess(): Promise<void> {
        await Promise.all(get().directories.map(remountDirectory));
      },

      async addDirectory(): Promise<AuthorisedDirectory | null> {
        const grant = await fileSystem.pickDirectory();
        if (!grant) return null;
        return saveGrant(get().directories.find(({ uri }) => uri === grant.uri)?.id ?? createUuid(), grant);
      },

      async reauthoriseDirectory(directoryId: string): Promise<AuthorisedDirectory | null> {
        const grant = await fileSystem.pickDirectory();
        return grant && saveGrant(directoryId, grant);
      },

      async revokeDirectory(directoryId: string): Promise<void> {
        const directory = findDirectory(directoryId);
        if (!directory) return;
        await fileSystem.releaseRoot(directoryId, directory.uri);
        setAccessLost(directoryId, false);
        await commitDirectories(get().directories.filter(({ id }) => id !== directoryId));
      },
    };
  });
}
