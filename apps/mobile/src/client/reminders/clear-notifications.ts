import type { Services } from '../services/services';
import { getNotificationQueue } from './notification-queue';

/**
 * Removes every pending and delivered notification. Call it after `account.close()`: it waits for
 * a reconciliation in flight, and a closed account starts no other.
 */
export function clearNotifications({ localNotifications }: Services): Promise<void> {
  return getNotificationQueue(localNotifications)(() => localNotifications.clearAll());
}
