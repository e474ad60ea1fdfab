import fc from 'fast-check';

import { CancelledError } from '../../../src/lib/errors';
import type { FileEntry } from '../../../src/lib/files/FileSystem';
import { filterEntries, indexEntries, sortEntries, type SortOrder } from '../../../src/lib/files/listing';

const BY_NAME: SortOrder = { key: 'name', isDescending: false };

function createEntry(name: string, fields: Partial<FileEntry> = {}): FileEntry {
  return { name, path: `/${name}`, kind: 'file', size: 0, modifiedAt: 0, ...fields };
}

async function getSortedNames(entries: (string | FileEntry)[], order = BY_NAME) {
  const fileEntries = entries.map((entry) => (typeof entry === 'string' ? createEntry(entry) : entry));
  return (await sortEntries(await indexEntries(fileEntries), order)).map(({ entry }) => entry.name);
}

async function getFilteredNames(names: string[], filterText: string, isShowingHidden = false) {
  const entries = await indexEntries(names.map((name) => createEntry(name)));
  return filterEntries(entries, filterText, isShowingHidden).map((entry) => entry.name);
}

describe('sortEntries', () => {
  it.each([
    ['numbers by value', ['file1', 'file2', 'file10', 'file100']],
    ['each number of a version', ['v1.2.9', 'v1.2.10', 'v1.10.0', 'v2.0.0']],
    ['numbers with leading zeros', ['a0', 'a001', 'a2', 'a010']],
    ['numbers beyond 2^53', ['n99999999999999999998', 'n99999999999999999999', 'n100000000000000000000']],
    ['letters without regard to case', ['alpha', 'Beta', 'gamma']],
    ['accented letters with their base letter', ['eagle', 'école', 'e\u0301tude', 'zebra']],
    ['names that differ only in case in a fixed order', ['README', 'Readme', 'readme']],
  ])('orders %s', async (_label, expectedNames) => {
    expect(await getSortedNames([...expectedNames].reverse())).toEqual(expectedNames);
  });

  it.each([false, true])(
    'puts directories and links to them first (descending: %s)',
    async (isDescending) => {
      const entries = [
        'a',
        'z',
        createEntry('m', { kind: 'dir' }),
        createEntry('n', { kind: 'symlink', targetKind: 'dir' }),
      ];
      expect(await getSortedNames(entries, { key: 'name', isDescending })).toEqual(
        isDescending ? ['n', 'm', 'z', 'a'] : ['m', 'n', 'a', 'z'],
      );
    },
  );

  it('orders files by size, with equal sizes and directories by name', async () => {
    const entries = [
      createEntry('small', { size: 1 }),
      createEntry('large2', { size: 9 }),
      createEntry('large1', { size: 9 }),
      createEntry('dirB', { kind: 'dir', size: 8192 }),
      createEntry('dirA', { kind: 'dir', size: 4096 }),
    ];
    expect(await getSortedNames(entries, { key: 'size', isDescending: true })).toEqual([
      'dirA',
      'dirB',
      'large1',
      'large2',
      'small',
    ]);
  });

  it('orders by date', async () => {
    const entries = [createEntry('a', { modifiedAt: 2 }), createEntry('b', { modifiedAt: 1 })];
    expect(await getSortedNames(entries, { key: 'date', isDescending: false })).toEqual(['b', 'a']);
  });

  it('agrees with a numeric collator on ASCII names', async () => {
    const collator = new Intl.Collator('en', { numeric: true });
    const nameArbitrary = fc.stringMatching(/^[a-c1-9]{1,8}$/);
    await fc.assert(
      fc.asyncProperty(fc.uniqueArray(nameArbitrary), async (names) => {
        expect(await getSortedNames(names)).toEqual([...names].sort(collator.compare));
      }),
    );
  });

  describe('with 100,000 entries', () => {
    const entryCount = 100_000;
    const names = Array.from({ length: entryCount }, (_, index) => `file${(index * 48_271) % entryCount}`);

    it('keeps every entry, in order', async () => {
      const sortedNames = await getSortedNames(names);
      expect(sortedNames).toHaveLength(entryCount);
      expect(sortedNames.findIndex((name, index) => name !== `file${index}`)).toBe(-1);
    });

    it('lets a timer run, and stops when that timer aborts it', async () => {
      const entries = await indexEntries(names.map((name) => createEntry(name)));
      const controller = new AbortController();
      let now = 0;
      const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 1));
      setTimeout(() => controller.abort(), 0);
      await expect(sortEntries(entries, BY_NAME, controller.signal)).rejects.toThrow(CancelledError);
      clock.mockRestore();
    });
  });
});

describe('filterEntries', () => {
  it('leaves out dot files unless they are shown', async () => {
    expect(await getFilteredNames(['.env', 'app'], '')).toEqual(['app']);
    expect(await getFilteredNames(['.env', 'app'], '', true)).toEqual(['.env', 'app']);
  });

  it('ignores case and the form of accents', async () => {
    expect(await getFilteredNames(['Cafe\u0301.txt', 'CAFE', 'tea'], 'café')).toEqual([
      'Cafe\u0301.txt',
      'CAFE',
    ]);
  });

  it('treats pattern characters as text', async () => {
    expect(await getFilteredNames(['a.*b', 'axb'], '.*')).toEqual(['a.*b']);
  });
});
