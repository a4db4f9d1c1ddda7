import { DAY_MS, getRecordKey, HOUR_MS, toIsoDateTime } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { buildEvent } from '@wellmet/dev/sample-data/sample-events';
import { buildPlace } from '@wellmet/dev/sample-data/sample-places';
import { buildReminder } from '@wellmet/dev/sample-data/sample-reminders';
import { loadAccountContext } from '@wellmet/mobile/src/client/account/account-context';
import { joinCloudCopy } from '@wellmet/mobile/src/client/sync/join-cloud-copy';
import { createAppWorld } from '../support/app-world';

const NOW_MS = Date.parse('2027-03-01T12:00:00Z');
const IVO = buildConnection('Ivo Tarn');
const RECORDS = {
  connections: [IVO],
  meetups: [{ id: 'm', connectionId: IVO.id, date: toIsoDateTime(NOW_MS), note: 'Coffee' }],
  reminders: [buildReminder(IVO.id, NOW_MS + DAY_MS)],
  events: [buildEvent('Expo Day', NOW_MS - HOUR_MS)],
  places: [buildPlace('Lumen')],
};
/** By collection, the controls that lead from Home to the editor of its only record. */
const EDITOR_PATHS = {
  connections: ['Connections', 'Ivo Tarn', 'Edit card'],
  meetups: ['Connections', 'Ivo Tarn', /Coffee/],
  reminders: ['Connections', /^Reminders/, 'Reminder options', 'Edit reminder'],
  events: ['Event Mode', 'Expo Day', 'Event options', 'Edit event'],
  places: ['Places', 'Lumen', 'Edit place'],
  profiles: ['Profile', 'Edit card'],
};

async function openEditor(collectionName: keyof typeof EDITOR_PATHS) {
  const world = createAppWorld({ startMs: NOW_MS });
  const ada = await world.launchApp('Ada Okafor', {
    records: RECORDS,
    isPro: true,
    configure: async (fakes) => joinCloudCopy(await loadAccountContext(fakes, 'ada')),
  });
  for (const name of EDITOR_PATHS[collectionName]) await ada.press(name);

  /** Syncs another phone's `changes` to the edited record. Null deletes the record. */
  async function syncRemoteChange(changes: object | null) {
    const { copiesByUserId, commitWrites } = world.server.records;
    const { epoch, recordsByKey } = copiesByUserId.get('ada');
    const [value] = await ada.readRecords(collectionName);
    const key = getRecordKey(collectionName, value.id);
    const json = changes && JSON.stringify({ ...value, ...changes });
    commitWrites({ userId: 'ada', epoch, deviceId: 'second' }, [
      { key, json, revision: recordsByKey.get(key).revision + 1, writeId: 'write' },
    ]);
    await world.runAction(() => ada.fakes.appLifecycle.setState('active'));
    expect(await ada.readRecords(collectionName)).toMatchObject(changes ? [changes] : []);
  }

  return { ada, syncRemoteChange };
}

describe('saving a record that sync changed while its editor was open', () => {
  it('keeps both notes of a place', async () => {
    const { ada, syncRemoteChange } = await openEditor('places');
    await ada.fill('Private note', 'Quiet');
    await syncRemoteChange({ note: 'Cash only' });
    await ada.press('Save');
    expect(await ada.readRecords('places')).toMatchObject([{ note: 'Quiet\n\nCash only' }]);
  });

  it('keeps the synced date of a meetup', async () => {
    const { ada, syncRemoteChange } = await openEditor('meetups');
    const date = toIsoDateTime(NOW_MS - DAY_MS);
    await ada.fill('Meetup note', 'Lunch');
    await syncRemoteChange({ date });
    await ada.press('Save meetup');
    expect(await ada.readRecords('meetups')).toMatchObject([{ date, note: 'Lunch' }]);
  });

  it('keeps the synced due time of a reminder', async () => {
    const { ada, syncRemoteChange } = await openEditor('reminders');
    const dueAt = toIsoDateTime(NOW_MS + 7 * DAY_MS);
    await ada.fill('Reminder note', 'Call');
    await syncRemoteChange({ dueAt });
    await ada.press('Save reminder');
    expect(await ada.readRecords('reminders')).toMatchObject([{ dueAt, note: 'Call' }]);
  });

  it('does not restart an event that the other phone stopped', async () => {
    const { ada, syncRemoteChange } = await openEditor('events');
    const stopped = { endAt: toIsoDateTime(NOW_MS), active: false };
    await ada.fill('Event name', 'Expo 27');
    await syncRemoteChange(stopped);
    await ada.press('Save event');
    expect(await ada.readRecords('events')).toMatchObject([{ ...stopped, name: 'Expo 27' }]);
  });

  it('keeps the synced headline of a connection’s card', async () => {
    const { ada, syncRemoteChange } = await openEditor('connections');
    await ada.fill('Company', 'Tessel');
    await syncRemoteChange({ cardSnapshot: { ...IVO.cardSnapshot, headline: 'Potter' } });
    await ada.press('Save');
    expect(await ada.readRecords('connections')).toMatchObject([
      { cardSnapshot: { headline: 'Potter', company: 'Tessel' } },
    ]);
  });

  it('keeps the synced headline of the user’s card, under a higher version', async () => {
    const { ada, syncRemoteChange } = await openEditor('profiles');
    await ada.fill('Company', 'Tessel');
    await syncRemoteChange({ headline: 'Potter', version: 7 });
    await ada.press('Save');
    expect(await ada.readRecords('profiles')).toMatchObject([
      { headline: 'Potter', company: 'Tessel', version: 8 },
    ]);
  });
});

describe('saving a record that sync deleted while its editor was open', () => {
  it.each([
    ['meetups', 'Meetup note'],
    ['reminders', 'Reminder note'],
  ] as const)('creates it again in %s', async (collectionName, label) => {
    const { ada, syncRemoteChange } = await openEditor(collectionName);
    await ada.fill(label, 'Typed text');
    await syncRemoteChange(null);
    await ada.press(/^Save/);
    expect(await ada.readRecords(collectionName)).toMatchObject([{ note: 'Typed text' }]);
  });

  it.each([
    ['events', 'Event name'],
    ['connections', 'Company'],
    ['places', 'Private note'],
  ] as const)('reports the deletion from %s and keeps the form', async (collectionName, label) => {
    const { ada, syncRemoteChange } = await openEditor(collectionName);
    await ada.fill(label, 'Typed text');
    await syncRemoteChange(null);
    await ada.press(/^Save/);
    expect(ada.screen.getByText(/was deleted on another phone/)).toBeOnTheScreen();
    expect(ada.screen.getByDisplayValue('Typed text')).toBeOnTheScreen();
  });
});
