import { useAppStore } from '@/hooks/useApp';
import { getLocalRoots, getLocalSegments } from '@/lib/files/localPaths';
import { splitPath } from '@/lib/files/paths';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import type { Side } from '@/stores/workspace/paneStore';

/** Returns the name of each directory in `path`, ready to be displayed. */
export function usePathSegments(side: Side, path: string | null): string[] {
  const directories = useAppStore('directories', (state) => state.directories);
  if (path === null) return [];
  const segments = side === 'local' ? getLocalSegments(path, getLocalRoots(directories)) : splitPath(path);
  return segments.map((segment) => escapeControlCharacters(segment));
}
