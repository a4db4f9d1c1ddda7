import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoDateTime } from '@wellmet/core';
import { createSampleConnections } from '../../sample-data/sample-connections';
import { buildEvent } from '../../sample-data/sample-events';
import type { Scenario } from '../scenario';

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ getPhone, capture }) {
    const ada = getPhone(0);
    await ada.seed({ isPro: true });
    await ada.press('Event Mode');
    await capture(ada, 'empty');
    await ada.press('New event');
    await ada.press(/^End date/);
    await ada.frame.getByLabel('End date picker').fill('2020-01-31');
    await ada.press(/^End date/);
    await ada.press('Start event');
    await capture(ada, 'editor-errors');

    const nowMs = Date.now();
    const summit = buildEvent('International Symposium on Soft Robotics 東京 🚀', nowMs - HOUR_MS, {
      durationMs: 3 * DAY_MS,
    });
    const events = [
      summit,
      buildEvent('Founders’ breakfast', nowMs + 9 * DAY_MS),
      buildEvent('Design Week, Milan', nowMs - 40 * DAY_MS, { durationMs: 3 * DAY_MS }),
    ];
    const connections = createSampleConnections(14, nowMs).map((connection, index) => {
      const metAt = toIsoDateTime(nowMs - index * MINUTE_MS);
      const meeting = { metAt, lastInteractionAt: metAt, metPlace: summit.name };
      return { ...connection, ...meeting, eventId: summit.id };
    });
    await ada.seed({ isPro: true, records: { events, connections } });
    await capture(ada, 'home-banner');
    await ada.press(/^Event Mode is on/);
    await capture(ada, 'directory');
    await ada.fill('Search directory', 'founder');
    await capture(ada, 'directory-search');
    await ada.press('Clear search');
    await ada.press('Follow up');
    await ada.press('Select all');
    await capture(ada, 'directory-selection');
    await ada.press('Cancel selection');
    await ada.press('Event options');
    await capture(ada, 'menu');
    await ada.press('Close');
    await ada.press('Back');

    await ada.press('Event Mode');
    await capture(ada, 'list');
    await ada.press('New event');
    await ada.fill('Event name', 'Rooftop drinks');
    await capture(ada, 'editor-overlap');
    await ada.press('Start event');
    await capture(ada, 'directory-empty');
    await ada.press('Stop event');
    await capture(ada, 'stop');
    await ada.press('Stop event');
    await capture(ada, 'ended');
  },
};
