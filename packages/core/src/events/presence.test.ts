import { expect, it } from 'vitest';
import { HOUR_MS } from '../common';
import { listRoomAttendees, searchRoomAttendees } from './presence';

const VIEWER = { userId: 'ada', blocks: [], connectionsByUserId: new Map() };

function buildEntry(displayName: string, ageMs = 0) {
  return { userId: displayName.toLowerCase(), displayName, lastSeenAtMs: 10 * HOUR_MS - ageMs };
}

const getNames = (attendees) => attendees.map(({ displayName }) => displayName);

it('sorts the other people by name, ignoring case and accents', () => {
  const entries = ['Zoë', 'Ada', 'Émile', 'ben'].map((name) => buildEntry(name));
  expect(getNames(listRoomAttendees(entries, VIEWER))).toEqual(['ben', 'Émile', 'Zoë']);
});

it('hides an entry that is 2 hours older than the newest', () => {
  const entries = [
    buildEntry('Ada'),
    buildEntry('Ben', 2 * HOUR_MS - 1),
    buildEntry('Cleo', 2 * HOUR_MS),
  ];
  expect(getNames(listRoomAttendees(entries, VIEWER))).toEqual(['Ben']);
});

it('hides a blocked user', () => {
  const viewer = { ...VIEWER, blocks: [{ peerUserId: 'ben' }] };
  expect(listRoomAttendees([buildEntry('Ben')], viewer)).toEqual([]);
});

it('matches every search term, ignoring accents and order', () => {
  const attendees = listRoomAttendees([buildEntry('Zoë Müller'), buildEntry('Zoë Ito')], VIEWER);
  expect(getNames(searchRoomAttendees(attendees, 'mull zoe'))).toEqual(['Zoë Müller']);
});
