import { subDays } from 'date-fns/subDays';

/** Returns the timestamp of `time` ("09:38"), `dayCount` days ago. Today's times count back from 09:41 as now. */
export function getDemoTime(dayCount: number, time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const timestamp = subDays(Date.now(), dayCount).setHours(hours, minutes, 0, 0);
  return dayCount === 0 ? timestamp + Date.now() - new Date().setHours(9, 41) : timestamp;
}
