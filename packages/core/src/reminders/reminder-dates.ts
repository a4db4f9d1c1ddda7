import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common';
import type { Reminder } from './reminder';

const DEFAULT_LOCAL_HOUR = 9;

const REPEAT_PERIODS = {
  weekly: { addPeriods: addWeeks, averageMs: 7 * DAY_MS },
  monthly: { addPeriods: addMonths, averageMs: (365.25 / 12) * DAY_MS },
};

export type ReminderPreset = 'inOneHour' | 'tomorrow' | 'nextWeek';

/** Unlike `startOfMinute` of date-fns, it is also right in the repeated hour when daylight saving ends. */
export function truncateToMinute(epochMs: number): number {
  return Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

export function getReminderPresetMs(preset: ReminderPreset, nowMs: number): number {
  if (preset === 'inOneHour') return truncateToMinute(nowMs + HOUR_MS);
  return addDays(nowMs, preset === 'tomorrow' ? 1 : 7).setHours(DEFAULT_LOCAL_HOUR, 0, 0, 0);
}

/**
 * The first occurrence after both `now` and `dueAt`, at the series' local time; undefined when
 * `repeat` is `none`. Occurrences are counted from the start of the series, so a short month or a
 * skipped daylight saving hour shifts only its own occurrence.
 */
export function getNextDueAt(
  { dueAt, repeat, seriesStartAt }: Pick<Reminder, 'dueAt' | 'repeat' | 'seriesStartAt'>,
  now: Date,
): string | undefined {
  if (repeat === 'none') return undefined;
  const { addPeriods, averageMs } = REPEAT_PERIODS[repeat];
  const startMs = Date.parse(seriesStartAt ?? dueAt);

  // Rounding identifies the current occurrence even if it was computed in another time zone.
  let occurrenceIndex = Math.round((Date.parse(dueAt) - startMs) / averageMs) + 1;
  while (addPeriods(startMs, occurrenceIndex) <= now) occurrenceIndex += 1;
  return addPeriods(startMs, occurrenceIndex).toISOString();
}
