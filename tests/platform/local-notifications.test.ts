import { createLocalNotifications } from '@wellmet/mobile/src/platform/local-notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const NOTIFICATION = {
  id: 'reminder-1',
  userId: 'ada',
  kind: 'reminder',
  fireAtMs: Date.parse('2100-01-01T09:00:00Z'),
  title: 'Follow up with Ines',
  body: 'Send the slides',
  reminderIds: ['1'],
};
const REQUEST = { content: { data: { json: JSON.stringify(NOTIFICATION) } } };

function storeResponse(actionIdentifier: string) {
  library.getLastNotificationResponse.mockReturnValue({
    actionIdentifier,
    notification: { request: REQUEST },
  });
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
}

it('schedules a reminder with a date trigger and the category that has the buttons', async () => {
  await createLocalNotifications().scheduleNotification(NOTIFICATION);
  expect(library.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'reminder-1',
    content: { ...REQUEST.content, title: 'Follow up with Ines', categoryIdentifier: 'reminder' },
    trigger: { type: 'date', date: NOTIFICATION.fireAtMs, channelId: 'reminders' },
  });
});

it('reads back its own requests and skips any other', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    REQUEST,
    { content: { data: null } },
  ]);
  expect(await createLocalNotifications().getPending()).toEqual([NOTIFICATION]);
});

it('ignores the rejection of a date that has passed', async () => {
  library.scheduleNotificationAsync.mockRejectedValueOnce(
    new Error('time interval must be greater than 0'),
  );
  await expect(
    createLocalNotifications().scheduleNotification({ ...NOTIFICATION, fireAtMs: 0 }),
  ).resolves.toBeUndefined();
});

it('rejects when a future date cannot be scheduled', async () => {
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('failed to schedule'));
  await expect(createLocalNotifications().scheduleNotification(NOTIFICATION)).rejects.toThrow(
    'failed to schedule',
  );
});

it('creates the Android channels before it requests permission', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await createLocalNotifications().requestPermission();
  platform.restore();
  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[1]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
])('maps the permission %o to %s', async (response, expected) => {
  library.getPermissionsAsync.mockResolvedValue(response);
  expect(await createLocalNotifications().getPermission()).toBe(expected);
});

it('shows a notification that arrives in the foreground', async () => {
  createLocalNotifications();
  const [{ handleNotification }] = library.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('reports the tap that launched the app', () => {
  const listener = jest.fn();
  storeResponse('expo.modules.notifications.actions.DEFAULT');
  createLocalNotifications().onResponse(listener);
  expect(listener.mock.calls).toEqual([[{ notification: NOTIFICATION, action: 'open' }]]);
});

it('reports a response once when it is both stored and emitted', () => {
  const listener = jest.fn();
  storeResponse('done');
  createLocalNotifications().onResponse(listener);
  library.addNotificationResponseReceivedListener.mock.calls[0][0]();
  expect(listener.mock.calls).toEqual([[{ notification: NOTIFICATION, action: 'done' }]]);
});
