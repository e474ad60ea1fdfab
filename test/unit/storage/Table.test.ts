import { z } from 'zod';

import { Table } from '@/lib/storage/Table';

import { MemoryKeyValueStore } from '../../../dev/fakes/MemoryKeyValueStore';

const definition = {
  key: 'names',
  label: 'names',
  version: 1,
  schema: z.array(z.string()),
  initialValue: [],
};

async function openTable(store = new MemoryKeyValueStore()) {
  const onProblem = jest.fn();
  const table = new Table(store, definition, onProblem);
  return { store, table, onProblem, loadedValue: await table.load() };
}

function createStoreWith(text) {
  const store = new MemoryKeyValueStore();
  store.items.set('names', text);
  return store;
}

test('a saved value is loaded at the next start', async () => {
  const { store, table } = await openTable();
  await table.save(['a']);
  expect((await openTable(store)).loadedValue).toEqual(['a']);
});

test('the last of several concurrent saves is stored', async () => {
  const { store, table } = await openTable();
  await Promise.all([table.save(['a']), table.save(['b']), table.save(['c'])]);
  expect((await openTable(store)).loadedValue).toEqual(['c']);
});

test('a refused write is reported', async () => {
  const { store, table, onProblem } = await openTable();
  store.isRefusingWrites = true;
  expect(await table.save(['a'])).toBe(false);
  expect(onProblem).toHaveBeenLastCalledWith('writeFailed');
});

test('recover stores the value of a refused write', async () => {
  const { store, table } = await openTable();
  store.isRefusingWrites = true;
  await table.save(['a']);
  store.isRefusingWrites = false;
  await table.recover();
  expect((await openTable(store)).loadedValue).toEqual(['a']);
});

describe.each([
  ['truncated JSON', '{"version":1,"data":["a"', 'corrupt'],
  ['an invalid record', '{"version":1,"data":[7]}', 'corrupt'],
  ['a newer version', '{"version":2,"data":{"names":[]}}', 'newerVersion'],
])('a table with %s', (_description, storedText, expectedProblem) => {
  test('is reported', async () => {
    const { onProblem } = await openTable(createStoreWith(storedText));
    expect(onProblem).toHaveBeenLastCalledWith(expectedProblem);
  });

  test('is not overwritten by a save', async () => {
    const { store, table } = await openTable(createStoreWith(storedText));
    await table.save([]);
    expect(store.items.get('names')).toBe(storedText);
  });
});

test('a table that the store fails to read is never overwritten', async () => {
  const store = createStoreWith('{"version":1,"data":["a"]}');
  jest.spyOn(store, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  const { table } = await openTable(store);
  await table.save([]);
  await table.recover();
  expect((await openTable(store)).loadedValue).toEqual(['a']);
});

test('recover keeps a copy of a corrupt table', async () => {
  const { store, table } = await openTable(createStoreWith('garbage'));
  await table.recover();
  expect([...store.items.values()]).toEqual(['{"version":1,"data":[]}', 'garbage']);
});
