import { keyOperations } from '@/lib/keys/cryptoKeyOperations';
import { keyTable } from '@/lib/storage/tables';

import { openTab, pressElement } from '../../support/app/actions';
import { renderApp } from '../../support/app/renderApp';
import type { TestDevice } from '../../support/app/TestDevice';

/** Starts the app, opens the Settings tab and presses each of `names`. */
export async function openSettings(device: TestDevice, ...names: (string | RegExp)[]) {
  const app = await renderApp({ device });
  await openTab('Settings');
  for (const name of names) await pressElement(name);
  return app;
}

/** Stores a generated key whose id is its label. */
export async function addStoredKey(device: TestDevice, label: string, passphrase?: string) {
  const { secret, ...publicParts } = await keyOperations.generateKey(label, passphrase);
  device.secretStore.secrets.set(label, secret);
  device.addRecords(keyTable, { ...publicParts, id: label, label, createdAt: 0 });
  return publicParts;
}
