import { toIsoDateTime } from '../common';
import type { Reminder } from './reminder';
import { getNextDueAt } from './reminder-dates';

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

function applyCompletion(reminder: Reminder, nowMs: number): Reminder {
  const nextDueAt = getNextDueAt(reminder, new Date(nowMs));
  if (nextDueAt === undefined) return { ...reminder, state: 'done', snoozedUntil: undefined };
  return {
    ...reminder,
    state: 'scheduled',
    dueAt: nextDueAt,
    seriesStartAt: reminder.seriesStartAt ?? reminder.dueAt,
    snoozedUntil: undefined,
  };
}

/** A new `dueAt` or `repeat` starts a new series. */
function applyEdit(reminder: Reminder, fields: ReminderFields): Reminder {
  const edited = { ...reminder, ...fields };
  if (Date.parse(fields.dueAt) !== Date.parse(reminder.dueAt))
    return { ...edited, state: 'scheduled', seriesStartAt: undefined, snoozedUntil: undefined };
  return fields.repeat === reminder.repeat ? edited : { ...edited, seriesStartAt: undefined };
}
