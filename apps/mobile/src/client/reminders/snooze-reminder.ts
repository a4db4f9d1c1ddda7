import { applyReminderEvent } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

export function snoozeReminder(
  account: AccountContext,
  reminderId: string,
  untilMs: number,
): Promise<void> {
  return account.records.reminders.update(reminderId, (reminder) =>
    applyReminderEvent(reminder, { type: 'snooze', untilMs }),
  );
}
