import { DAY_MS, HOUR_MS } from '@wellmet/core';
import { completeReminder } from '@wellmet/mobile/src/client/reminders/complete-reminder';
import { saveReminders } from '@wellmet/mobile/src/client/reminders/save-reminders';
import { afterEach, expect, it, vi } from 'vitest';
import { INES, startReminderPhone } from '../support/reminder-phone';

/** 09:00 in Lisbon. */
const DUE_AT = '2027-01-31T09:00:00.000Z';

afterEach(() => void vi.unstubAllEnvs());

async function setReminderInLisbon(repeat: string) {
  vi.stubEnv('TZ', 'Europe/Lisbon');
  const { clock, phone, notifications } = await startReminderPhone();
  const targets = [{ reminderId: 'call', connectionId: INES.id }];
  await saveReminders(phone.account, targets, { dueAt: DUE_AT, repeat, note: '' });
  await clock.advance(0);

  return {
    clock,
    getDeliveryTimes: () => notifications.deliveryLog.map(({ fireAtMs }) => new Date(fireAtMs)),
    async relaunchInTimeZone(timeZone: string, offsetFromDueMs: number) {
      phone.account.close();
      await clock.advance(Date.parse(DUE_AT) + offsetFromDueMs - clock.getNowMs());
      vi.stubEnv('TZ', timeZone);
      await phone.restart();
    },
    async completeOccurrence() {
      const { reminders } = phone.account.records;
      await completeReminder(phone.account, reminders.get('call'));
      return new Date(reminders.get('call').dueAt);
    },
  };
}

it.each(['none', 'weekly'])('notifies at 09:00 in New York when repeat is %s', async (repeat) => {
  const { clock, relaunchInTimeZone, getDeliveryTimes } = await setReminderInLisbon(repeat);
  await relaunchInTimeZone('America/New_York', -DAY_MS);
  await clock.advance(2 * DAY_MS);
  expect(getDeliveryTimes()).toEqual([new Date('2027-01-31T09:00-05:00')]);
});

it('continues a weekly series at 09:00 in New York', async () => {
  const { relaunchInTimeZone, completeOccurrence } = await setReminderInLisbon('weekly');
  await relaunchInTimeZone('America/New_York', DAY_MS);
  expect(await completeOccurrence()).toEqual(new Date('2027-02-07T09:00-05:00'));
});

it('keeps a monthly series on the 31st in a time zone where its first dueAt is on the 30th', async () => {
  const { relaunchInTimeZone, completeOccurrence } = await setReminderInLisbon('monthly');
  await relaunchInTimeZone('Pacific/Honolulu', -DAY_MS);
  expect([await completeOccurrence(), await completeOccurrence()]).toEqual([
    new Date('2027-02-28T09:00-10:00'),
    new Date('2027-03-31T09:00-10:00'),
  ]);
});

it('does not notify again when 09:00 recurs further west', async () => {
  const { clock, relaunchInTimeZone, getDeliveryTimes } = await setReminderInLisbon('weekly');
  await relaunchInTimeZone('America/New_York', HOUR_MS);
  await clock.advance(DAY_MS);
  expect(getDeliveryTimes()).toEqual([new Date(DUE_AT)]);
});

it('notifies at the original time when 09:00 has already passed further east', async () => {
  const { clock, relaunchInTimeZone, getDeliveryTimes } = await setReminderInLisbon('weekly');
  await relaunchInTimeZone('Asia/Tokyo', -HOUR_MS);
  await clock.advance(DAY_MS);
  expect(getDeliveryTimes()).toEqual([new Date(DUE_AT)]);
});
