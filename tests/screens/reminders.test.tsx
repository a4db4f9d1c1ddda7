import { DAY_MS, HOUR_MS, toIsoDateTime } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { buildReminder } from '@wellmet/dev/sample-data/sample-reminders';
import { RemindersScreen } from '@wellmet/mobile/src/app/components/views/reminders/RemindersScreen';
import { createAppWorld } from '../support/app-world';

const START_MS = Date.parse('2027-01-11T10:00');
const DUE_MS = START_MS + HOUR_MS;
const INES = buildConnection('Ines');
const REMINDER = buildReminder(INES.id, DUE_MS, { note: 'Send the slides' });
const OVERDUE = buildReminder(INES.id, START_MS - DAY_MS);

async function launchApp(reminders = [], options = {}) {
  const world = createAppWorld({ startMs: START_MS });
  const ada = await world.launchApp('Ada Okafor', {
    isPro: true,
    records: { connections: [INES], reminders },
    ...options,
  });
  const notifications = ada.fakes.localNotifications;
  const pressNotification = (action?) =>
    world.runAction(() => notifications.pressNotification(notifications.deliveryLog[0].id, action));
  return { world, ada, notifications, pressNotification };
}

async function openReminders(reminders = [], options = {}) {
  const context = await launchApp(reminders, options);
  await context.ada.press('Connections');
  await context.ada.press(/^Reminders/);
  return context;
}

async function openEditor(options = {}) {
  const context = await openReminders([], options);
  await context.ada.press('Set reminder');
  await context.ada.press('Ines');
  return context;
}

async function pickCustomTime(ada, localTime: string) {
  await ada.press('Custom');
  await ada.press(/^Reminder date/);
  await ada.pickDateTime(new Date(localTime));
}

describe('the editor', () => {
  it('fires today a reminder that is set at 10:00 for 18:00', async () => {
    const { world, ada, notifications } = await openEditor();
    await pickCustomTime(ada, '2027-01-11T18:00');
    await ada.fill('Reminder note', 'Book a table');
    await ada.press('Save reminder');
    await world.advance(8 * HOUR_MS);
    expect(notifications.deliveryLog).toMatchObject([{ body: 'Book a table' }]);
  });

  it('sets one reminder for each of several connectionIds', async () => {
    const { world, ada } = await openReminders([], {
      records: { connections: [INES, buildConnection('Jonas')] },
    });
    const { navigation } = ada.screen.UNSAFE_getByType(RemindersScreen).props;
    await world.runAction(() =>
      navigation.navigate('ReminderEditor', { connectionIds: ['ines', 'jonas'] }),
    );
    await ada.press('Save reminder');
    expect(await ada.readRecords('reminders')).toMatchObject([
      { connectionId: 'ines' },
      { connectionId: 'jonas' },
    ]);
  });

  it('refuses a time that has passed', async () => {
    const { ada } = await openEditor();
    await pickCustomTime(ada, '2027-01-11T09:00');
    await ada.press('Save reminder');
    expect(ada.screen.getByText('That time has passed. Pick a later one.')).toBeOnTheScreen();
    expect(await ada.readRecords('reminders')).toEqual([]);
  });

  it('refuses a note of 501 characters', async () => {
    const { ada } = await openEditor();
    await ada.fill('Reminder note', 'a'.repeat(501));
    await ada.press('Save reminder');
    expect(ada.screen.getByText('Use 500 characters or fewer. This has 501.')).toBeOnTheScreen();
  });

  it('keeps the note on screen when the save fails', async () => {
    const { ada } = await openEditor();
    await ada.fill('Reminder note', 'Book a table');
    ada.fakes.disk.remainingWriteCount = 0;
    await ada.press('Save reminder');
    expect(ada.screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(ada.screen.getByDisplayValue('Book a table')).toBeOnTheScreen();
  });

  it('edits an overdue reminder without a new time', async () => {
    const { ada } = await openReminders([OVERDUE]);
    await ada.press('Reminder options');
    await ada.press('Edit reminder');
    await ada.press('Monthly');
    await ada.press('Save reminder');
    expect(await ada.readRecords('reminders')).toEqual([
      { ...OVERDUE, repeat: 'monthly', state: 'fired', timeZoneOffsetMinutes: expect.any(Number) },
    ]);
  });

  it('saves and warns when the user denies permission', async () => {
    const { ada, notifications } = await openEditor();
    Object.assign(notifications.permission, { status: 'undetermined', answer: 'blocked' });
    await ada.press('Save reminder');
    expect(ada.screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(ada.screen.getByText(/^Tomorrow, /)).toBeOnTheScreen();
  });
});

describe('the Reminders screen', () => {
  it('lists overdue, today and upcoming in that order', async () => {
    const { ada } = await openReminders([
      buildReminder(INES.id, START_MS + DAY_MS),
      REMINDER,
      OVERDUE,
    ]);
    const texts = ada.screen.getAllByText(/^(Overdue|Upcoming|Yesterday|Today|Tomorrow)/);
    expect(texts.map(({ props }) => props.children.split(',')[0])).toEqual([
      'Overdue',
      'Yesterday',
      'Today',
      'Today',
      'Upcoming',
      'Tomorrow',
    ]);
  });

  it('schedules the reminders when the user turns notifications on', async () => {
    const configure = (fakes) =>
      Object.assign(fakes.localNotifications.permission, { status: 'denied' });
    const { ada, notifications } = await openReminders([REMINDER], { configure });
    await ada.press('Turn on notifications');
    expect((await notifications.getPending())[0].reminderIds).toEqual([REMINDER.id]);
  });

  it('offers a retry when the system refuses to schedule', async () => {
    const configure = (fakes) =>
      jest
        .spyOn(fakes.localNotifications, 'scheduleNotification')
        .mockRejectedValue(new Error('refused'));
    const { ada, notifications } = await openReminders([REMINDER], { configure });
    notifications.scheduleNotification.mockRestore();
    await ada.press('Try again');
    expect((await notifications.getPending())[0].reminderIds).toEqual([REMINDER.id]);
  });

  it('restores the reminder and the last interaction on Undo', async () => {
    const { ada } = await openReminders([OVERDUE]);
    await ada.press('Done');
    await ada.press('Undo');
    expect(await ada.readRecords('reminders')).toMatchObject([{ state: 'fired' }]);
    expect(await ada.readRecords('connections')).toEqual([INES]);
  });
});

describe('after Pro has lapsed', () => {
  it('completes a reminder', async () => {
    const { ada } = await launchApp([OVERDUE], { isPro: false });
    await ada.press('Connections');
    await ada.press('Reminders, 1 due');
    await ada.press('Done');
    expect(await ada.readRecords('reminders')).toMatchObject([{ state: 'done' }]);
  });

  it('deletes a reminder', async () => {
    const { ada } = await openReminders([REMINDER], { isPro: false });
    await ada.press('Reminder options');
    await ada.press('Delete reminder');
    await ada.press('Delete');
    expect(await ada.readRecords('reminders')).toEqual([]);
  });

  it('shows the Paywall for Edit', async () => {
    const { ada } = await openReminders([REMINDER], { isPro: false });
    await ada.press('Reminder options');
    await ada.press('Edit reminder');
    expect(ada.screen.getByRole('heading', { name: 'Wellmet Pro' })).toBeOnTheScreen();
  });
});

describe('a notification', () => {
  it('opens the connection with Done and Snooze from a cold start', async () => {
    const { world, ada, pressNotification } = await launchApp([REMINDER]);
    await ada.close();
    await world.advance(HOUR_MS);
    await pressNotification();
    await ada.open();
    expect(ada.screen.getByTestId('overlay-panel')).toHaveTextContent(
      /Follow up with Ines.*Done.*Snooze/,
    );
    await ada.press('View card first');
    expect(ada.screen.getByRole('button', { name: 'Set reminder' })).toBeOnTheScreen();
  });

  it('schedules the next occurrence from its Done button', async () => {
    const { world, ada, pressNotification } = await launchApp([{ ...REMINDER, repeat: 'weekly' }]);
    await world.advance(HOUR_MS);
    await pressNotification('done');
    expect(await ada.readRecords('reminders')).toMatchObject([
      { state: 'scheduled', dueAt: toIsoDateTime(DUE_MS + 7 * DAY_MS) },
    ]);
  });

  it('snoozes from its Snooze button', async () => {
    const { world, ada, pressNotification } = await launchApp([REMINDER]);
    await world.advance(HOUR_MS);
    await pressNotification('snooze');
    await ada.press('In 1 hour');
    expect(await ada.readRecords('reminders')).toMatchObject([
      { state: 'snoozed', snoozedUntil: toIsoDateTime(DUE_MS + HOUR_MS) },
    ]);
  });

  it('opens Reminders when it covers several', async () => {
    const { world, ada, pressNotification } = await launchApp([
      REMINDER,
      { ...REMINDER, id: 'second' },
    ]);
    await world.advance(HOUR_MS);
    await pressNotification();
    expect(ada.screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('opens nothing when it belongs to another account', async () => {
    const { ada, notifications, pressNotification } = await launchApp([REMINDER]);
    const [ownNotification] = await notifications.getPending();
    await notifications.showNotification({ ...ownNotification, userId: 'cleo' });
    await pressNotification('done');
    expect(ada.screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(await ada.readRecords('reminders')).toEqual([REMINDER]);
  });
});
