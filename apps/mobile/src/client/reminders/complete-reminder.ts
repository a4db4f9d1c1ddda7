import { applyReminderEvent, toIsoDateTime, type Reminder } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { recordInteraction } from '../connections/record-interaction';

/** What `undoCompletion` needs. */
export interface Completion {
  previousReminder: Reminder;
  previousInteractionAt: string | undefined;
  completedAt: string;
}

/** Completes the occurrence at `reminder.dueAt`, so a second call skips no occurrence of a series. */
export async function completeReminder(
  account: AccountContext,
  reminder: Reminder,
): Promise<Completion> {
  const { connections, reminders } = account.records;
  const nowMs = account.services.clock.getNowMs();
  const completedAt = toIsoDateTime(nowMs);
  const previousInteractionAt = connections.get(reminder.connectionId)?.lastInteractionAt;

  // In this order, a crash between the writes leaves the reminder open for another try.
  await recordInteraction(account, reminder.connectionId, completedAt);
  await reminders.update(reminder.id, (latest) =>
    latest.dueAt === reminder.dueAt
      ? applyReminderEvent(latest, { type: 'complete', nowMs })
      : latest,
  );
  return { previousReminder: reminder, previousInteractionAt, completedAt };
}

export async function undoCompletion(
  { records }: AccountContext,
  { previousReminder, previousInteractionAt, completedAt }: Completion,
): Promise<void> {
  await records.reminders.update(previousReminder.id, () => previousReminder);
  await records.connections.update(previousReminder.connectionId, (connection) =>
    previousInteractionAt && connection.lastInteractionAt === completedAt
      ? { ...connection, lastInteractionAt: previousInteractionAt }
      : connection,
  );
}
