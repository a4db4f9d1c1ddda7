import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** A Date, epoch milliseconds or an ISO 8601 string. All are shown in the device's time zone. */
type DateInput = Date | number | string;

/** "Jan 7, 2027" */
export function formatDate(date: DateInput): string {
  return format(date, 'MMM d, yyyy');
}

/** "9:00 AM" or "09:00", by the device's locale. */
export function formatTime(date: DateInput): string {
  return new Date(date).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "Today", "Yesterday", "Tomorrow", "Jan 7", or with the year when it is not that of `now`. */
export function formatDay(date: DateInput, now: DateInput): string {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset === 1) return 'Tomorrow';
  return isSameYear(date, now) ? format(date, 'MMM d') : formatDate(date);
}

/** "Tomorrow, 9:00 AM" */
export function formatDayAndTime(date: DateInput, now: DateInput): string {
  return `${formatDay(date, now)}, ${formatTime(date)}`;
}
