import { formatBytes, formatCount, formatInteger } from '@/lib/text/format';
import type { PaneState } from '@/stores/workspace/paneStore';

/** Returns "11 items" or, with a filter, "2 of 11 items". Null while the count is unknown. */
export function formatItemCount({ entries, rows, filterText, isPartial }: PaneState): string | null {
  if (entries === null || isPartial) return null;
  if (!filterText) return formatCount(rows.length, 'item');
  return `${formatInteger(rows.length)} of ${formatCount(entries.length, 'item')}`;
}

/** Returns "11 items · 38 GB free", or as much of it as is known. */
export function formatPaneSummary(state: PaneState): string {
  const freeSpace = state.freeBytes === null ? null : `${formatBytes(state.freeBytes)} free`;
  return [formatItemCount(state), freeSpace].filter(Boolean).join(' · ');
}
