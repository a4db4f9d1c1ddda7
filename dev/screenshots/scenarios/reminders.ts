import { DAY_MS, getReminderPresetMs, MINUTE_MS, toIsoDateTime } from '@wellmet/core';
import { jumpClock } from '../../browser/world-driver';
import { buildConnection } from '../../sample-data/sample-connections';
import { buildReminder } from '../../sample-data/sample-reminders';
import type { Scenario } from '../scenario';

const INES = buildConnection('Inês Almeida', {
  metPlace: 'Lisbon',
  card: { headline: 'Robotics engineer', themeId: 'lagoon' },
});
const JONAS = buildConnection('Jonas Brandt', { card: { themeId: 'cobalt' } });
const MAXIMILIANA = buildConnection('Maximiliana Wolfeschlegelstein-Hausenberger 山田 🚀');

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ page, getPhone, capture }) {
    const ada = getPhone(0);
    await ada.seed({ isPro: true, records: { connections: [INES, JONAS, MAXIMILIANA] } });
    await ada.press('Connections');
    await ada.press('Reminders');
    await capture(ada, 'empty');
    await ada.press('Set reminder');
    await capture(ada, 'pick-person');
    await ada.press(/^Inês Almeida/);
    await capture(ada, 'editor');
    await ada.press('Custom');
    await ada.press('Weekly');
    await ada.press(/^Reminder date/);
    await ada.frame.getByLabel('Reminder date picker').fill('2020-01-31');
    await ada.press(/^Reminder date/);
    await capture(ada, 'editor-past-time');
    await ada.press('Tomorrow');
    await ada.fill('Reminder note', 'Send the slides from the battery talk');
    await ada.press('Save reminder');
    await capture(ada, 'saved');

    await jumpClock(page, 2 * DAY_MS);
    await page.getByLabel('Cold start on tap').click();
    await page.getByText('Follow up with Inês Almeida').click();
    await ada.waitForText('View card first');
    await capture(ada, 'notification-tapped');
    await ada.press('Snooze');
    await capture(ada, 'snooze');
    await ada.press('Close');
    await ada.scrollToText('Reminders');
    await capture(ada, 'connection');

    const nowMs = Date.now() + 2 * DAY_MS;
    const tomorrowMs = getReminderPresetMs('tomorrow', nowMs);
    const reminders = [
      buildReminder(JONAS.id, nowMs - MINUTE_MS),
      buildReminder(MAXIMILIANA.id, nowMs - DAY_MS, {
        state: 'snoozed',
        snoozedUntil: toIsoDateTime(tomorrowMs),
        repeat: 'monthly',
        note: 'Ask how the pilot went, and whether the Copenhagen team still needs a firmware lead',
      }),
      buildReminder(JONAS.id, tomorrowMs + 20 * DAY_MS),
    ];
    await ada.seed({ isPro: true, records: { reminders } });
    await ada.press('Connections');
    await capture(ada, 'indicator');
    await ada.press(/^Reminders/);
    await capture(ada, 'list');
    await ada.scrollToText('Upcoming');
    await capture(ada, 'list-end');
    await ada.press('Reminder options');
    await capture(ada, 'menu');

    await ada.handle.evaluate(({ fakes }) => {
      fakes.localNotifications.permission.status = 'blocked';
    });
    await ada.seed({ isPro: true });
    await ada.press('Connections');
    await ada.press(/^Reminders/);
    await capture(ada, 'permission-denied');
    await ada.press('Back');
    await ada.press('Profile');
    await ada.press('Settings');
    await ada.scrollToText('Notifications');
    await capture(ada, 'settings');
  },
};
