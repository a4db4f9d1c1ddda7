import { excludeBlockedConnections, listOpenReminders, type OpenReminder } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/** A blocked person's reminders stay stored, and return when the person is unblocked. */
export function getOpenReminders({ records }: AccountContext): OpenReminder[] {
  const reminders = records.reminders.getAll();
  const connections = reminders.flatMap(
    ({ connectionId }) => records.connections.get(connectionId) ?? [],
  );
  return listOpenReminders(
    reminders,
    excludeBlockedConnections(connections, records.blocks.getAll()),
  );
}
