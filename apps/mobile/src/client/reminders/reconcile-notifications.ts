import {
  applyReminderEvent,
  findNotifiedReminders,
  planNotifications,
  planNudges,
  type LocalNotification,
  type Nudge,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { getVisibleConnections } from '../connections/visible-connections';
import { getOpenReminders } from './get-open-reminders';
import { localizeReminders } from './localize-reminders';
import { getLastNudgeMs, saveNudgeTimes } from './nudge-times';
import { updateSystemNotifications } from './update-system-notifications';

interface ReconcileOptions {
  nowMs: number;
  hasPermission: boolean;
  canNudge: boolean;
  shouldRescheduleAll: boolean;
}

/**
 * Makes the system's notifications match the stored records, and marks due reminders as fired.
 * A reminder that moves to a new time zone is scheduled by the run that its write triggers.
 * Resolves with the scheduled nudges, and rejects if the system refused a change.
 */
export async function reconcileNotifications(
  account: AccountContext,
  { nowMs, hasPermission, canNudge, shouldRescheduleAll }: ReconcileOptions,
): Promise<Nudge[]> {
  const { userId, records, services } = account;
  const connections = getVisibleConnections(account);
  const openReminders = getOpenReminders(account);
  const lastNudgeMs = getLastNudgeMs(account, nowMs);
  const nudges =
    hasPermission && canNudge ? planNudges({ connections, openReminders, lastNudgeMs, nowMs }) : [];
  const planned = hasPermission ? planNotifications({ userId, openReminders, nudges, nowMs }) : [];

  function isAwaitingUser(notification: LocalNotification): boolean {
    if (notification.userId !== userId || notification.fireAtMs > nowMs) return false;
    if (notification.kind === 'nudge') return canNudge && notification.fireAtMs >= lastNudgeMs;
    return findNotifiedReminders(notification, openReminders).length > 0;
  }

  // A full disk must not stop notifications. The next reconciliation repeats a failed write.
  await Promise.allSettled([
    localizeReminders(account, nowMs),
    records.reminders.updateMany(
      openReminders.map(({ reminder }) => reminder.id),
      (reminder) => applyReminderEvent(reminder, { type: 'fire', nowMs }),
    ),
    saveNudgeTimes(
      account,
      lastNudgeMs,
      nudges.map(({ dueAt }) => Date.parse(dueAt)),
    ),
  ]);
  await updateSystemNotifications(services.localNotifications, {
    planned,
    isAwaitingUser,
    shouldRescheduleAll,
  });
  return nudges;
}
