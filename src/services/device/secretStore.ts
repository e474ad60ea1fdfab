import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '@/lib/storage/KeyValueStore';

/** A THIS_DEVICE_ONLY entry is not restored to another device, and iCloud Keychain does not sync it. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const secretStore: SecretStore = {
  getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),

  async setSecret(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    // Some Android keystores accept a value that they cannot decrypt.
    if ((await SecureStore.getItemAsync(key, OPTIONS)) !== value) {
      throw new Error('Secure storage did not keep the secret');
    }
  },

  deleteSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
