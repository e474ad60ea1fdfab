import { ListingCache } from '../../../src/lib/files/ListingCache';

function createListing(entryCount: number) {
  return { entries: new Array(entryCount), order: { key: 'name', isDescending: false } as const };
}

function getCachedPaths(cache: ListingCache, paths: string[]) {
  return paths.filter((path) => cache.getListing(path));
}

it('evicts the oldest listings to stay within its entry limit', () => {
  const cache = new ListingCache();
  for (const path of ['/a', '/b', '/a', '/c']) cache.setListing(path, createListing(60_000));
  expect(getCachedPaths(cache, ['/a', '/b', '/c'])).toEqual(['/a', '/c']);
});

it('keeps the newest listing even if it alone exceeds the limit', () => {
  const cache = new ListingCache();
  cache.setListing('/huge', createListing(500_000));
  expect(cache.getListing('/huge')).toBeDefined();
});

it('removes a directory with its descendants', () => {
  const cache = new ListingCache();
  const paths = ['/a', '/a/b', '/ab'];
  for (const path of paths) cache.setListing(path, createListing(1));
  cache.removeListings('/a');
  expect(getCachedPaths(cache, paths)).toEqual(['/ab']);
});
