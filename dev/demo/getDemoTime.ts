import { subDays } from 'date-fns/subDays';

/** Returns the timestamp of `time` ("09:38"), `dayCount` days ago, and never one in the future. */
export function getDemoTime(dayCount: number, time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return Math.min(subDays(Date.now(), dayCount).setHours(hours, minutes, 0, 0), Date.now());
}
