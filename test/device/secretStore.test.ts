import * as SecureStore from 'expo-secure-store';

import { secretStore } from '@/services/device/secretStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores a secret for this device only', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('hunter2');

  await secretStore.setSecret('password.1', 'hunter2');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('password.1', 'hunter2', {
    keychainAccessible: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  });
});

it('rejects, without quoting the secret, if it cannot be read back', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);

  await expect(secretStore.setSecret('password.1', 'hunter2')).rejects.toEqual(
    new Error('Secure storage did not keep the secret'),
  );
});
