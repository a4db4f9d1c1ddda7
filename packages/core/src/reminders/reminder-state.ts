import { toIsoDateTime } from '../common';
import type { Reminder } from './reminder';
import { getLocalDueMs, getNextDueAt } from './reminder-dates';

/** What the user sets in the editor. */
export type ReminderFields = Pick<Reminder, 'dueAt' | 'repeat' | 'note'>;

type ReminderEvent =
  | { type: 'fire'; nowMs: number }
  | { type: 'complete'; nowMs: number }
  | { type: 'snooze'; untilMs: number }
  | { type: 'edit'; fields: ReminderFields };

/** When the current occurrence alerts the user: `dueAt`, or the end of its snooze. */
export function getReminderAlertMs({ dueAt, snoozedUntil = dueAt }: Reminder): number {
  return Math.max(Date.parse(dueAt), Date.parse(snoozedUntil));
}

/**
 * Compares times and does not test for `fired`: that write can fail, and sync can merge one
 * phone's `fired` with another phone's later `dueAt`.
 */
export function isReminderDue(reminder: Reminder, nowMs: number): boolean {
  return reminder.state !== 'done' && getReminderAlertMs(reminder) <= nowMs;
}

/**
 * The state machine. Returns `reminder` itself when `event` does not apply.
 *
 *     scheduled, snoozed          fire, once due      fired
 *     scheduled, fired, snoozed   snooze              snoozed
 *     scheduled, fired, snoozed   complete            done, or scheduled if it repeats
 *     any                         edit of `dueAt`     scheduled
 */
export function applyReminderEvent(reminder: Reminder, event: ReminderEvent): Reminder {
  if (event.type === 'edit') return applyEdit(reminder, event.fields);
  if (reminder.state === 'done') return reminder;

  switch (event.type) {
    case 'fire':
      return reminder.state !== 'fired' && isReminderDue(reminder, event.nowMs)
        ? { ...reminder, state: 'fired' }
        : reminder;
    case 'snooze':
      return { ...reminder, state: 'snoozed', snoozedUntil: toIsoDateTime(event.untilMs) };
    case 'complete':
      return applyCompletion(reminder, event.nowMs);
  }
}

export function createReminder(id: string, connectionId: string, fields: ReminderFields): Reminder {
  return startSeries({ ...fields, id, connectionId, state: 'scheduled' });
}

/**
 * Keeps the local time of `dueAt` after a change of time zone. It never moves `dueAt` across
 * `nowMs`, which would drop or repeat a notification.
 */
export function localizeReminder(reminder: Reminder, nowMs: number): Reminder {
  if (reminder.state !== 'scheduled' || reminder.timeZoneOffsetMinutes === undefined)
    return reminder;
  const dueMs = Date.parse(reminder.dueAt);
  const localDueMs = getLocalDueMs(reminder);
  if (localDueMs === dueMs || Math.min(dueMs, localDueMs) <= nowMs) return reminder;
  return scheduleOccurrence(reminder, toIsoDateTime(localDueMs));
}

function applyCompletion(reminder: Reminder, nowMs: number): Reminder {
  const nextDueAt = getNextDueAt(reminder, new Date(nowMs));
  if (nextDueAt === undefined) return { ...reminder, state: 'done', snoozedUntil: undefined };
  return scheduleOccurrence(reminder, nextDueAt);
}

function applyEdit(reminder: Reminder, fields: ReminderFields): Reminder {
  const edited = { ...reminder, ...fields };
  if (Date.parse(fields.dueAt) !== Date.parse(reminder.dueAt))
    return startSeries({ ...edited, state: 'scheduled', snoozedUntil: undefined });
  return fields.repeat === reminder.repeat ? edited : startSeries(edited);
}

function scheduleOccurrence(reminder: Reminder, dueAt: string): Reminder {
  const seriesStartAt = reminder.seriesStartAt ?? reminder.dueAt;
  return { ...reminder, state: 'scheduled', dueAt, seriesStartAt, snoozedUntil: undefined };
}

function startSeries(reminder: Reminder): Reminder {
  const timeZoneOffsetMinutes = new Date(reminder.dueAt).getTimezoneOffset();
  return { ...reminder, seriesStartAt: undefined, timeZoneOffsetMinutes };
}
