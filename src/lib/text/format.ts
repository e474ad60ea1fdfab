import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];
const MINUTE_MS = 60_000;
const MAX_LISTED_NAME_COUNT = 10;

const integerFormat = new Intl.NumberFormat('en-US');

/** Returns "1,204". */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Returns "1 item" or "1,204 items". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "api, db" or, past ten names, "api, db, … and 12 more". */
export function formatNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${listedNames} and ${formatInteger(otherCount)} more` : listedNames;
}

/** Returns a size in decimal units, as the system file managers show it: "68 B", "2.1 KB", "1.84 GB". */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  let decimalCount = 1;
  if (unitIndex === 0 || value >= 99.95) decimalCount = 0;
  else if (unitIndex >= 3 && value < 9.995) decimalCount = 2;
  return `${value.toFixed(decimalCount)} ${BYTE_UNITS[unitIndex]}`;
}

/** Returns "Nov 2, 2026". */
export function formatDate(timestamp: number): string {
  return format(timestamp, 'MMM d, yyyy');
}

/** Returns "Jan 4, 2027, 17:20". */
export function formatDateTime(timestamp: number): string {
  return format(timestamp, 'MMM d, yyyy, HH:mm');
}

/** Returns "Today, 09:38", "Yesterday, 03:00", "Jan 8, 14:02" or, in another year, "Nov 2, 2026". */
export function formatShortDateTime(timestamp: number, now: number = Date.now()): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return format(timestamp, "'Today', HH:mm");
  if (dayCount === 1) return format(timestamp, "'Yesterday', HH:mm");
  return isSameYear(timestamp, now) ? format(timestamp, 'MMM d, HH:mm') : formatDate(timestamp);
}

/** Returns "Just now", "5 min ago", "2 h ago", "Yesterday" or a date. */
export function formatAge(timestamp: number, now: number = Date.now()): string {
  const minuteCount = Math.floor((now - timestamp) / MINUTE_MS);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0 || minuteCount < 12 * 60) return `${Math.floor(minuteCount / 60)} h ago`;
  if (dayCount === 1) return 'Yesterday';
  return isSameYear(timestamp, now) ? format(timestamp, 'MMM d') : formatDate(timestamp);
}
