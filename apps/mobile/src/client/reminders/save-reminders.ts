import { applyReminderEvent, CodedError, createReminder, type ReminderFields } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

interface ReminderTarget {
  reminderId: string;
  connectionId: string;
}

/**
 * Creates or edits one reminder per target. The caller fixes the ids beforehand, so a retry after
 * a partial write adds no duplicates. Rejects with `connectionDeleted` if no target's person exists.
 */
export async function saveReminders(
  { records }: AccountContext,
  targets: readonly ReminderTarget[],
  fields: ReminderFields,
): Promise<void> {
  const existingTargets = targets.filter(({ connectionId }) =>
    records.connections.get(connectionId),
  );
  if (existingTargets.length === 0)
    throw new CodedError('connectionDeleted', `none of ${targets.length} targets has a connection`);

  await records.reminders.saveMany(
    existingTargets.map(({ reminderId, connectionId }) => {
      const savedReminder = records.reminders.get(reminderId);
      return savedReminder
        ? applyReminderEvent(savedReminder, { type: 'edit', fields })
        : createReminder(reminderId, connectionId, fields);
    }),
  );
}
