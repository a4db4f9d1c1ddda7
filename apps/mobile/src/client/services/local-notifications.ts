import type { LocalNotification } from '@wellmet/core';
import type { Permission } from './permission';
import type { Unsubscribe } from './subscription';

/** `open` is a tap on the notification itself. Every action brings the app to the foreground. */
export type NotificationAction = 'open' | 'done' | 'snooze';

export interface NotificationResponse {
  notification: LocalNotification;
  action: NotificationAction;
}

/** The system delivers these while the app is closed, and runs none of the app's code to do so. */
export interface LocalNotifications extends Permission {
  /** May include one whose time has passed: Android can deliver late. */
  getPending(): Promise<LocalNotification[]>;
  /** Those that are still in the notification centre. */
  getDelivered(): Promise<LocalNotification[]>;
  /** Replaces a pending notification with the same id. Ignores one whose time has passed. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Delivers at once, whatever its `fireAtMs`. */
  showNotification(notification: LocalNotification): Promise<void>;
  cancelPending(id: string): Promise<void>;
  dismissDelivered(id: string): Promise<void>;
  /** Removes every pending and delivered notification, and a response that no listener has had. */
  clearAll(): Promise<void>;
  /** A response that had no listener, as at a cold start, goes to the next listener, once. */
  onResponse(listener: (response: NotificationResponse) => void): Unsubscribe;
}
