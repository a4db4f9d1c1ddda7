import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoDateTime } from '@wellmet/core';
import {
  buildConnection,
  createSampleConnections,
} from '@wellmet/dev/sample-data/sample-connections';
import { buildReminder } from '@wellmet/dev/sample-data/sample-reminders';
import { blockUser } from '@wellmet/mobile/src/client/blocking/block-user';
import { ARE_NUDGES_ENABLED } from '@wellmet/mobile/src/client/reminders/nudge-settings';
import { createPush } from '@wellmet/mobile/src/platform/push';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { START_MS, startReminderPhone } from '../support/reminder-phone';

const BEN = buildConnection('Ben', {
  peerUserId: 'ben',
  metAt: toIsoDateTime(START_MS - 40 * DAY_MS),
});
const PUSHED_NUDGE = { dueAt: toIsoDateTime(START_MS), overdueCount: 0, followUpCount: 3 };

const startNudgedPhone = (records = {}, isPro = true) =>
  startReminderPhone({ connections: [BEN], ...records }, { isPro, areNudgesEnabled: true });

afterEach(() => void vi.unstubAllEnvs());

it('nudges with the app closed', async () => {
  const { clock, phone, notifications } = await startNudgedPhone({
    reminders: [buildReminder(BEN.id, START_MS - DAY_MS)],
  });
  phone.account.close();
  await clock.advance(HOUR_MS);
  expect(notifications.deliveryLog).toMatchObject([
    { body: 'You have 1 overdue reminder and 1 person to follow up with.' },
  ]);
});

it('nudges once a day when people fall due daily and the app restarts often', async () => {
  const { clock, phone, notifications } = await startNudgedPhone({
    connections: createSampleConnections(1_000, START_MS),
  });
  for (let restartIndex = 0; restartIndex < 20; restartIndex += 1) {
    await clock.advance(6 * HOUR_MS);
    await phone.restart();
  }
  expect(notifications.deliveryLog.map(({ fireAtMs }) => new Date(fireAtMs).getDate())).toEqual([
    11, 12, 13, 14, 15,
  ]);
});

it('does not repeat an unchanged nudge on the day after a restart', async () => {
  const { clock, phone, notifications } = await startNudgedPhone();
  phone.account.close();
  await clock.advance(2 * HOUR_MS);
  await phone.restart();
  await clock.advance(3 * DAY_MS);
  expect(notifications.deliveryLog).toHaveLength(1);
});

it('does not nudge again when 11:00 recurs in another time zone', async () => {
  vi.stubEnv('TZ', 'Europe/Lisbon');
  const { clock, notifications, returnToForeground } = await startNudgedPhone({
    connections: createSampleConnections(2_000, START_MS),
  });
  await clock.advanceUntil(() => notifications.deliveryLog.length === 1, DAY_MS);
  vi.stubEnv('TZ', 'America/Los_Angeles');
  await returnToForeground();
  await clock.advance(20 * HOUR_MS);
  expect(notifications.deliveryLog).toHaveLength(1);
});

it('does not cancel a nudge that the system delivers late', async () => {
  const { clock, notifications } = await startNudgedPhone();
  notifications.deliveryDelayMs = 10 * MINUTE_MS;
  await clock.advance(2 * HOUR_MS);
  expect(notifications.deliveryLog).toHaveLength(1);
});

it('cancels the nudges when they are switched off', async () => {
  const { clock, phone, notifications } = await startNudgedPhone();
  await phone.account.localValues.set(ARE_NUDGES_ENABLED, false);
  await clock.advance(0);
  expect(await notifications.getPending()).toEqual([]);
});

it('cancels the nudges about a person who is blocked', async () => {
  const { clock, phone, notifications } = await startNudgedPhone({
    reminders: [buildReminder(BEN.id, START_MS - DAY_MS)],
  });
  await blockUser(phone.account, { peerUserId: 'ben', displayName: 'Ben' });
  await clock.advance(0);
  expect(await notifications.getPending()).toEqual([]);
});

it('schedules no nudge for a free user', async () => {
  const { notifications } = await startNudgedPhone({}, false);
  expect(await notifications.getPending()).toEqual([]);
});

it('keeps the reminders and cancels the nudges when Pro lapses', async () => {
  const { clock, phone, notifications } = await startNudgedPhone({
    reminders: [buildReminder(BEN.id, START_MS + DAY_MS)],
  });
  await phone.fakes.billing.store.expireSubscription();
  await clock.advance(0);
  expect(await notifications.getPending()).toMatchObject([{ kind: 'reminder' }]);
});

describe('push', () => {
  it('sends only the counts when a nudge falls due in the running app', async () => {
    const { clock, server } = await startNudgedPhone();
    await clock.advance(2 * HOUR_MS);
    expect(server.push.requests).toEqual([
      {
        userId: 'ada',
        payload: { dueAt: toIsoDateTime(START_MS + HOUR_MS), overdueCount: 0, followUpCount: 1 },
      },
    ]);
  });

  it('does not show the pushed copy of a nudge that it showed locally', async () => {
    const { clock, phone, notifications } = await startNudgedPhone();
    await clock.advance(2 * HOUR_MS);
    expect(phone.fakes.push.sentMessages).toHaveLength(1);
    expect(notifications.deliveryLog).toHaveLength(1);
  });

  it('shows a nudge that is pushed twice once, instead of the local one of that day', async () => {
    const { clock, phone, notifications } = await startNudgedPhone();
    phone.fakes.push.receiveMessage({ userId: 'ada', payload: PUSHED_NUDGE });
    phone.fakes.push.receiveMessage({ userId: 'ada', payload: PUSHED_NUDGE });
    await clock.advance(12 * HOUR_MS);
    expect(notifications.deliveryLog).toMatchObject([
      { body: 'You have 3 people to follow up with.' },
    ]);
  });

  it('ignores a message for another account', async () => {
    const { clock, phone, notifications } = await startNudgedPhone();
    phone.fakes.push.receiveMessage({ userId: 'cleo', payload: PUSHED_NUDGE });
    await clock.advance(0);
    expect(notifications.deliveryLog).toEqual([]);
  });

  it.each(['offline', 'hanging'])('nudges locally while the network is %s', async (mode) => {
    const { clock, phone, notifications } = await startNudgedPhone();
    phone.fakes.networkStatus.setMode(mode);
    await clock.advance(2 * HOUR_MS);
    expect(notifications.deliveryLog).toHaveLength(1);
  });

  it('nudges locally and sends nothing with the production adapter', async () => {
    const { clock, server, phone, notifications } = await startNudgedPhone();
    phone.fakes.push = createPush();
    await phone.restart();
    await clock.advance(2 * HOUR_MS);
    expect(notifications.deliveryLog).toHaveLength(1);
    expect(server.push.requests).toEqual([]);
  });
});
