import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyMaterial } from '@/lib/keys/KeyOperations';
import { linkKey } from '@/lib/profiles/linkKey';
import type { SecretStore } from '@/lib/storage/KeyValueStore';
import type { ProfileDraft, SshKey } from '@/lib/storage/records';
import { keyTable } from '@/lib/storage/tables';

import type { ProfileStore } from './profileStore';
import type { StorageStore } from './storageStore';

export interface KeyState {
  keys: SshKey[];
  load(): Promise<void>;
  /** A key that is already present keeps its id and gets the new secret. Rejects if secure storage refuses. */
  addKey(label: string, material: KeyMaterial): Promise<SshKey>;
  renameKey(keyId: string, label: string): void;
  /** Marks the profiles that use the key "Key needed". Rejects, and keeps the key, if its secret remains. */
  deleteKey(keyId: string): Promise<void>;
}

export type KeyStore = StoreApi<KeyState>;

export function createKeyStore(
  storage: StorageStore,
  secretStore: SecretStore,
  profiles: ProfileStore,
): KeyStore {
  const table = storage.getState().openTable(keyTable);

  return createStore<KeyState>((set, get) => {
    function commitKeys(keys: SshKey[]): Promise<boolean> {
      set({ keys });
      return table.save(keys);
    }

    function updateProfiles(
      keyId: string,
      update: (profile: ProfileDraft) => ProfileDraft,
    ): Promise<boolean> {
      const { profiles: allProfiles, saveProfiles } = profiles.getState();
      return saveProfiles(allProfiles.filter((profile) => profile.keyId === keyId).map(update));
    }

    return {
      keys: [],

      async load(): Promise<void> {
        set({ keys: await table.load() });
      },

      async addKey(label: string, { secret, ...publicParts }: KeyMaterial): Promise<SshKey> {
        const existingKey = get().keys.find(({ fingerprint }) => fingerprint === publicParts.fingerprint);
        const { id = createUuid(), createdAt = Date.now() } = existingKey ?? {};
        try {
          await secretStore.setSecret(id, secret);
        } catch {
          throw new Error('Secure storage refused the key. Unlock the device and try again.');
        }
        const key: SshKey = { ...publicParts, id, label, createdAt };
        await commitKeys([...get().keys.filter((other) => other.id !== id), key]);
        // The new copy may have gained or lost a passphrase.
        if (existingKey) await updateProfiles(id, (profile) => linkKey(profile, key));
        return key;
      },

      renameKey(keyId: string, label: string): void {
        void commitKeys(get().keys.map((key) => (key.id === keyId ? { ...key, label } : key)));
      },

      async deleteKey(keyId: string): Promise<void> {
        const neededKey = get().keys.find(({ id }) => id === keyId)?.label;
        await secretStore.deleteSecret(keyId);
        await updateProfiles(keyId, (profile) => ({
          ...profile,
          authMethod: 'password',
          keyId: undefined,
          neededKey,
        }));
        await commitKeys(get().keys.filter(({ id }) => id !== keyId));
      },
    };
  });
}
