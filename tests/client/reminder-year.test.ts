import { DAY_MS, getReminderPresetMs, HOUR_MS } from '@wellmet/core';
import { createSeededRandom } from '@wellmet/dev/fakes/seeded-random';
import { createSampleConnections } from '@wellmet/dev/sample-data/sample-connections';
import { buildReminder } from '@wellmet/dev/sample-data/sample-reminders';
import { completeReminder } from '@wellmet/mobile/src/client/reminders/complete-reminder';
import { snoozeReminder } from '@wellmet/mobile/src/client/reminders/snooze-reminder';
import { afterEach, expect, it, vi } from 'vitest';
import { START_MS, startReminderPhone } from '../support/reminder-phone';

const REMINDER_COUNT = 200;
const END_MS = START_MS + 365 * DAY_MS;

function createReminders(connections, { getIndex, pickItem }) {
  return Array.from({ length: REMINDER_COUNT }, (_, index) => {
    const dueDate = new Date(
      2027,
      0,
      13 + getIndex(350),
      pickItem([9, 9, 14, 18]),
      pickItem([0, 0, 30]),
    );
    const repeat = pickItem(['none', 'none', 'weekly', 'monthly']);
    return buildReminder(pickItem(connections).id, dueDate.getTime(), {
      id: `reminder-${index}`,
      repeat,
    });
  });
}

/** Walks the calendar day by day, so that it shares no arithmetic with `getNextDueAt`. */
function findNextOccurrenceMs({ dueAt, repeat }, nowMs: number): number {
  if (repeat === 'none') return Infinity;
  const start = new Date(dueAt);
  for (let dayOffset = 1; ; dayOffset += 1) {
    const date = new Date(
      start.getFullYear(),
      start.getMonth(),
      start.getDate() + dayOffset,
      start.getHours(),
      start.getMinutes(),
    );
    const lastDayOfMonth = new Date(date.getFullYear(), date.getMonth() + 1, 0).getDate();
    const isOccurrence =
      repeat === 'weekly'
        ? date.getDay() === start.getDay()
        : date.getDate() === Math.min(start.getDate(), lastDayOfMonth);
    if (isOccurrence && date.getTime() > nowMs) return date.getTime();
  }
}

afterEach(() => void vi.unstubAllEnvs());

it.each(['America/New_York', 'Europe/Lisbon', 'Australia/Melbourne'])(
  'delivers every occurrence of 200 reminders exactly once over a year with restarts in %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const random = createSeededRandom(timeZone);
    const connections = createSampleConnections(80, START_MS);
    const reminders = createReminders(connections, random);
    const { clock, phone, notifications } = await startReminderPhone(
      { connections, reminders },
      { areNudgesEnabled: true },
    );
    const nextAlertMsById = new Map(reminders.map(({ id, dueAt }) => [id, Date.parse(dueAt)]));
    const expectedAlerts: string[] = [];

    async function answerDueReminders() {
      const nowMs = clock.getNowMs();
      for (const original of reminders.filter(({ id }) => nextAlertMsById.get(id) <= nowMs)) {
        const stored = phone.account.records.reminders.get(original.id);
        expect(stored.state).toBe('fired');
        expectedAlerts.push(`${stored.id} ${nextAlertMsById.get(stored.id)}`);
        if (random.getFraction() < 0.25) {
          const untilMs = getReminderPresetMs(
            random.pickItem(['inOneHour', 'tomorrow', 'nextWeek']),
            nowMs,
          );
          await snoozeReminder(phone.account, stored.id, untilMs);
          nextAlertMsById.set(stored.id, untilMs);
        } else {
          await completeReminder(phone.account, stored);
          nextAlertMsById.set(stored.id, findNextOccurrenceMs(original, nowMs));
        }
      }
      await clock.advance(0);
    }

    while (clock.getNowMs() < END_MS) {
      phone.account.close();
      await clock.advance(random.getIndex(5 * DAY_MS));
      await phone.restart();
      await clock.advance(random.getIndex(12 * HOUR_MS));
      await answerDueReminders();
    }

    const deliveredAlerts = notifications.deliveryLog.flatMap(({ reminderIds, fireAtMs }) =>
      reminderIds.map((id) => `${id} ${fireAtMs}`),
    );
    expect(expectedAlerts.length).toBeGreaterThan(1_000);
    expect(deliveredAlerts.sort()).toEqual(expectedAlerts.sort());
  },
);
