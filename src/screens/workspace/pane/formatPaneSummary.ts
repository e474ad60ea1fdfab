import { formatBytes, formatCount } from '@/lib/text/format';
import type { PaneState } from '@/stores/workspace/paneStore';

/** Returns "11 items" or, with a filter, "2 items found". Null while the count is unknown. */
export function formatItemCount({ entries, rows, filterText, isPartial }: PaneState): string | null {
  if (entries === null || isPartial) return null;
  return `${formatCount(rows.length, 'item')}${filterText ? ' found' : ''}`;
}

/** Returns "11 items · 38 GB free", or as much of it as is known. */
export function formatPaneSummary(state: PaneState): string {
  const freeSpace = state.freeBytes === null ? null : `${formatBytes(state.freeBytes)} free`;
  return [formatItemCount(state), freeSpace].filter(Boolean).join(' · ');
}
