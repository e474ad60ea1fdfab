import { createStore, type StoreApi } from 'zustand/vanilla';

import { toConnError } from '@/lib/errors';
import { DirectoryLoader, INITIAL_LOAD_STATE, type LoadState } from '@/lib/files/DirectoryLoader';
import type { FileEntry, FileSystem } from '@/lib/files/FileSystem';
import { filterEntries, type SortOrder } from '@/lib/files/listing';
import { ListingCache } from '@/lib/files/ListingCache';
import { isWithinPath } from '@/lib/files/paths';

import type { SettingsStore } from '../settingsStore';

export type Side = 'local' | 'remote';

export interface Deletion {
  /** Null while the items are being counted. */
  totalCount: number | null;
  doneCount: number;
  cancel: () => void;
}

export interface PaneState extends LoadState {
  /** Null until the start directory is known. */
  path: string | null;
  /** `entries` without the hidden ones and those that the filter excludes. */
  rows: FileEntry[];
  /** Null while the filter field is closed. */
  filterText: string | null;
  /** Null outside selection mode. It only ever holds paths of `rows`. */
  selectedPaths: ReadonlySet<string> | null;
  deletion: Deletion | null;
  /** Shows a visited directory at once, and lists it again. */
  openDirectory(path: string): void;
  /** Lists the directory again, or opens the start directory. A failure goes to `error`. */
  refresh(): Promise<void>;
  /** Refreshes if the pane is at or below `directoryPath`, but lets a listing under way finish first. */
  invalidateDirectory(directoryPath: string): void;
  /** Removes deleted entries from the rows without waiting for a new listing. */
  discardEntries(paths: ReadonlySet<string>): void;
  /** Forgets the listings at and below `directoryPath`, since another directory may take its name. */
  forgetListings(directoryPath: string): void;
  /** Forgets the path and every listing. */
  reset(): void;
  /** Derives the rows again after a change of the sort order or of Show hidden. */
  applySettings(): void;
  setFilterText(filterText: string | null): void;
  setSelection(paths: string[] | null): void;
  toggleSelection(path: string): void;
  /** Returns the index of the top row when the user last saw this directory. */
  getScrollIndex(): number;
  saveScrollIndex(index: number): void;
}

export type PaneStore = StoreApi<PaneState>;

export interface PaneSource {
  /** Returns null if `path` cannot be listed now. A null `path` stands for the start directory. */
  getFileSystem(path: string | null): FileSystem | null;
  resolveStartPath(fileSystem: FileSystem): Promise<string>;
}

const INITIAL_VIEW = { ...INITIAL_LOAD_STATE, rows: [], filterText: null, selectedPaths: null };

export function getOtherSide(side: Side): Side {
  return side === 'local' ? 'remote' : 'local';
}

export function getSelectedEntries({
  rows,
  selectedPaths,
}: Pick<PaneState, 'rows' | 'selectedPaths'>): FileEntry[] {
  return selectedPaths ? rows.filter(({ path }) => selectedPaths.has(path)) : [];
}

/** The state of one pane. Both sides use it; only their `source` differs. */
export function createPaneStore(settings: SettingsStore, source: PaneSource): PaneStore {
  const cache = new ListingCache();
  /** Kept for the directory shown and its ancestors, so that going up returns to the same rows. */
  const scrollIndexes = new Map<string, number>();
  let loader: DirectoryLoader | null = null;
  let startRequestId = 0;
  let isRefreshQueued = false;

  function getSortOrder(): SortOrder {
    const { sortKey, isSortDescending } = settings.getState().settings;
    return { key: sortKey, isDescending: isSortDescending };
  }

  return createStore<PaneState>((set, get) => {
    /** Applies `changes` together with the rows and the selection that follow from them. */
    function setWithRows(changes: Partial<PaneState>): void {
      const { entries, filterText, selectedPaths } = { ...get(), ...changes };
      const rows = filterEntries(
        entries ?? [],
        filterText ?? '',
        settings.getState().settings.isShowingHidden,
      );
      const selectedRows = selectedPaths && rows.filter(({ path }) => selectedPaths.has(path));
      set({ ...changes, rows, selectedPaths: selectedRows && new Set(selectedRows.map(({ path }) => path)) });
    }

    function handleLoadChange(changes: Partial<LoadState>): void {
      if (changes.entries === undefined) set(changes);
      else setWithRows(changes);
      if (changes.isLoading === false && isRefreshQueued) void get().refresh();
    }

    function showDirectory(path: string): void {
      loader?.stop();
      loader = new DirectoryLoader({ path, cache, getSortOrder, onChange: handleLoadChange });
      startRequestId += 1;
      for (const scrolledPath of scrollIndexes.keys()) {
        if (!isWithinPath(path, scrolledPath)) scrollIndexes.delete(scrolledPath);
      }
      const isLoading = source.getFileSystem(path) !== null;
      setWithRows({ ...INITIAL_VIEW, path, isLoading, entries: loader.restoreEntries() });
    }

    async function openStartDirectory(fileSystem: FileSystem): Promise<void> {
      const requestId = ++startRequestId;
      set({ isLoading: true, error: null });
      try {
        const path = await source.resolveStartPath(fileSystem);
        if (requestId !== startRequestId) return;
        showDirectory(path);
        await get().refresh();
      } catch (error) {
        if (requestId === startRequestId) set({ isLoading: false, error: toConnError(error) });
      }
    }

    return {
      ...INITIAL_VIEW,
      path: null,
      deletion: null,

      openDirectory(path: string): void {
        showDirectory(path);
        void get().refresh();
      },

      async refresh(): Promise<void> {
        isRefreshQueued = false;
        const fileSystem = source.getFileSystem(get().path);
        if (fileSystem) await (loader ? loader.loadEntries(fileSystem) : openStartDirectory(fileSystem));
      },

      invalidateDirectory(directoryPath: string): void {
        const { path, isLoading } = get();
        if (path === null || !isWithinPath(path, directoryPath)) return;
        if (isLoading) isRefreshQueued = true;
        else void get().refresh();
      },

      discardEntries: (paths) => loader?.discardEntries(paths),

      forgetListings: (directoryPath) => cache.removeListings(directoryPath),

      reset(): void {
        loader?.stop();
        loader = null;
        startRequestId += 1;
        cache.removeListings('/');
        scrollIndexes.clear();
        set({ ...INITIAL_VIEW, path: null });
      },

      applySettings(): void {
        setWithRows({});
        loader?.applySortOrder();
      },

      setFilterText: (filterText) => setWithRows({ filterText }),

      setSelection: (paths) => set({ selectedPaths: paths && new Set(paths) }),

      toggleSelection(path: string): void {
        const selectedPaths = new Set(get().selectedPaths);
        if (!selectedPaths.delete(path)) selectedPaths.add(path);
        set({ selectedPaths });
      },

      getScrollIndex: () => scrollIndexes.get(get().path ?? '') ?? 0,

      saveScrollIndex: (index) => void scrollIndexes.set(get().path ?? '', index),
    };
  });
}
