import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoDateTime } from '../common';
import type { Reminder } from './reminder';

const DEFAULT_LOCAL_HOUR = 9;

const REPEAT_PERIODS = {
  weekly: { addPeriods: addWeeks, averageMs: 7 * DAY_MS },
  monthly: { addPeriods: addMonths, averageMs: (365.25 / 12) * DAY_MS },
};

type ReminderSchedule = Pick<
  Reminder,
  'dueAt' | 'repeat' | 'seriesStartAt' | 'timeZoneOffsetMinutes'
>;

export type ReminderPreset = 'inOneHour' | 'tomorrow' | 'nextWeek';

/** Unlike `startOfMinute` of date-fns, it is also right in the repeated hour when daylight saving ends. */
export function truncateToMinute(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

export function getReminderPresetMs(preset: ReminderPreset, nowMs: number): number {
  if (preset === 'inOneHour') return truncateToMinute(nowMs + HOUR_MS);
  return addDays(nowMs, preset === 'tomorrow' ? 1 : 7).setHours(DEFAULT_LOCAL_HOUR, 0, 0, 0);
}

/** The first due date, at the local date and time that the user set, in the device's time zone. */
export function getSeriesStartMs({
  dueAt,
  seriesStartAt,
  timeZoneOffsetMinutes,
}: ReminderSchedule): number {
  const start = new Date(seriesStartAt ?? dueAt);
  const offsetMinutes = timeZoneOffsetMinutes ?? start.getTimezoneOffset();
  if (offsetMinutes === start.getTimezoneOffset()) return start.getTime();
  const localDateTime = toIsoDateTime(start.getTime() - offsetMinutes * MINUTE_MS).replace('Z', '');
  return parseISO(localDateTime).getTime();
}

/** Equals `dueAt` unless the device's time zone has changed since `dueAt` was computed. */
export function getLocalDueMs(reminder: ReminderSchedule): number {
  const startMs = getSeriesStartMs(reminder);
  if (reminder.repeat === 'none') return startMs;
  const { addPeriods, averageMs } = REPEAT_PERIODS[reminder.repeat];
  return addPeriods(
    startMs,
    Math.round((Date.parse(reminder.dueAt) - startMs) / averageMs),
  ).getTime();
}

/**
 * The first occurrence after both `now` and `dueAt`, at the series' local time; undefined when
 * `repeat` is `none`. Occurrences are counted from the start of the series, so a short month or a
 * skipped daylight saving hour shifts only its own occurrence.
 */
export function getNextDueAt(reminder: ReminderSchedule, now: Date): string | undefined {
  if (reminder.repeat === 'none') return undefined;
  const { addPeriods } = REPEAT_PERIODS[reminder.repeat];
  const startMs = getSeriesStartMs(reminder);
  const afterMs = Math.max(now.getTime(), getLocalDueMs(reminder));
  let occurrenceIndex = 1;
  while (addPeriods(startMs, occurrenceIndex).getTime() <= afterMs) occurrenceIndex += 1;
  return addPeriods(startMs, occurrenceIndex).toISOString();
}
