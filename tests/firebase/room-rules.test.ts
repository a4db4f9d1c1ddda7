import {
  Bytes,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpRulesEnvironment } from './support/rules-environment';

const { getFirestore, seedDocument } = setUpRulesEnvironment();

const PAST = new Date('2020-01-01');
const FUTURE = new Date('2099-01-01');
const ROOM_PATH = 'rooms/7GQ4MX2KD9';
const ROOM = { ownerId: 'ada', name: 'Expo Day', startAt: PAST, endAt: FUTURE };

const createBytes = (length: number) => Bytes.fromUint8Array(new Uint8Array(length));
const expectDenied = (request) =>
  expect(request).rejects.toMatchObject({ code: 'permission-denied' });
const expectAllowed = (write) => expect(write).resolves.toBeUndefined();

const getRoom = (callerId) => doc(getFirestore(callerId), ROOM_PATH);
const getEntry = (callerId, userId = callerId) =>
  doc(getFirestore(callerId), `${ROOM_PATH}/present/${userId}`);
const listEntries = (callerId) =>
  getDocs(collection(getFirestore(callerId), `${ROOM_PATH}/present`));

function buildEntry(userId, fields = {}) {
  return {
    userId,
    displayName: 'Name',
    joinedAt: serverTimestamp(),
    lastSeenAt: serverTimestamp(),
    ...fields,
  };
}

function seedEntry(userId) {
  return seedDocument(`${ROOM_PATH}/present/${userId}`, buildEntry(userId, { joinedAt: PAST }));
}

beforeEach(async () => {
  await seedDocument('entitlements/ada', { pro: true, expiresAt: FUTURE });
  await seedDocument('entitlements/ben', { pro: true, expiresAt: FUTURE });
});

describe('a Pro user’s own entry', () => {
  it.each([
    ['no photo', {}],
    ['a photo of 3,072 bytes', { photo: createBytes(3_072) }],
    ['a name of 50 emoji', { displayName: '🚀'.repeat(50) }],
  ])('can be written with %s', (_description, fields) =>
    expectAllowed(setDoc(getEntry('ada'), buildEntry('ada', fields))),
  );

  it.each([
    ['an extra field', { email: 'ada@example.com' }],
    ['another userId', { userId: 'ben' }],
    ['an empty name', { displayName: '' }],
    ['a name of 101 characters', { displayName: 'x'.repeat(101) }],
    ['a name that is a list', { displayName: ['Ada'] }],
    ['a photo of 3,073 bytes', { photo: createBytes(3_073) }],
    ['a photo URL', { photo: 'https://example.com/ada.jpg' }],
    ['lastSeenAt in client time', { lastSeenAt: FUTURE }],
    ['joinedAt in client time', { joinedAt: PAST }],
  ])('cannot be written with %s', (_description, fields) =>
    expectDenied(setDoc(getEntry('ada'), buildEntry('ada', fields))),
  );

  it.each(['userId', 'displayName', 'joinedAt', 'lastSeenAt'])(
    'cannot be written without %s',
    (field) => {
      const { [field]: _omitted, ...entry } = buildEntry('ada');
      return expectDenied(setDoc(getEntry('ada'), entry));
    },
  );

  it('cannot be written under a malformed roomId', () =>
    expectDenied(setDoc(doc(getFirestore('ada'), 'rooms/lobby/present/ada'), buildEntry('ada'))));

  it('accepts a heartbeat', async () => {
    await seedEntry('ada');
    await expectAllowed(updateDoc(getEntry('ada'), { lastSeenAt: serverTimestamp() }));
  });
});

describe.each(['ben', null])('the entry of another user, for callerId %s', (callerId) => {
  it('cannot be created', () => expectDenied(setDoc(getEntry(callerId, 'ada'), buildEntry('ada'))));

  it('cannot be updated', async () => {
    await seedEntry('ada');
    await expectDenied(updateDoc(getEntry(callerId, 'ada'), { lastSeenAt: serverTimestamp() }));
  });

  it('cannot be deleted', () => expectDenied(deleteDoc(getEntry(callerId, 'ada'))));
});

describe.each([
  ['free', undefined],
  ['expired', { pro: true, expiresAt: PAST }],
  ['refunded', { pro: false, expiresAt: FUTURE }],
])('a user whose entitlement is %s', (_state, entitlement) => {
  beforeEach(async () => {
    if (entitlement) await seedDocument('entitlements/cleo', entitlement);
  });

  it('cannot join', () => expectDenied(setDoc(getEntry('cleo'), buildEntry('cleo'))));
  it('cannot list entries', () => expectDenied(listEntries('cleo')));
  it('cannot read a room', () => expectDenied(getDoc(getRoom('cleo'))));
  it('cannot create a room', () =>
    expectDenied(setDoc(getRoom('cleo'), { ...ROOM, ownerId: 'cleo' })));

  it('can delete their own entry', async () => {
    await seedEntry('cleo');
    await expectAllowed(deleteDoc(getEntry('cleo')));
  });
});

describe('listing', () => {
  it('returns the entries of one room to a Pro user', async () => {
    await seedEntry('ben');
    expect((await listEntries('ada')).size).toBe(1);
  });

  it('entries is denied when signed out', () => expectDenied(listEntries(null)));
  it('rooms is denied', () => expectDenied(getDocs(collection(getFirestore('ada'), 'rooms'))));
  it('the entries of all rooms is denied', () =>
    expectDenied(getDocs(collectionGroup(getFirestore('ada'), 'present'))));
});

describe('a new room', () => {
  it('can be created by its Pro owner', () => expectAllowed(setDoc(getRoom('ada'), ROOM)));

  it.each([
    { ownerId: 'ben' },
    { name: '' },
    { endAt: PAST },
    { startAt: 'today' },
    { venue: 'Hall 4' },
  ])('cannot be created with %o', (fields) =>
    expectDenied(setDoc(getRoom('ada'), { ...ROOM, ...fields })),
  );
});

describe('an existing room', () => {
  beforeEach(() => seedDocument(ROOM_PATH, ROOM));

  it('can be read by a Pro user who has its code', async () => {
    expect((await getDoc(getRoom('ben'))).get('name')).toBe('Expo Day');
  });

  it('cannot be read when signed out', () => expectDenied(getDoc(getRoom(null))));
  it('can be updated by its owner', () =>
    expectAllowed(updateDoc(getRoom('ada'), { name: 'Gala' })));
  it('cannot be deleted by another user', () => expectDenied(deleteDoc(getRoom('ben'))));

  it.each([{ name: 'Gala' }, { ownerId: 'ben' }])(
    'cannot be updated by another user with %o',
    (fields) => expectDenied(updateDoc(getRoom('ben'), fields)),
  );
});

describe.each(['ada', 'ben', null])('reports, for callerId %s', (callerId) => {
  const report = { reporterUserId: 'ada', reportedUserId: 'ben', reason: 'spam', text: '' };
  const getReport = (id) => doc(getFirestore(callerId), 'reports', id);
  beforeEach(() => seedDocument('reports/stored', report));

  it('cannot be read', () => expectDenied(getDoc(getReport('stored'))));
  it('cannot be listed', () =>
    expectDenied(getDocs(collection(getFirestore(callerId), 'reports'))));
  it('cannot be created', () => expectDenied(setDoc(getReport('new'), report)));
  it('cannot be updated', () => expectDenied(updateDoc(getReport('stored'), { text: 'x' })));
  it('cannot be deleted', () => expectDenied(deleteDoc(getReport('stored'))));
});
