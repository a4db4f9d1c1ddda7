import {
  excludeBlockedConnections,
  listOpenReminders,
  type Connection,
  type OpenReminder,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

export function getUnblockedConnections({ records }: AccountContext): Connection[] {
  return excludeBlockedConnections(records.connections.getAll(), records.blocks.getAll());
}

/** A blocked person's reminders stay stored, and return when the person is unblocked. */
export function getOpenReminders(account: AccountContext): OpenReminder[] {
  return listOpenReminders(account.records.reminders.getAll(), getUnblockedConnections(account));
}
