import type { SortKey } from '../storage/records';
import { foldText, getFoldedKey } from '../text/naturalOrder';
import { canEnterEntry } from './entryKinds';
import type { FileEntry } from './FileSystem';
import { BATCH_SIZE, createCheckpoint, sortInSlices, type Comparator } from './sortInSlices';

export interface SortOrder {
  key: SortKey;
  isDescending: boolean;
}

/** An entry with the keys that sorting and filtering compare, computed once per listing. */
export interface IndexedEntry {
  entry: FileEntry;
  isDirectory: boolean;
  foldedName: string;
  /** Compares with `<` in natural order. */
  nameKey: string;
}

function indexEntry(entry: FileEntry): IndexedEntry {
  const foldedName = foldText(entry.name);
  const nameKey = getFoldedKey(foldedName);
  return { entry, isDirectory: canEnterEntry(entry), foldedName, nameKey };
}

function compareNames(left: IndexedEntry, right: IndexedEntry): number {
  if (left.nameKey !== right.nameKey) return left.nameKey < right.nameKey ? -1 : 1;
  return left.entry.name < right.entry.name ? -1 : 1;
}

function createComparator({ key, isDescending }: SortOrder): Comparator<IndexedEntry> {
  const sign = isDescending ? -1 : 1;
  return (left, right) => {
    if (left.isDirectory !== right.isDirectory) return left.isDirectory ? -1 : 1;
    if (key === 'name') return sign * compareNames(left, right);
    if (key === 'date') {
      return sign * (left.entry.modifiedAt - right.entry.modifiedAt) || compareNames(left, right);
    }
    // The size of a directory says nothing about its contents.
    if (left.isDirectory) return compareNames(left, right);
    return sign * (left.entry.size - right.entry.size) || compareNames(left, right);
  };
}

/** Computes the keys of `entries`, in time slices. */
export async function indexEntries(entries: FileEntry[], signal?: AbortSignal): Promise<IndexedEntry[]> {
  const checkpoint = createCheckpoint(signal);
  const indexedEntries: IndexedEntry[] = [];
  for (let startIndex = 0; startIndex < entries.length; startIndex += BATCH_SIZE) {
    indexedEntries.push(...entries.slice(startIndex, startIndex + BATCH_SIZE).map(indexEntry));
    await checkpoint();
  }
  return indexedEntries;
}

/** Sorts in time slices: directories first, then by `order`, with names in natural order (file2, file10). */
export function sortEntries(
  entries: IndexedEntry[],
  order: SortOrder,
  signal?: AbortSignal,
): Promise<IndexedEntry[]> {
  return sortInSlices(entries, createComparator(order), createCheckpoint(signal));
}

/** Returns the entries whose name contains `filterText`, ignoring case and accents. */
export function filterEntries(
  entries: IndexedEntry[],
  filterText: string,
  isShowingHidden: boolean,
): FileEntry[] {
  const query = foldText(filterText);
  const matches: FileEntry[] = [];
  for (const { entry, foldedName } of entries) {
    if (!isShowingHidden && foldedName[0] === '.') continue;
    if (query === '' || foldedName.includes(query)) matches.push(entry);
  }
  return matches;
}
