import { DAY_MS, MINUTE_MS } from '@wellmet/core';
import { completeReminder } from '@wellmet/mobile/src/client/reminders/complete-reminder';
import { saveReminders } from '@wellmet/mobile/src/client/reminders/save-reminders';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { BEN_ID, buildBen, createSyncWorld, enableSync } from '../../support/sync-world';

/** 09:00 in Lisbon. */
const DUE_AT = '2027-11-21T09:00:00.000Z';
const LISBON = 'Europe/Lisbon';
const NEW_YORK = 'America/New_York';

afterEach(() => void vi.unstubAllEnvs());

const getReminder = ({ account }) => account.records.reminders.get('call');
const setDueAt = (account, dueAt: string) =>
  saveReminders(account, [{ reminderId: 'call', connectionId: BEN_ID }], {
    dueAt,
    repeat: 'weekly',
    note: '',
  });
const getDeliveryTimes = ({ fakes }) =>
  fakes.localNotifications.deliveryLog.map(({ fireAtMs }) => new Date(fireAtMs).toISOString());

/** Both phones have the reminder, which the first has set in Lisbon. */
async function startPhones(secondTimeZone: string) {
  const world = createSyncWorld();

  /** The process has one time zone, so only one phone runs at a time. */
  async function runApp(phone, timeZone: string, performAction?) {
    vi.stubEnv('TZ', timeZone);
    await phone.restart();
    await performAction?.(phone.account);
    await world.clock.advance(MINUTE_MS);
    phone.account.close();
  }

  const first = await world.startPhone('Ada', { records: { connections: [buildBen()] } });
  const second = await world.startEmptyPhone();
  await runApp(second, secondTimeZone, () => enableSync(second));
  await runApp(first, LISBON, (account) => setDueAt(account, DUE_AT).then(() => enableSync(first)));
  await runApp(second, secondTimeZone);
  const advancePastDueAt = (offsetMs: number) =>
    world.clock.advance(Date.parse(DUE_AT) + offsetMs - world.clock.getNowMs());
  return { world, first, second, runApp, advancePastDueAt };
}

describe('two phones that stay in different time zones', () => {
  it('do not rewrite the reminder', async () => {
    const { world, first, second, runApp } = await startPhones(NEW_YORK);
    await runApp(first, LISBON);
    await runApp(second, NEW_YORK);
    expect(world.getCloudCopy().recordsByKey.get('reminders.call').revision).toBe(1);
  });

  it('each notify once', async () => {
    const { first, second, runApp, advancePastDueAt } = await startPhones(NEW_YORK);
    await advancePastDueAt(MINUTE_MS);
    await runApp(first, LISBON);
    await runApp(second, NEW_YORK);
    await advancePastDueAt(DAY_MS);
    expect([first, second].map(getDeliveryTimes)).toEqual([[DUE_AT], [DUE_AT]]);
  });
});

describe('when the second phone changes its time zone', () => {
  it('it notifies at the local time, although the first has marked the reminder fired', async () => {
    const { first, second, runApp, advancePastDueAt } = await startPhones(LISBON);
    second.fakes.networkStatus.setMode('offline');
    await runApp(second, NEW_YORK);
    await advancePastDueAt(MINUTE_MS);
    await runApp(first, LISBON);
    second.fakes.networkStatus.setMode('online');
    await runApp(second, NEW_YORK);
    await advancePastDueAt(DAY_MS);
    expect(getDeliveryTimes(second)).toEqual(['2027-11-21T14:00:00.000Z']);
  });

  it.each([
    ['a new date', (account) => setDueAt(account, '2027-11-28T09:00:00.000Z')],
    ['a completion', (account) => completeReminder(account, getReminder({ account }))],
  ])('%s on the offline first phone is kept', async (_name, changeReminder) => {
    const { first, second, runApp } = await startPhones(LISBON);
    first.fakes.networkStatus.setMode('offline');
    await runApp(first, LISBON, changeReminder);
    await runApp(second, NEW_YORK);
    first.fakes.networkStatus.setMode('online');
    await runApp(first, LISBON);
    expect(getReminder(first).dueAt).toBe('2027-11-28T09:00:00.000Z');
  });
});
