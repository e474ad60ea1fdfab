import type { IndexedEntry, SortOrder } from './listing';
import { isWithinPath } from './paths';

const MAX_LISTING_COUNT = 64;
const MAX_ENTRY_COUNT = 150_000;

export interface SortedListing {
  entries: IndexedEntry[];
  order: SortOrder;
}

/** The listings of visited directories. The oldest are evicted, but never the newest. */
export class ListingCache {
  private readonly listingsByPath = new Map<string, SortedListing>();

  getListing(path: string): SortedListing | undefined {
    return this.listingsByPath.get(path);
  }

  setListing(path: string, listing: SortedListing): void {
    this.listingsByPath.delete(path);
    this.listingsByPath.set(path, listing);
    let entryCount = 0;
    for (const { entries } of this.listingsByPath.values()) entryCount += entries.length;
    for (const [oldPath, { entries }] of this.listingsByPath) {
      const isWithinLimits = entryCount <= MAX_ENTRY_COUNT && this.listingsByPath.size <= MAX_LISTING_COUNT;
      if (isWithinLimits || oldPath === path) return;
      this.listingsByPath.delete(oldPath);
      entryCount -= entries.length;
    }
  }

  /** Removes the listings of `directoryPath` and of every directory below it. */
  removeListings(directoryPath: string): void {
    for (const path of this.listingsByPath.keys()) {
      if (isWithinPath(path, directoryPath)) this.listingsByPath.delete(path);
    }
  }
}
