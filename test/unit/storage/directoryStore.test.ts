import { directoryTable } from '@/lib/storage/tables';

import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { startCoreStores } from '../../support/stores/startCoreStores';

let device;

beforeEach(() => {
  device = new FakeDevice();
});

const startDirectoryStore = async () => (await startCoreStores(device)).directories;

test('a picked directory is readable after a restart', async () => {
  device.localFileSystem.pickerResult = device.localFileSystem.addGrant('Projects');
  const { id } = await (await startDirectoryStore()).getState().addDirectory();
  device.localFileSystem.unmountRoots();
  await startDirectoryStore();
  expect(await device.localFileSystem.listDir(`/${id}`)).toEqual([]);
});

test('picking a directory twice keeps one record', async () => {
  device.localFileSystem.pickerResult = device.localFileSystem.addGrant('Projects');
  const store = await startDirectoryStore();
  await store.getState().addDirectory();
  await store.getState().addDirectory();
  expect(device.readTable(directoryTable)).toHaveLength(1);
});

test('a grant that the system revoked is marked lost', async () => {
  device.localFileSystem.revokeGrant(device.addAuthorisedDirectory('Projects'));
  expect((await startDirectoryStore()).getState().lostDirectoryIds).toEqual(['Projects']);
});

test('re-authorising keeps the id, so stored paths stay valid', async () => {
  device.localFileSystem.revokeGrant(device.addAuthorisedDirectory('Projects'));
  const store = await startDirectoryStore();
  device.localFileSystem.pickerResult = device.localFileSystem.addGrant('Projects again');
  await store.getState().reauthoriseDirectory('Projects');
  expect(store.getState()).toMatchObject({ directories: [{ id: 'Projects' }], lostDirectoryIds: [] });
});

test('a revoked directory cannot be reached', async () => {
  device.addAuthorisedDirectory('Projects');
  await (await startDirectoryStore()).getState().revokeDirectory('Projects');
  await expect(device.localFileSystem.listDir('/Projects')).rejects.toMatchObject({ reason: 'accessLost' });
});
