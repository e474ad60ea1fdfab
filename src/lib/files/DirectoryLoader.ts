import { CancelledError, type ConnError, throwIfAborted, toConnError } from '../errors';
import { isFileError } from './FileError';
import type { FileEntry, FileSystem } from './FileSystem';
import { type IndexedEntry, indexEntries, sortEntries, type SortOrder } from './listing';
import type { ListingCache } from './ListingCache';

/** A directory with fewer entries appears complete, so that its rows never move under a finger. */
const FIRST_ROW_COUNT = 500;
const PROGRESS_INTERVAL_MS = 250;

export interface LoadState {
  /** Sorted. Null until the first rows have arrived. */
  entries: IndexedEntry[] | null;
  /** True while `entries` holds only the first rows of a listing. */
  isPartial: boolean;
  /** The number of entries that have arrived while `isPartial`. */
  receivedCount: number;
  isLoading: boolean;
  error: ConnError | null;
  freeBytes: number | null;
}

export const INITIAL_LOAD_STATE: LoadState = {
  entries: null,
  isPartial: false,
  receivedCount: 0,
  isLoading: false,
  error: null,
  freeBytes: null,
};

interface LoaderOptions {
  path: string;
  cache: ListingCache;
  getSortOrder: () => SortOrder;
  onChange: (changes: Partial<LoadState>) => void;
}

interface Listing {
  entries: IndexedEntry[];
  isPartial: boolean;
}

/** Lists and sorts one directory. It reports nothing from a request that was superseded or stopped. */
export class DirectoryLoader {
  private readonly options: LoaderOptions;
  /** The newest listing, which may not be sorted yet. */
  private listing: Listing | null = null;
  private loadController = new AbortController();
  private sortController = new AbortController();

  constructor(options: LoaderOptions) {
    this.options = options;
  }

  /** Returns the entries of an earlier visit, and sorts them again if the order has changed since. */
  restoreEntries(): IndexedEntry[] | null {
    const { cache, path, getSortOrder } = this.options;
    const cachedListing = cache.getListing(path);
    if (!cachedListing) return null;
    const { entries, order } = cachedListing;
    const { key, isDescending } = getSortOrder();
    this.listing = { entries, isPartial: false };
    if (order.key !== key || order.isDescending !== isDescending) this.applySortOrder();
    return entries;
  }

  /** Lists the directory in place of any request under way. Never rejects. */
  async loadEntries(fileSystem: FileSystem): Promise<void> {
    const { path, onChange } = this.options;
    this.loadController.abort();
    this.loadController = new AbortController();
    const { signal } = this.loadController;
    onChange({ isLoading: true, error: null });
    try {
      const entries = await fileSystem.listDir(path, { signal, onEntries: this.createBatchHandler(signal) });
      const indexedEntries = await indexEntries(entries, signal);
      throwIfAborted(signal);
      await this.publishListing({ entries: indexedEntries, isPartial: false });
      throwIfAborted(signal);
      void this.loadFreeBytes(fileSystem, signal);
      onChange({ isLoading: false });
    } catch (error) {
      if (!signal.aborted) this.reportError(error);
    }
  }

  applySortOrder(): void {
    if (this.listing) void this.publishListing(this.listing);
  }

  discardEntries(paths: ReadonlySet<string>): void {
    if (!this.listing) return;
    const entries = this.listing.entries.filter(({ entry }) => !paths.has(entry.path));
    void this.publishListing({ ...this.listing, entries });
  }

  stop(): void {
    this.loadController.abort();
    this.sortController.abort();
  }

  private async publishListing(listing: Listing): Promise<void> {
    const { cache, path, getSortOrder, onChange } = this.options;
    this.listing = listing;
    this.sortController.abort();
    this.sortController = new AbortController();
    const { signal } = this.sortController;
    const order = getSortOrder();
    try {
      const entries = await sortEntries(listing.entries, order, signal);
      throwIfAborted(signal);
      if (!listing.isPartial) cache.setListing(path, { entries, order });
      onChange({ entries, isPartial: listing.isPartial });
    } catch (error) {
      if (!(error instanceof CancelledError)) throw error;
    }
  }

  /** Returns a handler that shows the first rows of a large directory, and then counts the rest. */
  private createBatchHandler(signal: AbortSignal): (batch: FileEntry[]) => void {
    const firstEntries: FileEntry[] = [];
    let receivedCount = 0;
    let nextReportTime = 0;
    return (batch) => {
      if (signal.aborted || this.listing?.isPartial === false) return;
      const previousCount = receivedCount;
      receivedCount += batch.length;
      if (previousCount < FIRST_ROW_COUNT) firstEntries.push(...batch.slice(0, FIRST_ROW_COUNT));
      if (receivedCount < FIRST_ROW_COUNT || Date.now() < nextReportTime) return;
      nextReportTime = Date.now() + PROGRESS_INTERVAL_MS;
      this.options.onChange({ receivedCount });
      if (previousCount < FIRST_ROW_COUNT) void this.publishFirstRows(firstEntries, signal);
    };
  }

  private async publishFirstRows(firstEntries: FileEntry[], signal: AbortSignal): Promise<void> {
    // A symlink is not resolved yet, and would appear broken.
    const entries = await indexEntries(firstEntries.filter(({ kind }) => kind !== 'symlink'));
    if (!signal.aborted && this.listing === null) await this.publishListing({ entries, isPartial: true });
  }

  private async loadFreeBytes(fileSystem: FileSystem, signal: AbortSignal): Promise<void> {
    const freeBytes = await fileSystem.getFreeBytes(this.options.path).catch(() => null);
    if (!signal.aborted) this.options.onChange({ freeBytes });
  }

  private reportError(error: unknown): void {
    const { cache, path, onChange } = this.options;
    const isDirectoryGone = isFileError(error, 'notFound', 'permission', 'accessLost');
    const failure = { isLoading: false, error: toConnError(error) };
    // After a passing failure, a complete listing is still the best that is known.
    if (this.listing?.isPartial === false && !isDirectoryGone) return onChange(failure);
    this.stop();
    this.listing = null;
    cache.removeListings(path);
    onChange({ ...INITIAL_LOAD_STATE, ...failure });
  }
}
