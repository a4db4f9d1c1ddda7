import {
  findNotifiedReminders,
  getReminderSection,
  type LocalNotification,
  type Reminder,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { getVisibleConnections } from '../connections/visible-connections';
import { getOpenReminders } from './get-open-reminders';

type NotificationTarget =
  | { type: 'reminders' }
  | { type: 'insights' }
  /** `dueReminder` is absent once the notified occurrence is done, snoozed or rescheduled. */
  | { type: 'connection'; connectionId: string; dueReminder?: Reminder };

/** What a tap on `notification` opens. Nothing for another account, or a deleted or blocked person. */
export function getNotificationTarget(
  account: AccountContext,
  notification: LocalNotification,
): NotificationTarget | undefined {
  if (notification.userId !== account.userId) return undefined;
  const openReminders = getOpenReminders(account);

  switch (notification.kind) {
    case 'reminderGroup':
      return { type: 'reminders' };
    case 'nudge': {
      const hasOverdueReminder = openReminders.some(
        ({ alertMs }) => getReminderSection(alertMs, notification.fireAtMs) === 'overdue',
      );
      return { type: hasOverdueReminder ? 'reminders' : 'insights' };
    }
    case 'reminder': {
      const [reminder] = notification.reminderIds.map((id) => account.records.reminders.get(id));
      const connection = getVisibleConnections(account).find(
        ({ id }) => id === reminder?.connectionId,
      );
      if (!connection) return undefined;
      const [notified] = findNotifiedReminders(notification, openReminders);
      return { type: 'connection', connectionId: connection.id, dueReminder: notified?.reminder };
    }
  }
}
