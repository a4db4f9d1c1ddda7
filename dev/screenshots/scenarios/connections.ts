import { DAY_MS, MINUTE_MS, toIsoDateTime } from '@wellmet/core';
import { buildConnection, createSampleConnections } from '../../sample-data/sample-connections';
import type { Scenario } from '../scenario';

function createRecords(nowMs: number) {
  const metToday = createSampleConnections(3, nowMs, 'today').map((connection, index) => {
    const metAt = toIsoDateTime(nowMs - (index + 1) * 35 * MINUTE_MS);
    return { ...connection, metAt, lastInteractionAt: metAt, notes: '', eventId: 'expo' };
  });
  const longName = buildConnection('Maximiliana Wolfeschlegelstein-Hausenberger 山田 🚀', {
    metAt: toIsoDateTime(nowMs - 2 * DAY_MS),
    metPlace: 'مؤتمر التقنية في دبي',
  });
  const event = {
    id: 'expo',
    name: 'Expo Day',
    startAt: toIsoDateTime(nowMs - DAY_MS),
    endAt: toIsoDateTime(nowMs),
    active: false,
  };
  return {
    connections: [...metToday, longName, ...createSampleConnections(76, nowMs - 3 * DAY_MS)],
    events: [event],
  };
}

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ getPhone, capture }) {
    const ada = getPhone(0);
    await ada.seed();
    await ada.press('Connections');
    await capture(ada, 'empty');

    await ada.seed({ records: createRecords(Date.now()) });
    await ada.press('Connections');
    await capture(ada, 'list');
    await ada.fill('Search connections', 'robotics, Lisbon');
    await capture(ada, 'search');
    await ada.fill('Search connections', 'pottery sao');
    await capture(ada, 'search-notes');
    await ada.fill('Search connections', 'zebra');
    await capture(ada, 'no-results');
    await ada.press('Clear search');

    await ada.press('Sort and filter');
    await capture(ada, 'filter');
    await ada.press('Tag: Investor');
    await ada.press('Select');
    await ada.press('Select all');
    await capture(ada, 'selection');
    await ada.press('Tag');
    await capture(ada, 'tag-selection');
    await ada.press('Add Speaker');
    await ada.press('Remove tag filter Investor');

    await ada.press(/^Add notes/);
    await ada.fill('Notes', 'Wants the slides.');
    await ada.press('Next');
    await ada.frame.getByText(/^Tagged/).waitFor({ state: 'detached' });
    await capture(ada, 'evening-notes');
    await ada.press('Back');
    await ada.press('Add a person');
    await capture(ada, 'add-person');
  },
};
