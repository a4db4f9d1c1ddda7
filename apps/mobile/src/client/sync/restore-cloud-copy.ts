import type { Account } from '../account/account';
import { getOpenReminders } from '../reminders/get-open-reminders';

/** Turns on sync on a new phone, which must also permit notifications for restored reminders. */
export async function restoreCloudCopy(account: Account): Promise<void> {
  await account.syncEngine.enableSync();
  await account.syncEngine.syncNow();
  if (getOpenReminders(account).length > 0) await account.reminderScheduler.requestPermission();
}
