import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toIsoDateTime } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { buildReminder } from '@wellmet/dev/sample-data/sample-reminders';
import { blockUser, unblockUser } from '@wellmet/mobile/src/client/blocking/block-user';
import { clearNotifications } from '@wellmet/mobile/src/client/reminders/clear-notifications';
import { completeReminder } from '@wellmet/mobile/src/client/reminders/complete-reminder';
import { getNotificationTarget } from '@wellmet/mobile/src/client/reminders/get-notification-target';
import { saveReminders } from '@wellmet/mobile/src/client/reminders/save-reminders';
import { snoozeReminder } from '@wellmet/mobile/src/client/reminders/snooze-reminder';
import { createSession } from '@wellmet/mobile/src/client/session/session';
import { describe, expect, it, vi } from 'vitest';
import { INES, START_MS, startReminderPhone } from '../support/reminder-phone';

const DUE_MS = START_MS + HOUR_MS;
const REMINDER = buildReminder(INES.id, DUE_MS, { note: 'Send the slides' });
const WEEKLY = { ...REMINDER, repeat: 'weekly' };

const startWithReminder = (reminder = REMINDER) => startReminderPhone({ reminders: [reminder] });
const getReminder = (phone) => phone.account.records.reminders.get(REMINDER.id);
const buildHourlyReminders = (count: number) =>
  Array.from({ length: count }, (_, index) => buildReminder(INES.id, DUE_MS + index * HOUR_MS));

describe('delivery', () => {
  it('notifies while the app is closed', async () => {
    const { clock, phone, notifications } = await startWithReminder();
    phone.account.close();
    await clock.advance(HOUR_MS);
    expect(notifications.deliveryLog).toMatchObject([
      { title: 'Follow up with Ines', body: 'Send the slides', fireAtMs: DUE_MS },
    ]);
  });

  it('marks as fired, at launch, a reminder that came due while the app was closed', async () => {
    const { clock, phone } = await startWithReminder();
    phone.account.close();
    await clock.advance(DAY_MS);
    await phone.restart();
    expect(getReminder(phone).state).toBe('fired');
  });

  it('fires a reminder that is due later than the longest timer', async () => {
    const { clock, phone } = await startWithReminder({
      ...REMINDER,
      dueAt: toIsoDateTime(START_MS + 60 * DAY_MS),
    });
    await clock.advance(60 * DAY_MS);
    expect(getReminder(phone).state).toBe('fired');
  });

  it('does not cancel a notification that the system delivers late', async () => {
    const { clock, notifications } = await startWithReminder();
    notifications.deliveryDelayMs = 10 * MINUTE_MS;
    await clock.advance(2 * HOUR_MS);
    expect(notifications.deliveryLog).toHaveLength(1);
  });

  it('cancels a late notification once its reminder is done', async () => {
    const { clock, phone, notifications } = await startWithReminder();
    notifications.deliveryDelayMs = 10 * MINUTE_MS;
    await clock.advance(HOUR_MS);
    await completeReminder(phone.account, getReminder(phone));
    await clock.advance(HOUR_MS);
    expect(notifications.deliveryLog).toEqual([]);
  });

  it('notifies again when a snooze ends', async () => {
    const { clock, phone, notifications } = await startWithReminder();
    await clock.advance(HOUR_MS);
    await snoozeReminder(phone.account, REMINDER.id, DUE_MS + HOUR_MS);
    await clock.advance(DAY_MS);
    expect(notifications.deliveryLog.map(({ fireAtMs }) => fireAtMs)).toEqual([
      DUE_MS,
      DUE_MS + HOUR_MS,
    ]);
  });

  it('gives reminders due in the same minute one notification', async () => {
    const connections = ['Ines', 'Jonas', 'Maya', 'Noor', 'Wen'].map((name) =>
      buildConnection(name),
    );
    const reminders = connections.map(({ id }, index) =>
      buildReminder(id, DUE_MS + index * 10 * SECOND_MS),
    );
    const { clock, notifications } = await startReminderPhone({ connections, reminders });
    await clock.advance(DAY_MS);
    expect(notifications.deliveryLog).toMatchObject([
      { title: '5 reminders', body: 'Follow up with Ines, Jonas, Maya and 2 others.' },
    ]);
  });

  it('notifies without Pro', async () => {
    const { clock, notifications } = await startReminderPhone(
      { reminders: [REMINDER] },
      { isPro: false },
    );
    await clock.advance(HOUR_MS);
    expect(notifications.deliveryLog).toHaveLength(1);
  });
});

describe('the limit of 64 pending notifications', () => {
  it('asks for a launch in the last notification that fits', async () => {
    const { notifications } = await startReminderPhone({ reminders: buildHourlyReminders(65) });
    const pending = await notifications.getPending();
    expect(pending.filter(({ body }) => body.includes('Open Wellmet'))).toMatchObject([
      { fireAtMs: DUE_MS + 63 * HOUR_MS },
    ]);
  });

  it('reserves slots for the nudges', async () => {
    const { notifications } = await startReminderPhone(
      { reminders: buildHourlyReminders(100) },
      { areNudgesEnabled: true },
    );
    expect((await notifications.getPending()).filter(({ kind }) => kind === 'nudge')).toHaveLength(
      8,
    );
  });

  it('schedules later reminders as earlier ones fire, even with a full disk', async () => {
    const { clock, phone, notifications } = await startReminderPhone({
      reminders: buildHourlyReminders(100),
    });
    phone.fakes.disk.remainingWriteCount = 0;
    await clock.advance(5 * DAY_MS);
    expect(notifications.deliveryLog).toHaveLength(100);
  });
});

describe('reconciliation', () => {
  it('schedules a reminder once permission is granted in Settings', async () => {
    const { clock, phone, notifications, returnToForeground } = await startReminderPhone();
    notifications.permission.status = 'blocked';
    await phone.account.records.reminders.save(REMINDER);
    await clock.advance(0);
    expect(await notifications.getPending()).toEqual([]);
    notifications.permission.status = 'granted';
    await returnToForeground();
    expect(await notifications.getPending()).toHaveLength(1);
  });

  it('cancels the notification of a deleted reminder', async () => {
    const { clock, phone, notifications } = await startWithReminder();
    await phone.account.records.reminders.delete(REMINDER.id);
    await clock.advance(DAY_MS);
    expect(notifications.deliveryLog).toEqual([]);
  });

  it('dismisses the delivered notification of a completed reminder', async () => {
    const { clock, phone, notifications } = await startWithReminder();
    await clock.advance(HOUR_MS);
    expect(await notifications.getDelivered()).toHaveLength(1);
    await completeReminder(phone.account, getReminder(phone));
    await clock.advance(0);
    expect(await notifications.getDelivered()).toEqual([]);
  });

  it('updates a pending notification when the name changes', async () => {
    const { clock, phone, notifications } = await startWithReminder();
    await phone.account.records.connections.save(buildConnection('Ines Silva', { id: INES.id }));
    await clock.advance(SECOND_MS);
    expect(await notifications.getPending()).toMatchObject([
      { title: 'Follow up with Ines Silva' },
    ]);
  });

  it('schedules a synced reminder whose connection arrives later', async () => {
    const { clock, phone, notifications } = await startReminderPhone({
      connections: [],
      reminders: [REMINDER],
    });
    await phone.account.records.connections.save(INES);
    await clock.advance(SECOND_MS);
    expect(await notifications.getPending()).toHaveLength(1);
  });

  it('schedules a reminder that sync left fired with a future dueAt', async () => {
    const { notifications } = await startWithReminder({ ...REMINDER, state: 'fired' });
    expect(await notifications.getPending()).toHaveLength(1);
  });

  it('suspends the reminders of a person for as long as that person is blocked', async () => {
    const ben = buildConnection('Ben', { peerUserId: 'ben' });
    const { clock, phone, notifications } = await startReminderPhone({
      connections: [ben],
      reminders: [buildReminder(ben.id, DUE_MS)],
    });
    await blockUser(phone.account, { peerUserId: 'ben', displayName: 'Ben' });
    await clock.advance(0);
    expect(await notifications.getPending()).toEqual([]);
    await unblockUser(phone.account, 'ben');
    await clock.advance(0);
    expect(await notifications.getPending()).toHaveLength(1);
  });

  it('does not schedule an unchanged notification again on foreground', async () => {
    const { notifications, returnToForeground } = await startWithReminder();
    const scheduleNotification = vi.spyOn(notifications, 'scheduleNotification');
    await returnToForeground();
    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('schedules an unchanged notification again at launch', async () => {
    const { phone, notifications } = await startWithReminder();
    const scheduleNotification = vi.spyOn(notifications, 'scheduleNotification');
    await phone.restart();
    expect(scheduleNotification).toHaveBeenCalledTimes(1);
  });
});

describe('clearNotifications', () => {
  it('removes pending and delivered notifications', async () => {
    const { clock, phone, notifications } = await startReminderPhone({
      reminders: buildHourlyReminders(2),
    });
    await clock.advance(HOUR_MS);
    phone.account.close();
    await clearNotifications(phone.fakes);
    expect(notifications.store.getState()).toEqual({ pending: [], delivered: [] });
  });

  it('runs at sign-out', async () => {
    const { phone, notifications } = await startWithReminder();
    phone.account.close();
    const session = createSession(phone.fakes);
    await session.reload();
    await session.signOut();
    expect(await notifications.getPending()).toEqual([]);
  });

  it('leaves nothing from a reconciliation in flight', async () => {
    const { clock, phone, notifications } = await startReminderPhone();
    const { scheduleNotification } = notifications;
    notifications.scheduleNotification = async (notification) => {
      await new Promise((resolve) => clock.scheduleTimeout(resolve, SECOND_MS));
      await scheduleNotification(notification);
    };
    await phone.account.records.reminders.saveMany(buildHourlyReminders(5));
    await clock.advance(2 * SECOND_MS);
    expect(await notifications.getPending()).toHaveLength(2);

    phone.account.close();
    await Promise.all([clearNotifications(phone.fakes), clock.advance(MINUTE_MS)]);
    expect(await notifications.getPending()).toEqual([]);
  });
});

describe('workflows', () => {
  const FIELDS = { dueAt: REMINDER.dueAt, repeat: 'none', note: '' };

  it('sets lastInteractionAt on completion', async () => {
    const { clock, phone } = await startWithReminder();
    await clock.advance(HOUR_MS);
    await completeReminder(phone.account, getReminder(phone));
    expect(phone.account.records.connections.get(INES.id).lastInteractionAt).toBe(REMINDER.dueAt);
  });

  it('advances a series once when the same occurrence is completed twice', async () => {
    const { phone } = await startWithReminder(WEEKLY);
    await Promise.all([
      completeReminder(phone.account, WEEKLY),
      completeReminder(phone.account, WEEKLY),
    ]);
    expect(Date.parse(getReminder(phone).dueAt)).toBe(DUE_MS + 7 * DAY_MS);
  });

  it('offers no Done for a notification of an earlier occurrence', async () => {
    const { clock, phone, notifications } = await startWithReminder(WEEKLY);
    await clock.advance(HOUR_MS);
    await completeReminder(phone.account, getReminder(phone));
    expect(getNotificationTarget(phone.account, notifications.deliveryLog[0])).toEqual({
      type: 'connection',
      connectionId: 'ines',
    });
  });

  it('adds no duplicate when a partly written save is retried', async () => {
    const { phone } = await startReminderPhone({ connections: [INES, buildConnection('Jonas')] });
    const targets = ['ines', 'jonas'].map((id) => ({ reminderId: id, connectionId: id }));
    phone.fakes.disk.remainingWriteCount = 1;
    await expect(saveReminders(phone.account, targets, FIELDS)).rejects.toMatchObject({
      code: 'storageFailed',
    });
    phone.fakes.disk.remainingWriteCount = Infinity;
    await saveReminders(phone.account, targets, FIELDS);
    await phone.restart();
    expect(phone.account.records.reminders.getAll()).toHaveLength(2);
  });

  it('refuses a reminder for a deleted person', async () => {
    const { phone } = await startReminderPhone();
    const targets = [{ reminderId: 'new', connectionId: 'deleted' }];
    await expect(saveReminders(phone.account, targets, FIELDS)).rejects.toMatchObject({
      code: 'connectionDeleted',
    });
  });
});
