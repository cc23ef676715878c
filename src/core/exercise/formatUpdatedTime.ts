import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format as formatDate } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns "now", "2 min", "3 h", "Mon", "3 Jan" or "3 Jan 2025". */
export function formatUpdatedTime(updatedAt: string, now: Date): string {
  const minuteCount = differenceInMinutes(now, updatedAt);
  const dayCount = differenceInCalendarDays(now, updatedAt);
  if (minuteCount < 1) return 'now';
  if (minuteCount < 60) return `${minuteCount} min`;
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h`;
  if (dayCount < 7) return formatDate(updatedAt, 'EEE');
  return formatDate(updatedAt, isSameYear(now, updatedAt) ? 'd MMM' : 'd MMM yyyy');
}
