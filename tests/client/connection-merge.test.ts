import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { mergeConnections } from '@wellmet/mobile/src/client/connections/merge-connections';
import { findMergePairs } from '@wellmet/mobile/src/client/connections/merge-offers';
import { setTextDraft } from '@wellmet/mobile/src/client/connections/text-drafts';
import { addToDeviceContacts } from '@wellmet/mobile/src/client/contact-files/add-to-device-contacts';
import { describe, expect, it } from 'vitest';
import { createClientWorld } from '../support/client-world';

const DATE = '2027-02-01T10:00:00.000Z';
const target = buildConnection('Ben Lindqvist', {
  peerUserId: 'ben',
  metAt: '2027-03-09T10:00:00.000Z',
  metPlace: 'Expo Day',
  eventId: 'expo',
  notes: 'Hiring.',
  tags: ['Investor'],
  card: { emails: ['ben@example.com'], phones: ['+46 70 123 45 67'] },
});
const source = buildConnection('Ben Lindqvist', {
  metPlace: 'Lisbon',
  notes: 'Robots.',
  tags: ['investor', 'Speaker'],
  card: { emails: ['BEN@example.com'] },
});
const pair = { targetId: target.id, sourceId: source.id };

const replaceCard = (connection, card) => ({
  ...connection,
  cardSnapshot: { ...connection.cardSnapshot, ...card },
});

async function startPhone(connections = [target, source]) {
  const world = createClientWorld();
  const recommendation = { reason: 'Kind', createdAt: DATE, direction: 'sent' };
  const reminder = { dueAt: '2027-04-01T09:00:00.000Z', repeat: 'none', state: 'scheduled' };
  const place = { name: 'Café', category: 'cafe', note: '', status: 'wantToGo' };
  const records = {
    connections,
    meetups: [{ id: 'coffee', connectionId: source.id, date: DATE, note: 'Coffee' }],
    reminders: [{ ...reminder, id: 'call', connectionId: source.id, note: '' }],
    recommendations: [
      { ...recommendation, id: 'about', subjectConnectionId: source.id, toConnectionId: 'cleo' },
      { ...recommendation, id: 'to', subjectConnectionId: 'cleo', toConnectionId: source.id },
    ],
    places: [{ ...place, id: 'cafe', sharedByConnectionId: source.id }],
  };
  return Object.assign(await world.startPhone('Ada', { records }), { clock: world.clock });
}

async function runMerge(connections?) {
  const { account } = await startPhone(connections);
  await mergeConnections(account, pair);
  return account.records;
}

function readAllRecords({ connections, meetups, reminders, recommendations, places }) {
  return [connections, meetups, reminders, recommendations, places].map(({ getAll }) => getAll());
}

describe('findMergePairs', () => {
  async function listPairs(connection, other) {
    const { account, clock } = await startPhone([connection, other]);
    const pairs = [];
    findMergePairs(account, connection, (foundPair) => pairs.push(foundPair));
    await clock.advance(0);
    return pairs;
  }

  it('matches by email from the target', async () => {
    expect(await listPairs(target, source)).toEqual([pair]);
  });

  it('matches by phone from the source', async () => {
    const withPhone = replaceCard(source, { emails: [], phones: ['+46701234567'] });
    expect(await listPairs(withPhone, target)).toEqual([pair]);
  });

  it.each([
    [1, 'manual'],
    [0, 'import'],
  ])(
    'finds %i pairs by phone under another name for creationSource %s',
    async (expectedCount, creationSource) => {
      const card = { displayName: 'Benny robots', emails: [], phones: ['070 123 45 67'] };
      expect(
        await listPairs(target, { ...replaceCard(source, card), creationSource }),
      ).toHaveLength(expectedCount);
    },
  );

  it('does not match by name alone', async () => {
    expect(await listPairs(target, replaceCard(source, { emails: [] }))).toEqual([]);
  });

  it('does not pair two app users', async () => {
    expect(await listPairs(target, { ...source, peerUserId: 'other' })).toEqual([]);
  });

  it('does not pair with a blocked person', async () => {
    expect(await listPairs(source, { ...target, blocked: true })).toEqual([]);
  });
});

it('leaves one connection with the notes and tags of both', async () => {
  expect((await runMerge()).connections.getAll()).toMatchObject([
    { id: target.id, notes: 'Hiring.\n\nRobots.', tags: ['Investor', 'Speaker'] },
  ]);
});

it('keeps the earlier meeting as the first', async () => {
  expect((await runMerge()).connections.get(target.id)).toMatchObject({
    metAt: '2027-01-04T10:00:00.000Z',
    metPlace: 'Lisbon',
  });
});

it('logs the later meeting as a meetup in its event', async () => {
  expect((await runMerge()).meetups.getAll()[1]).toMatchObject({
    date: '2027-03-09T10:00:00.000Z',
    note: 'Swapped cards: Expo Day',
    eventId: 'expo',
  });
});

it.each([
  ['meetups', 'connectionId', 'coffee'],
  ['reminders', 'connectionId', 'call'],
  ['recommendations', 'subjectConnectionId', 'about'],
  ['recommendations', 'toConnectionId', 'to'],
  ['places', 'sharedByConnectionId', 'cafe'],
])('points %s.%s at the target', async (collectionName, field, id) => {
  expect((await runMerge())[collectionName].get(id)[field]).toBe(target.id);
});

describe('with a source that was imported without a date', () => {
  const undatedSource = { ...source, creationSource: 'import', createdAt: source.metAt };

  it('keeps the exchange as the first meeting', async () => {
    const { connections } = await runMerge([target, undatedSource]);
    expect(connections.get(target.id)).toMatchObject({ metAt: target.metAt, eventId: 'expo' });
  });

  it('logs no meetup', async () => {
    const { meetups } = await runMerge([target, undatedSource]);
    expect(meetups.getAll()).toMatchObject([{ id: 'coffee' }]);
  });
});

it('gives the target the device contact of the source', async () => {
  const renamedSource = replaceCard(source, { displayName: 'Benny robots' });
  const { account } = await startPhone([target, renamedSource]);
  await addToDeviceContacts(account, renamedSource);
  await mergeConnections(account, pair);
  expect(await addToDeviceContacts(account, target)).toBe('updated');
});

it('copies to the notes the details that the target card lacks', async () => {
  const withPhones = replaceCard(source, { phones: ['+46701234567', '08 555 0100'] });
  expect((await runMerge([target, withPhones])).connections.get(target.id).notes).toBe(
    'Hiring.\n\nRobots.\n\nFrom the card you saved:\n08 555 0100',
  );
});

it('puts notes over the limit in the meetup', async () => {
  const { connections, meetups } = await runMerge([
    { ...target, notes: 'x'.repeat(5_000) },
    source,
  ]);
  expect(connections.get(target.id).notes).toHaveLength(5_000);
  expect(meetups.get(source.id).note).toBe('Swapped cards: Expo Day\n\nRobots.');
});

it('puts tags over the limit in the meetup', async () => {
  const tags = Array.from({ length: 19 }, (_, index) => `Tag ${index}`);
  const { connections, meetups } = await runMerge([{ ...target, tags }, source]);
  expect(connections.get(target.id).tags).toHaveLength(20);
  expect(meetups.get(source.id).note).toBe('Swapped cards: Expo Day\n\nMore tags: Speaker');
});

it('keeps the text of an over-limit draft of the source', async () => {
  const { account } = await startPhone();
  const text = 'y'.repeat(6_000);
  await setTextDraft(account, source.id, 'notes', { baseText: 'Robots.', text });
  await mergeConnections(account, pair);
  expect(account.records.meetups.get(source.id).note).toContain(text);
});

it('keeps the photo file that the target inherits', async () => {
  const { account } = await startPhone([target, replaceCard(source, { photoUri: 'ben.jpg' })]);
  await account.photos.writePhoto('ben.jpg', new Uint8Array(4));
  await mergeConnections(account, pair);
  const { photoUri } = account.records.connections.get(target.id).cardSnapshot;
  expect(account.photos.hasPhoto(photoUri)).toBe(true);
});

describe.each([
  ['within the limits', target],
  ['over the limits', { ...target, notes: 'x'.repeat(5_000) }],
])('a merge %s', (_title, mergeTarget) => {
  it.each([0, 1, 2, 3, 4, 5, 6, 7])('completes after a crash at write %i', async (writeCount) => {
    const phone = await startPhone([mergeTarget, source]);
    phone.fakes.disk.remainingWriteCount = writeCount;
    await expect(mergeConnections(phone.account, pair)).rejects.toThrow();
    phone.fakes.disk.remainingWriteCount = Infinity;
    await phone.restart();
    await mergeConnections(phone.account, pair);
    expect(readAllRecords(phone.account.records)).toEqual(
      readAllRecords(await runMerge([mergeTarget, source])),
    );
  });
});
