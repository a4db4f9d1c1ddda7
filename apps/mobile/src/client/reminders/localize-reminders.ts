import { localizeReminder } from '@wellmet/core';
import { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import { defineLocalValue } from '../storage/local-values';

const LAST_TIME_ZONE_KEY = defineLocalValue('lastTimeZoneKey', z.string(), '');

/** The offsets in January and July, so that daylight saving time does not change the key. */
function getTimeZoneKey(nowMs: number): string {
  const year = new Date(nowMs).getFullYear();
  return [0, 6].map((monthIndex) => new Date(year, monthIndex).getTimezoneOffset()).join();
}

/**
 * Writes only after this phone's time zone has changed. Otherwise two synced phones in different
 * time zones would overwrite each other's `dueAt` at every sync.
 */
export async function localizeReminders(
  { localValues, records: { reminders } }: AccountContext,
  nowMs: number,
): Promise<void> {
  const timeZoneKey = getTimeZoneKey(nowMs);
  if (timeZoneKey === localValues.get(LAST_TIME_ZONE_KEY)) return;
  await reminders.updateMany(
    reminders.getAll().map(({ id }) => id),
    (reminder) => localizeReminder(reminder, nowMs),
  );
  await localValues.set(LAST_TIME_ZONE_KEY, timeZoneKey);
}
