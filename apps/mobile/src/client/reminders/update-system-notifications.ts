import type { LocalNotification } from '@wellmet/core';
import type { LocalNotifications } from '../services/local-notifications';

interface NotificationUpdate {
  planned: readonly LocalNotification[];
  /**
   * Whether a notification is due and still applies. It is kept while pending too, because the
   * app's timer can run before the system delivers it.
   */
  isAwaitingUser(notification: LocalNotification): boolean;
  /** Also schedules those that the system lists as pending already. */
  shouldRescheduleAll: boolean;
}

/** Cancels before it schedules, so that the system's limit discards nothing. */
export async function updateSystemNotifications(
  localNotifications: LocalNotifications,
  { planned, isAwaitingUser, shouldRescheduleAll }: NotificationUpdate,
): Promise<void> {
  const plannedIds = new Set(planned.map(({ id }) => id));
  const isObsolete = (notification: LocalNotification) =>
    !plannedIds.has(notification.id) && !isAwaitingUser(notification);

  const pending = await localNotifications.getPending();
  for (const { id } of pending.filter(isObsolete)) await localNotifications.cancelPending(id);

  const pendingKeys = new Set(pending.map(getContentKey));
  for (const notification of planned) {
    if (shouldRescheduleAll || !pendingKeys.has(getContentKey(notification)))
      await localNotifications.scheduleNotification(notification);
  }

  const delivered = await localNotifications.getDelivered();
  for (const { id } of delivered.filter(isObsolete)) await localNotifications.dismissDelivered(id);
}

function getContentKey({ id, userId, fireAtMs, title, body, reminderIds }: LocalNotification) {
  return JSON.stringify([id, userId, fireAtMs, title, body, reminderIds]);
}
