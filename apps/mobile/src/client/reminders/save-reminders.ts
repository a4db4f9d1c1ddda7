import {
  applyReminderEvent,
  CodedError,
  createReminder,
  mergeEdit,
  type ReminderFields,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

interface ReminderTarget {
  reminderId: string;
  connectionId: string;
}

/**
 * Creates or edits one reminder per target. The caller fixes the ids beforehand, so a retry after
 * a partial write adds no duplicates. Rejects with `connectionDeleted` if no target's person exists.
 * An edit keeps what sync has changed since the editor loaded `initial`.
 */
export async function saveReminders(
  { records }: AccountContext,
  targets: readonly ReminderTarget[],
  fields: ReminderFields,
  initial?: ReminderFields,
): Promise<void> {
  const existingTargets = targets.filter(({ connectionId }) =>
    records.connections.get(connectionId),
  );
  if (existingTargets.length === 0)
    throw new CodedError('connectionDeleted', `none of ${targets.length} targets has a connection`);

  const reminderIds = existingTargets.map(({ reminderId }) => reminderId);
  await records.reminders.updateMany(reminderIds, (current) =>
    applyReminderEvent(current, {
      type: 'edit',
      fields: mergeEdit({ initial, edited: fields, current }),
    }),
  );
  await records.reminders.saveMany(
    existingTargets
      .filter(({ reminderId }) => !records.reminders.get(reminderId))
      .map(({ reminderId, connectionId }) => createReminder(reminderId, connectionId, fields)),
  );
}
