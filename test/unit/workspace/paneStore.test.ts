import { ConnError } from '@/lib/errors';
import { FileError } from '@/lib/files/FileError';
import type { FileEntry, FileSystem, ListOptions } from '@/lib/files/FileSystem';
import { createPaneStore } from '@/stores/workspace/paneStore';

import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { startCoreStores } from '../../support/stores/startCoreStores';

interface ListRequest extends ListOptions {
  path: string;
  resolve(entries: FileEntry[]): void;
  reject(error: Error): void;
}

function createEntries(directoryPath: string, names: string[]): FileEntry[] {
  return names.map((name) => ({
    name,
    path: `${directoryPath}/${name}`,
    kind: 'file',
    size: 0,
    modifiedAt: 0,
  }));
}

/** A pane whose listings the test answers, in any order and in spite of an abort. */
async function createPane() {
  const { settings } = await startCoreStores(new FakeDevice());
  const requests: ListRequest[] = [];
  const fileSystem = {
    listDir: (path, options) =>
      new Promise((resolve, reject) => requests.push({ path, ...options, resolve, reject })),
    getFreeBytes: async () => null,
  } as FileSystem;
  const pane = createPaneStore(settings, {
    getFileSystem: () => fileSystem,
    resolveStartPath: async () => '/home',
  });

  async function answerRequest(index: number, names: string[]) {
    const request = requests.at(index)!;
    request.resolve(createEntries(request.path, names));
    await jest.advanceTimersByTimeAsync(0);
  }

  async function failRequest(error: Error) {
    requests.at(-1)!.reject(error);
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    ...pane.getState(),
    getState: pane.getState,
    settings,
    requests,
    answerRequest,
    failRequest,
    getNames: () => pane.getState().rows.map(({ name }) => name),
    visitDirectory(path: string, names: string[]) {
      pane.getState().openDirectory(path);
      return answerRequest(-1, names);
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows a visited directory at once, and then its new listing', async () => {
  const pane = await createPane();
  await pane.visitDirectory('/a', ['old']);
  await pane.visitDirectory('/b', []);

  pane.openDirectory('/a');
  expect(pane.getNames()).toEqual(['old']);

  await pane.answerRequest(-1, ['new']);
  expect(pane.getNames()).toEqual(['new']);
});

it('ignores a late reply for a directory that was left', async () => {
  const pane = await createPane();
  pane.openDirectory('/slow');
  await pane.visitDirectory('/fast', ['fast']);

  await pane.answerRequest(0, ['slow']);

  expect(pane.requests[0].signal?.aborted).toBe(true);
  expect(pane.getState().path).toBe('/fast');
  expect(pane.getNames()).toEqual(['fast']);
});

it('ignores a late reply that a newer listing of the same directory overtook', async () => {
  const pane = await createPane();
  pane.openDirectory('/a');
  void pane.refresh();
  await pane.answerRequest(1, ['new']);
  await pane.answerRequest(0, ['old']);
  expect(pane.getNames()).toEqual(['new']);
});

it('does not jump to the start directory after the user has opened another', async () => {
  const pane = await createPane();
  void pane.refresh();
  await pane.visitDirectory('/etc', ['hosts']);
  expect(pane.requests.map(({ path }) => path)).toEqual(['/etc']);
});

describe('a large directory', () => {
  const names = Array.from({ length: 1200 }, (_, index) => `file${index}`);

  async function receiveFirstBatch() {
    const pane = await createPane();
    pane.openDirectory('/large');
    pane.requests[0].onEntries?.(createEntries('/large', names.slice(600).reverse()));
    await jest.advanceTimersByTimeAsync(0);
    return pane;
  }

  it('shows its first rows, sorted, while the rest load', async () => {
    const pane = await receiveFirstBatch();
    expect(pane.getState()).toMatchObject({ isPartial: true, receivedCount: 600 });
    expect(pane.getNames()).toEqual(names.slice(700));

    await pane.answerRequest(0, names);
    expect(pane.getState().isPartial).toBe(false);
    expect(pane.getNames()).toEqual(names);
  });

  it('does not pass its first rows off as the listing if the rest fail', async () => {
    const pane = await receiveFirstBatch();
    await pane.failRequest(new ConnError('TIMEOUT', 'Timed out', ''));
    expect(pane.getState()).toMatchObject({ entries: null, rows: [], error: { code: 'TIMEOUT' } });
  });

  it('does not cache its first rows', async () => {
    const pane = await receiveFirstBatch();
    await pane.visitDirectory('/other', []);
    pane.openDirectory('/large');
    expect(pane.getState().entries).toBeNull();
  });
});

it('keeps its rows if a refresh times out', async () => {
  const pane = await createPane();
  await pane.visitDirectory('/a', ['kept']);
  void pane.refresh();
  await pane.failRequest(new ConnError('TIMEOUT', 'Timed out', ''));
  expect(pane.getNames()).toEqual(['kept']);
  expect(pane.getState().error?.code).toBe('TIMEOUT');
});

it('forgets the rows of a directory that is no longer accessible', async () => {
  const pane = await createPane();
  await pane.visitDirectory('/a', ['secret']);
  void pane.refresh();
  await pane.failRequest(new FileError('accessLost', 'list', '/a', ''));
  pane.openDirectory('/a');
  expect(pane.getState().entries).toBeNull();
});

it('answers many invalidations during a listing with one more listing', async () => {
  const pane = await createPane();
  pane.openDirectory('/a/b');
  for (const path of ['/a', '/a/b', '/a/b']) pane.invalidateDirectory(path);
  await pane.answerRequest(0, ['first']);
  await pane.answerRequest(1, ['first', 'landed']);
  expect(pane.requests).toHaveLength(2);
  expect(pane.getNames()).toEqual(['first', 'landed']);
});

it('ignores a change in another directory', async () => {
  const pane = await createPane();
  await pane.visitDirectory('/ab', []);
  pane.invalidateDirectory('/a');
  expect(pane.requests).toHaveLength(1);
});

it('deselects what a filter or a refresh takes off the screen', async () => {
  const pane = await createPane();
  await pane.visitDirectory('/a', ['app.log', 'db.log', 'notes']);
  pane.setSelection(['/a/app.log', '/a/db.log', '/a/notes']);
  pane.setFilterText('log');
  void pane.refresh();
  await pane.answerRequest(-1, ['app.log', 'notes']);
  expect(pane.getState().selectedPaths).toEqual(new Set(['/a/app.log']));
});

it('sorts a cached listing again if the order changed since the visit', async () => {
  const pane = await createPane();
  await pane.visitDirectory('/a', ['1', '2']);
  await pane.visitDirectory('/b', []);
  pane.settings.getState().updateSettings({ isSortDescending: true });
  pane.openDirectory('/a');
  await jest.advanceTimersByTimeAsync(0);
  expect(pane.getNames()).toEqual(['2', '1']);
});

it('remembers the scroll position of ancestors only', async () => {
  const pane = await createPane();
  pane.openDirectory('/a');
  pane.saveScrollIndex(40);
  pane.openDirectory('/a/b');
  pane.saveScrollIndex(7);

  pane.openDirectory('/a');
  expect(pane.getScrollIndex()).toBe(40);
  pane.openDirectory('/a/b');
  expect(pane.getScrollIndex()).toBe(0);
});
