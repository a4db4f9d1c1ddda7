import { HOUR_MS } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { createAppWorld } from '../support/app-world';

const START_MS = Date.parse('2027-01-11T10:00');
const INES = buildConnection('Ines', { metAt: new Date('2026-11-03T15:00').toISOString() });
const JONAS = buildConnection('Jonas', { metAt: new Date('2027-01-05T15:00').toISOString() });

async function launchApp(isPro = true, connections = [INES, JONAS]) {
  const world = createAppWorld({ startMs: START_MS });
  const ada = await world.launchApp('Ada Okafor', { isPro, records: { connections } });
  return { world, ada, notifications: ada.fakes.localNotifications };
}

async function openInsights(isPro = true, connections?) {
  const { ada } = await launchApp(isPro, connections);
  await ada.press('Connections');
  await ada.press('Insights');
  return ada;
}

async function pressNudgeSwitch(isPro: boolean) {
  const { ada } = await launchApp(isPro);
  await ada.press('Profile');
  await ada.press('Settings');
  await ada.press('Nudges');
  return ada;
}

it('shows a free user the Paywall instead of Insights', async () => {
  const ada = await openInsights(false);
  expect(ada.screen.getByRole('heading', { name: 'Wellmet Pro' })).toBeOnTheScreen();
});

it('opens Insights after a purchase on its Paywall', async () => {
  const ada = await openInsights(false);
  await ada.press('Start 7-day free trial');
  expect(ada.screen.getByRole('heading', { name: 'Follow up' })).toBeOnTheScreen();
});

it('asks for the permission that nudges need', async () => {
  const { ada, notifications } = await launchApp();
  notifications.permission.status = 'undetermined';
  await ada.restart();
  await ada.press('Connections');
  await ada.press('Insights');
  await ada.press('Turn on notifications');
  expect((await notifications.getPending())[0].kind).toBe('nudge');
});

it('shows the people of a tapped day', async () => {
  const ada = await openInsights(true, [{ ...INES, isFollowUpMuted: true }, JONAS]);
  await ada.press('Nov 3, 2026: 1 new person');
  expect(ada.screen.getByText('Ines')).toBeOnTheScreen();
  expect(ada.screen.queryByText('Jonas')).toBeNull();
});

it('steps to the previous day with activity', async () => {
  const ada = await openInsights();
  await ada.press('Previous active day');
  expect(ada.screen.getByText('Tue, Nov 3')).toBeOnTheScreen();
});

it('excludes a blocked person from Follow up', async () => {
  const ada = await openInsights(true, [{ ...INES, blocked: true }, JONAS]);
  expect(ada.screen.getByText(/all caught up/)).toBeOnTheScreen();
});

it('removes a person from Follow up after Log meetup', async () => {
  const ada = await openInsights();
  await ada.press('Log meetup');
  await ada.press('Save meetup');
  expect(ada.screen.getByText(/all caught up/)).toBeOnTheScreen();
});

it('marks a person in Follow up after Remind', async () => {
  const ada = await openInsights();
  await ada.press('Remind');
  await ada.press('Save reminder');
  expect(ada.screen.getByText('Reminder set')).toBeOnTheScreen();
});

it('hides a muted person until that person is unmuted', async () => {
  const ada = await openInsights();
  await ada.press('Mute Ines');
  expect(ada.screen.getByText(/all caught up/)).toBeOnTheScreen();
  await ada.press('1 muted');
  await ada.press('Unmute Ines');
  expect(ada.screen.getByRole('button', { name: 'Log meetup' })).toBeOnTheScreen();
});

it('opens Insights from a nudge about people to follow up with', async () => {
  const { world, ada, notifications } = await launchApp();
  await world.advance(HOUR_MS);
  await world.runAction(() => notifications.pressNotification(notifications.deliveryLog[0].id));
  expect(ada.screen.getByRole('heading', { name: 'Follow up' })).toBeOnTheScreen();
});

it('cancels the nudges from the switch in Settings', async () => {
  const ada = await pressNudgeSwitch(true);
  expect(await ada.fakes.localNotifications.getPending()).toEqual([]);
});

it('shows a free user the Paywall for nudges', async () => {
  const ada = await pressNudgeSwitch(false);
  expect(ada.screen.getByRole('heading', { name: 'Wellmet Pro' })).toBeOnTheScreen();
});
