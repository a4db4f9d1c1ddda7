import { createSerialQueue, type SerialQueue } from '../async/serial-queue';
import type { LocalNotifications } from '../services/local-notifications';

const queuesByPhone = new WeakMap<LocalNotifications, SerialQueue>();

/** Orders every change to one phone's notifications, which outlive the account that made them. */
export function getNotificationQueue(localNotifications: LocalNotifications): SerialQueue {
  const queue = queuesByPhone.get(localNotifications) ?? createSerialQueue();
  queuesByPhone.set(localNotifications, queue);
  return queue;
}
