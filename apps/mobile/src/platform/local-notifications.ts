import { localNotificationSchema, parseJson, type LocalNotification } from '@wellmet/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  LocalNotifications,
  NotificationResponse,
} from '../client/services/local-notifications';
import { toPermissionStatus } from './expo-permission';

const REMINDER_CATEGORY_ID = 'reminder';
const REMINDER_CHANNEL_ID = 'reminders';
const NUDGE_CHANNEL_ID = 'nudges';

export function createLocalNotifications(): LocalNotifications {
  let isRegistered = false;

  async function ensureRegistered() {
    if (isRegistered) return;
    await registerCategoryAndChannels();
    isRegistered = true;
  }

  async function addRequest(
    notification: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
  ) {
    await ensureRegistered();
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: toContent(notification),
      trigger,
    });
  }

  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows the dialog only once a channel exists.
      await ensureRegistered();
      return toStatus(await Notifications.requestPermissionsAsync());
    },
    async getPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseRequest(request) ?? []);
    },
    async getDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.flatMap(({ request }) => parseRequest(request) ?? []);
    },
    async scheduleNotification(notification) {
      try {
        await addRequest(notification, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: notification.fireAtMs,
          channelId: getChannelId(notification),
        });
      } catch (error) {
        // iOS rejects a date that has passed; Android ignores it.
        if (notification.fireAtMs > Date.now()) throw error;
      }
    },
    showNotification: (notification) =>
      addRequest(notification, { channelId: getChannelId(notification) }),
    cancelPending: Notifications.cancelScheduledNotificationAsync,
    dismissDelivered: Notifications.dismissNotificationAsync,
    async clearAll() {
      Notifications.clearLastNotificationResponse();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onResponse(listener) {
      function reportLastResponse() {
        const response = takeLastResponse();
        if (response) listener(response);
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(reportLastResponse);
      reportLastResponse();
      return () => subscription.remove();
    },
  };
}

async function registerCategoryAndChannels() {
  // A button that did not open the app would be lost while the app is closed.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(REMINDER_CATEGORY_ID, [
    { identifier: 'done', buttonTitle: 'Done', options },
    { identifier: 'snooze', buttonTitle: 'Snooze', options },
  ]);
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(NUDGE_CHANNEL_ID, {
    name: 'Nudges',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function getChannelId({ kind }: LocalNotification): string {
  return kind === 'nudge' ? NUDGE_CHANNEL_ID : REMINDER_CHANNEL_ID;
}

/** On Android, `granted` stays true when notifications are switched off in system Settings. */
function toStatus(response: Notifications.NotificationPermissionsStatus) {
  return response.granted && response.status === 'denied'
    ? 'blocked'
    : toPermissionStatus(response);
}

function toContent(notification: LocalNotification): Notifications.NotificationContentInput {
  return {
    title: notification.title,
    body: notification.body,
    sound: true,
    ...(notification.kind === 'reminder' && { categoryIdentifier: REMINDER_CATEGORY_ID }),
    // iOS turns the date into a relative interval, so the trigger cannot be read back.
    data: { json: JSON.stringify(notification) },
  };
}

function parseRequest({
  content,
}: Notifications.NotificationRequest): LocalNotification | undefined {
  return localNotificationSchema.safeParse(parseJson(String(content.data?.json))).data;
}

/**
 * Both platforms store a response before they emit its event. Reading and clearing the stored one
 * reports a response once, even if it arrives while the listener is being added.
 */
function takeLastResponse(): NotificationResponse | undefined {
  const response = Notifications.getLastNotificationResponse();
  if (!response) return undefined;
  Notifications.clearLastNotificationResponse();
  const notification = parseRequest(response.notification.request);
  const { actionIdentifier } = response;
  const isButton = actionIdentifier === 'done' || actionIdentifier === 'snooze';
  return notification && { notification, action: isButton ? actionIdentifier : 'open' };
}
