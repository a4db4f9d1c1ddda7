import { filterConnectionsByEvent, HOUR_MS, MINUTE_MS, toIsoDateTime } from '@wellmet/core';
import { SHORT_CARD } from '@wellmet/dev/sample-data/sample-cards';
import { buildEvent } from '@wellmet/dev/sample-data/sample-events';
import {
  createCardSnapshot,
  createConnection,
} from '@wellmet/mobile/src/client/connections/create-connection';
import { logMeetup } from '@wellmet/mobile/src/client/connections/log-meetup';
import { stopEvent, updateEvent } from '@wellmet/mobile/src/client/events/edit-event';
import { describe, expect, it } from 'vitest';
import { createClientWorld } from '../support/client-world';

const NOW_MS = Date.parse('2027-03-10T12:00:00Z');
const EXPO = buildEvent('Expo Day', NOW_MS - HOUR_MS);
const DINNER = buildEvent('Dinner', NOW_MS + 10 * HOUR_MS);

async function startAtExpo() {
  const world = createClientWorld({ startMs: NOW_MS });
  const ada = await world.startPhone('Ada Okafor', {
    isPro: true,
    records: { events: [EXPO, DINNER] },
  });
  const meetPerson = (fields = {}) =>
    createConnection(ada.account, {
      cardSnapshot: createCardSnapshot(ada.account, SHORT_CARD),
      creationSource: 'manual',
      ...fields,
    });
  const getDirectory = (eventId: string) => {
    const { connections, meetups } = ada.account.records;
    return filterConnectionsByEvent(connections.getAll(), meetups.getAll(), eventId);
  };
  return { world, ada, meetPerson, getDirectory };
}

describe('a person met during an event', () => {
  it('gets its id, its tag and its name as where they met', async () => {
    const { meetPerson } = await startAtExpo();
    expect(await meetPerson()).toMatchObject({
      eventId: EXPO.id,
      tags: ['Expo Day'],
      metPlace: 'Expo Day',
    });
  });

  it('keeps 20 tags and still joins the directory', async () => {
    const { meetPerson, getDirectory } = await startAtExpo();
    const tags = Array.from({ length: 20 }, (_, index) => `Tag ${index}`);
    await meetPerson({ tags });
    expect(getDirectory(EXPO.id)).toMatchObject([{ tags }]);
  });

  it('is in both directories after being met again at a later event', async () => {
    const { world, ada, meetPerson, getDirectory } = await startAtExpo();
    const { id } = await meetPerson();
    world.clock.jump(11 * HOUR_MS);
    await logMeetup(ada.account, { connectionId: id });
    expect([getDirectory(EXPO.id), getDirectory(DINNER.id)]).toMatchObject([[{ id }], [{ id }]]);
  });
});

it.each([
  ['ends', 7, []],
  ['starts', 10, ['Dinner']],
])('an event %s while the app is closed', async (_change, hourCount, expectedTags) => {
  const { world, ada, meetPerson } = await startAtExpo();
  ada.account.close();
  world.clock.jump(hourCount * HOUR_MS);
  await ada.restart();
  expect((await meetPerson()).tags).toEqual(expectedTags);
});

describe('a stopped event', () => {
  it('tags no one', async () => {
    const { ada, meetPerson } = await startAtExpo();
    await stopEvent(ada.account, EXPO.id);
    expect(await meetPerson()).toMatchObject({ eventId: undefined, tags: [] });
  });

  it('has the time of the stop as its end', async () => {
    const { ada } = await startAtExpo();
    await stopEvent(ada.account, EXPO.id);
    expect(ada.account.records.events.get(EXPO.id).endAt).toBe('2027-03-10T12:00:00.000Z');
  });

  it('runs again once it gets a later end', async () => {
    const { ada, meetPerson } = await startAtExpo();
    await stopEvent(ada.account, EXPO.id);
    await updateEvent(ada.account, EXPO.id, { ...EXPO, endAt: toIsoDateTime(NOW_MS + MINUTE_MS) });
    expect((await meetPerson()).eventId).toBe(EXPO.id);
  });
});

describe('renaming an event', () => {
  it('renames the tag and the meeting place of its people', async () => {
    const { ada, meetPerson, getDirectory } = await startAtExpo();
    await meetPerson({ tags: ['Investor'] });
    await updateEvent(ada.account, EXPO.id, { ...EXPO, name: 'Expo 27' });
    expect(getDirectory(EXPO.id)).toMatchObject([
      { tags: ['Investor', 'Expo 27'], metPlace: 'Expo 27' },
    ]);
  });

  it('keeps a meeting place that the user entered', async () => {
    const { ada, meetPerson, getDirectory } = await startAtExpo();
    await meetPerson({ metPlace: 'Hall 4' });
    await updateEvent(ada.account, EXPO.id, { ...EXPO, name: 'Expo 27' });
    expect(getDirectory(EXPO.id)).toMatchObject([{ metPlace: 'Hall 4' }]);
  });

  it('adds no duplicate of a tag that the person has', async () => {
    const { ada, meetPerson, getDirectory } = await startAtExpo();
    await meetPerson({ tags: ['Robotics'] });
    await updateEvent(ada.account, EXPO.id, { ...EXPO, name: 'robotics' });
    expect(getDirectory(EXPO.id)).toMatchObject([{ tags: ['Robotics'] }]);
  });
});
