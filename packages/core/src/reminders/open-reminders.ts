import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Connection } from '../connections/connection';
import type { Reminder } from './reminder';
import { getReminderAlertMs } from './reminder-state';

/** A reminder that is not done, with its person. */
export interface OpenReminder {
  reminder: Reminder;
  connection: Connection;
  alertMs: number;
}

export type ReminderSection = 'overdue' | 'today' | 'upcoming';

/** Earliest first. Omits a reminder whose person is not in `connections`. */
export function listOpenReminders(
  reminders: readonly Reminder[],
  connections: readonly Connection[],
): OpenReminder[] {
  const connectionIds = new Set(reminders.map(({ connectionId }) => connectionId));
  const connectionsById = new Map(
    connections
      .filter(({ id }) => connectionIds.has(id))
      .map((connection) => [connection.id, connection]),
  );
  return reminders
    .flatMap((reminder) => {
      const connection = connectionsById.get(reminder.connectionId);
      if (!connection || reminder.state === 'done') return [];
      return [{ reminder, connection, alertMs: getReminderAlertMs(reminder) }];
    })
    .sort((first, second) => first.alertMs - second.alertMs);
}

/** By local day, so a reminder that fired this morning is still under `today`. */
export function getReminderSection(alertMs: number, nowMs: number): ReminderSection {
  const dayOffset = differenceInCalendarDays(alertMs, nowMs);
  if (dayOffset < 0) return 'overdue';
  return dayOffset === 0 ? 'today' : 'upcoming';
}
