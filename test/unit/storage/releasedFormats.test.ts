import { keyOperations } from '@/lib/keys/cryptoKeyOperations';
import { createAppStores, loadAppStores } from '@/stores/createAppStores';

import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import fixture from '../../fixtures/storage/1.0.0.json';

const { tables, secrets } = fixture;
let device;
let stores;

beforeEach(async () => {
  device = new FakeDevice();
  device.network.addServer('srv.example.test');
  for (const [key, value] of Object.entries(tables))
    device.keyValueStore.items.set(key, JSON.stringify(value));
  for (const [key, value] of Object.entries(secrets))
    device.secretStore.secrets.set(key, JSON.stringify(value));
  stores = createAppStores({
    ...device,
    keyOperations,
    createTransport: (profile) => device.network.createTransport(profile),
  });
  await loadAppStores(stores);
});

describe('data stored by 1.0.0', () => {
  test('opens without a problem', () => {
    expect(stores.storage.getState().problems).toEqual([]);
  });

  test.each([
    ['twinport.profiles', 'profiles'],
    ['twinport.keys', 'keys'],
    ['twinport.knownHosts', 'knownHosts'],
    ['twinport.authorisedDirectories', 'directories'],
    ['twinport.settings', 'settings'],
  ])('keeps every field of %s', (tableKey, storeName) => {
    expect(stores[storeName].getState()[storeName]).toMatchObject(tables[tableKey].data);
  });

  test('keeps its transfers and their progress', () => {
    const expectedTransfers = tables['twinport.transfers'].data.transfers.map(({ transfer }) => transfer);
    expect([...stores.transfers.getState().transfers.values()]).toMatchObject(expectedTransfers);
  });

  test('signs in with its saved password and trusted host key', async () => {
    expect(await stores.sessions.getState().connect('web-prod')).toBe(true);
  });

  test('decrypts its key secret', async () => {
    const secret = device.secretStore.secrets.get(stores.keys.getState().keys[0].id);
    expect(await keyOperations.unlockKey(secret, 'correct horse')).toBe('text in place of a private key');
  });
});
