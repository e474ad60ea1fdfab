import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { CHANGED_HOST_KEY } from '../../../dev/fakes/FakeServer';
import type { FileEntry } from '../../../src/lib/files/FileSystem';
import { transferTable } from '../../../src/lib/transfers/storedQueue';
import { getSourceNames } from '../../../src/lib/transfers/Transfer';
import type { Services } from '../../../src/services/Services';
import { createTransferStore, selectTransfer } from '../../../src/stores/transferStore';
import { startCoreStores } from '../../support/stores/startCoreStores';
import { createBytes, createNames, hashBytes, KIB, MIB } from '../../support/transfers/testData';

const HOST = 'srv.example.test';
const PROFILE_ID = 'web-prod';
const CONTENT = createBytes(2 * MIB);

let device: FakeDevice;
let server: ReturnType<FakeDevice['network']['addServer']>;

async function startApp() {
  const core = await startCoreStores(device);
  const store = createTransferStore(core, device as unknown as Services);
  await store.getState().load();
  return { core, store, getTransfer: (id: string) => selectTransfer(store.getState(), id)! };
}

function createEntry(name: string): FileEntry {
  server.tree.addFile(`${server.homePath}/${name}`, name.endsWith('.bin') ? CONTENT : { size: 2 * MIB });
  return { name, path: `${server.homePath}/${name}`, kind: 'file', size: 2 * MIB, modifiedAt: 0 };
}

/** Starts the app and downloads, which stall halfway. */
async function startDownloads(...names: string[]) {
  const app = await startApp();
  await app.core.sessions.getState().connect(PROFILE_ID);
  server.holdStreams(MIB);
  const ids = app.store.getState().enqueue({
    sessionId: PROFILE_ID,
    direction: 'download',
    entries: names.map(createEntry),
    destinationDirectory: '/documents',
  });
  await jest.advanceTimersByTimeAsync(250);
  return { ...app, ids, id: ids[0]! };
}

async function finishStreams() {
  server.releaseStreams();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  device = new FakeDevice();
  server = device.network.addServer(HOST);
  device.trustHost(HOST);
  device.addProfile({ name: PROFILE_ID, host: HOST });
});
afterEach(() => jest.useRealTimers());

describe('the state', () => {
  it('groups the transfers and sums them up', async () => {
    const { store, ids } = await startDownloads('a.bin', 'b.bin', 'c.bin', 'd.bin');
    server.releaseStreams('a.bin');
    await jest.advanceTimersByTimeAsync(250);

    expect(store.getState()).toMatchObject({
      activeIds: [ids[1], ids[2]],
      queuedIds: [ids[3]],
      finishedIds: [ids[0]],
      summary: { unfinishedCount: 3, runningCount: 2, doneBytes: 4 * MIB, totalBytes: 8 * MIB },
    });
  });

  it('changes nothing but the running rows and the summary on progress', async () => {
    const { store, ids, id, getTransfer } = await startDownloads(...createNames(1000));
    const { transfers, activeIds, queuedIds } = store.getState();
    const queuedTransfer = getTransfer(ids[999]!);
    const listener = jest.fn();
    store.subscribe(listener);

    server.holdStreams(MIB + 768 * KIB);
    await jest.advanceTimersByTimeAsync(250);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(getTransfer(id).doneBytes).toBe(MIB + 768 * KIB);
    expect(getTransfer(ids[999]!)).toBe(queuedTransfer);
    expect(store.getState().transfers).toBe(transfers);
    expect(store.getState().activeIds).toBe(activeIds);
    expect(store.getState().queuedIds).toBe(queuedIds);
  });

  it('lets the speed of a stalled transfer fall to 0, and then runs no timer', async () => {
    const { store } = await startDownloads('a.bin');
    expect(store.getState().summary.speedBps).toBeGreaterThan(0);

    await jest.advanceTimersByTimeAsync(6000);

    expect(store.getState().summary.speedBps).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('follows a change of maxConcurrent', async () => {
    const { core, store } = await startDownloads('a.bin', 'b.bin', 'c.bin');
    core.settings.getState().updateSettings({ maxConcurrent: 3 });
    expect(store.getState().summary.runningCount).toBe(3);
  });

  it('pauses and resumes everything in order', async () => {
    const { store, ids } = await startDownloads('a.bin', 'b.bin', 'c.bin', 'd.bin');
    store.getState().pauseAll();
    expect(store.getState().summary).toMatchObject({ unfinishedCount: 4, runningCount: 0, queuedCount: 0 });

    store.getState().resumeAll();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState()).toMatchObject({ activeIds: ids.slice(0, 2), queuedIds: ids.slice(2) });
  });

  it('shows the conflict question until it is answered', async () => {
    device.localFileSystem.tree.addFile('/documents/a.bin', 'old');
    const { store, id } = await startDownloads('a.bin');
    const { question, answerQuestion } = store.getState();
    expect(question?.transferId).toBe(id);

    answerQuestion(question!.id, 'skip', false);

    expect(store.getState().question).toBeNull();
  });

  it('tells the panes where transfers landed, once for several', async () => {
    const { store } = await startDownloads('a.bin', 'b.bin', 'c.bin', 'd.bin', 'e.bin');
    const listener = jest.fn();
    store.getState().subscribeToDirectoryChanges(listener);

    await finishStreams();

    expect(listener).toHaveBeenLastCalledWith({ sessionId: null, directoryPath: '/documents' });
    expect(listener.mock.calls.length).toBeLessThanOrEqual(2);
  });

  it('runs the background task for as long as a transfer runs', async () => {
    await startDownloads('a.bin');
    await jest.advanceTimersByTimeAsync(1000);
    expect(device.backgroundTask.status).toMatchObject({ title: '1 transfer in progress', percent: 50 });

    await finishStreams();

    expect(device.backgroundTask.status).toBeNull();
  });
});

describe('sessions', () => {
  it('fails with NETWORK_LOST when the device goes offline, and Resume reconnects', async () => {
    const { core, store, id, getTransfer } = await startDownloads('a.bin');
    core.network.setState({ isOnline: false });
    expect(getTransfer(id)).toMatchObject({
      status: 'failed',
      doneBytes: MIB,
      error: { code: 'NETWORK_LOST' },
    });

    core.network.setState({ isOnline: true });
    store.getState().resume(id);
    await finishStreams();

    expect(getTransfer(id).status).toBe('completed');
  });

  it('shows why Resume could not reconnect', async () => {
    const { store, id, getTransfer } = await startDownloads('a.bin');
    server.dropConnections();
    server.failure = 'REFUSED';

    store.getState().resume(id);
    await finishStreams();

    expect(getTransfer(id)).toMatchObject({ status: 'failed', doneBytes: MIB, error: { code: 'REFUSED' } });
  });

  it('checks the host key on Resume, and does not continue even if the user trusts a new one', async () => {
    const { core, store, id, getTransfer } = await startDownloads('a.bin');
    server.dropConnections();
    server.hostKey = CHANGED_HOST_KEY;
    store.getState().resume(id);
    await finishStreams();

    const [prompt] = core.prompts.getState().queue;
    expect(prompt?.type).toBe('changedHostKey');
    prompt?.respond(true as never);
    await finishStreams();

    expect(getTransfer(id)).toMatchObject({ status: 'failed', error: { code: 'HOSTKEY_MISMATCH' } });
  });

  it('does not even connect if the profile now points to another server', async () => {
    const otherServer = device.network.addServer('other.example.test');
    const { core, store, id, getTransfer } = await startDownloads('a.bin');
    const { getProfile, saveProfiles } = core.profiles.getState();
    await saveProfiles([{ ...getProfile(PROFILE_ID)!, host: 'other.example.test' }]);

    store.getState().resume(id);
    await finishStreams();

    expect(getTransfer(id).error?.message).toBe('web-prod now points to a different server');
    expect([otherServer.connections.size, core.prompts.getState().queue]).toEqual([0, []]);
  });

  it('signs in by address if the profile is gone, and pauses if the user cancels that', async () => {
    const { core, store, id, getTransfer } = await startDownloads('a.bin');
    await core.profiles.getState().deleteProfile(PROFILE_ID);
    store.getState().resume(id);
    await finishStreams();

    const [prompt] = core.prompts.getState().queue;
    expect(prompt).toMatchObject({ type: 'signIn', endpoint: { host: HOST, username: 'deploy' } });
    prompt?.respond(null);
    await finishStreams();

    expect(getTransfer(id).status).toBe('paused');
  });
});

describe('a return from the background', () => {
  it.each(['before', 'after'])('continues a transfer whose connection is found dead %s it', async (time) => {
    const { store, id, getTransfer } = await startDownloads('a.bin');
    store.getState().setInBackground(true);
    if (time === 'before') server.dropConnections();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(server.connections.size).toBe(time === 'before' ? 0 : 1);

    store.getState().setInBackground(false);
    if (time === 'after') server.dropConnections();
    await finishStreams();

    expect(getTransfer(id).status).toBe('completed');
  });

  it.each(['a much later loss', 'a disconnect by the user'])('does not reconnect after %s', async (event) => {
    const { core, store, id, getTransfer } = await startDownloads('a.bin');
    store.getState().setInBackground(true);
    store.getState().setInBackground(false);

    if (event === 'a much later loss') await jest.advanceTimersByTimeAsync(60_000);
    else core.sessions.getState().disconnect(PROFILE_ID);
    server.dropConnections();
    await finishStreams();

    expect([getTransfer(id).status, server.connections.size]).toEqual(['failed', 0]);
  });
});

describe('storage', () => {
  it('continues after the app was killed', async () => {
    const { id } = await startDownloads('a.bin');
    await jest.advanceTimersByTimeAsync(6000);
    const oldServer = server;
    server = device.network.addServer(HOST);
    server.tree.addNode(server.homePath, oldServer.tree.addDirectory(server.homePath));

    const { store, getTransfer } = await startApp();
    expect(getTransfer(id)).toMatchObject({ status: 'paused', doneBytes: MIB });
    store.getState().resume(id);
    await finishStreams();

    expect(device.localFileSystem.tree.listNames('/documents')).toEqual(['a.bin']);
    expect(hashBytes(device.localFileSystem.tree.readBytes('/documents/a.bin'))).toBe(hashBytes(CONTENT));
  });

  it('writes nothing while there are no transfers', async () => {
    const { core } = await startApp();
    await core.sessions.getState().connect(PROFILE_ID);
    expect(device.keyValueStore.items.has(transferTable.key)).toBe(false);
  });

  it('writes progress at most every 2 s', async () => {
    await startDownloads('a.bin');
    const setItem = jest.spyOn(device.keyValueStore, 'setItem');
    server.bytesPerSecond = 256 * KIB;
    server.releaseStreams();

    await jest.advanceTimersByTimeAsync(3500);

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('stores 1,000 queued transfers', async () => {
    await startDownloads(...createNames(1000));
    expect(device.readTable(transferTable).transfers).toHaveLength(1000);
  });

  it('stores every file of a selection of 4,000', async () => {
    await startDownloads(...createNames(4000));

    const { transfers } = device.readTable(transferTable);

    expect(transfers.flatMap(({ transfer }) => getSourceNames(transfer))).toEqual(createNames(4000));
  });

  it('refuses a selection that it could not store, and says so', async () => {
    const { core, store } = await startDownloads(...createNames(1000));
    const entries = createNames(1000).map((name) => createEntry(`more-${name}`));

    const ids = store
      .getState()
      .enqueue({ sessionId: PROFILE_ID, direction: 'download', entries, destinationDirectory: '/documents' });

    expect([ids, store.getState().transfers.size]).toEqual([[], 1000]);
    expect(core.toasts.getState().toast).toMatchObject({ message: expect.stringMatching(/queue is full/) });
  });

  it('goes on transferring if the storage refuses writes', async () => {
    device.keyValueStore.isRefusingWrites = true;
    const { core, id, getTransfer } = await startDownloads('a.bin');

    await finishStreams();

    expect(getTransfer(id).status).toBe('completed');
    expect(core.storage.getState().problems).toContainEqual(expect.objectContaining({ label: 'transfers' }));
  });
});
