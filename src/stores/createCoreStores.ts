import type { Services } from '@/services/Services';

import { createDialogStore, type DialogStore } from './dialogStore';
import { createDirectoryStore, type DirectoryStore } from './directoryStore';
import { createKeyStore, type KeyStore } from './keyStore';
import { createKnownHostStore, type KnownHostStore } from './knownHostStore';
import { createNetworkStore, type NetworkStore } from './networkStore';
import { createProfileStore, type ProfileStore } from './profileStore';
import { createPromptStore, type PromptStore } from './sessions/promptStore';
import { createSessionStore, type SessionStore } from './sessions/sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createStorageStore, type StorageStore } from './storageStore';
import { createToastStore, type ToastStore } from './toastStore';

/** The stores that the transfer, workspace and terminal stores build on. */
export interface CoreStores {
  storage: StorageStore;
  settings: SettingsStore;
  profiles: ProfileStore;
  keys: KeyStore;
  knownHosts: KnownHostStore;
  directories: DirectoryStore;
  network: NetworkStore;
  dialogs: DialogStore;
  toasts: ToastStore;
  prompts: PromptStore;
  sessions: SessionStore;
}

export function createCoreStores(services: Services): CoreStores {
  const storage = createStorageStore(services.keyValueStore);
  const profiles = createProfileStore(storage, services.secretStore);
  const stores = {
    storage,
    settings: createSettingsStore(storage),
    profiles,
    keys: createKeyStore(storage, services.secretStore, profiles),
    knownHosts: createKnownHostStore(storage),
    directories: createDirectoryStore(storage, services.localFileSystem),
    network: createNetworkStore(),
    dialogs: createDialogStore(),
    toasts: createToastStore(),
    prompts: createPromptStore(),
  };
  return { ...stores, sessions: createSessionStore({ ...stores, services }) };
}

export async function loadCoreStores(stores: CoreStores): Promise<void> {
  const { settings, profiles, keys, knownHosts, directories } = stores;
  await Promise.all(
    [settings, profiles, keys, knownHosts, directories].map((store) => store.getState().load()),
  );
}
