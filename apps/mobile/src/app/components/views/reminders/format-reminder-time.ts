import type { Reminder } from '@wellmet/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDay, formatTime } from '../../../formatting/dates';

const SHORTEST_MONTH_DAY_COUNT = 28;

/** For the middle of a sentence: "tomorrow at 9:00 AM", "Mar 17 at 9:00 AM". */
export function formatReminderTime(timeMs: number, nowMs: number): string {
  const day = formatDay(timeMs, nowMs);
  const isRelativeDay = Math.abs(differenceInCalendarDays(timeMs, nowMs)) <= 1;
  return `${isRelativeDay ? day.toLowerCase() : day} at ${formatTime(timeMs)}`;
}

/** "Every Thursday." Undefined when `repeat` is `none`. */
export function describeRepeat(repeat: Reminder['repeat'], startMs: number): string | undefined {
  if (repeat === 'none') return undefined;
  if (repeat === 'weekly') return `Every ${format(startMs, 'EEEE')}.`;
  const dayOfMonth = `On the ${format(startMs, 'do')} of every month`;
  return new Date(startMs).getDate() > SHORTEST_MONTH_DAY_COUNT
    ? `${dayOfMonth}, or the last day of a shorter one.`
    : `${dayOfMonth}.`;
}

/** "Thu, Mar 11, 9:00 AM" */
export function formatWeekdayAndTime(timeMs: number): string {
  return `${format(timeMs, 'EEE, MMM d')}, ${formatTime(timeMs)}`;
}
