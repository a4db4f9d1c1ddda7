import { PHOTO_FORMAT, THUMBNAIL_FORMAT } from '@wellmet/core';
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
} from 'firebase/firestore';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpRulesEnvironment } from './support/rules-environment';

const { getFirestore, seedDocument } = setUpRulesEnvironment();

const epoch = 'current';
const USER_IDS = { owner: 'ada', connection: 'ben', stranger: 'cleo', 'signed-out user': null };
const OPERATIONS = ['create', 'update', 'get', 'list', 'delete'];
const RECORD_PATH = 'users/ada/records/connections.1';
const PHOTO_PATH = 'users/ada/photos/connections.1';
const CARD_PATH = 'users/ada/card/profile';
const CARD_PHOTO_PATH = 'users/ada/card/photo';
const READER_PATH = 'users/ada/cardReaders/cleo';

const createBytes = (byteCount: number) => Bytes.fromUint8Array(new Uint8Array(byteCount));

const VALID_DOCUMENTS = {
  'users/ada': { epoch },
  [RECORD_PATH]: {
    epoch,
    json: '{}',
    revision: 1,
    deviceId: 'phone',
    writeIds: { phone: 'write' },
    updatedAt: serverTimestamp(),
  },
  [PHOTO_PATH]: {
    epoch,
    name: 'photo.jpg',
    bytes: createBytes(PHOTO_FORMAT.maxBytes),
    thumbnailBytes: createBytes(THUMBNAIL_FORMAT.maxBytes),
  },
  [READER_PATH]: { epoch, connectionId: '1' },
  [CARD_PATH]: { epoch, json: '{}', photoId: '0123456789abcdef' },
  [CARD_PHOTO_PATH]: { epoch, bytes: createBytes(PHOTO_FORMAT.maxBytes) },
  'users/ada/other/1': { epoch },
};

/** Whatever is not listed must be denied. */
const ALLOWED_OPERATIONS = {
  'users/ada': { owner: ['get'] },
  [RECORD_PATH]: { owner: ['create', 'update', 'get', 'list'] },
  [PHOTO_PATH]: { owner: ['create', 'update', 'get', 'delete'] },
  [READER_PATH]: { owner: OPERATIONS },
  [CARD_PATH]: { owner: ['create', 'update', 'get', 'delete'], connection: ['get'] },
  [CARD_PHOTO_PATH]: { owner: ['create', 'update', 'get', 'delete'], connection: ['get'] },
  'users/ada/other/1': {},
};

async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

const canOwnerWrite = (path: string, changes = {}) =>
  isAllowed(setDoc(doc(getFirestore('ada'), path), { ...VALID_DOCUMENTS[path], ...changes }));

async function listAllowedOperations(userId: string | null, path: string) {
  const firestore = getFirestore(userId);
  const reference = doc(firestore, path);
  const data = VALID_DOCUMENTS[path];
  const canCreate = await isAllowed(setDoc(reference, data));
  await seedDocument(path, data);
  const results = {
    create: canCreate,
    update: await isAllowed(setDoc(reference, data.revision ? { ...data, revision: 2 } : data)),
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(collection(firestore, reference.parent.path))),
    delete: await isAllowed(deleteDoc(reference)),
  };
  return OPERATIONS.filter((operation) => results[operation]);
}

const WRITABLE_PATHS = [RECORD_PATH, PHOTO_PATH, READER_PATH, CARD_PATH, CARD_PHOTO_PATH];

describe('without a cloud copy', () => {
  it.each(WRITABLE_PATHS)('denies the owner a write of %s', async (path) => {
    expect(await canOwnerWrite(path)).toBe(false);
  });

  it.each(Object.entries(USER_IDS))('denies creating the epoch as %s', async (_role, userId) => {
    expect(await isAllowed(setDoc(doc(getFirestore(userId), 'users/ada'), { epoch }))).toBe(false);
  });
});

describe('with a cloud copy', () => {
  beforeEach(async () => {
    await seedDocument('users/ada', { epoch });
    await seedDocument('users/ada/cardReaders/ben', { epoch, connectionId: '2' });
  });

  describe.each(Object.keys(VALID_DOCUMENTS))('%s', (path) => {
    const cases = Object.entries(USER_IDS).map(([role, userId]) => {
      const expected = ALLOWED_OPERATIONS[path][role] ?? [];
      return [role, expected.join(', ') || 'nothing', userId, expected];
    });

    it.each(cases)('allows the %s: %s', async (_role, _summary, userId, expected) => {
      expect(await listAllowedOperations(userId, path)).toEqual(expected);
    });
  });

  it.each(WRITABLE_PATHS)('denies an earlier epoch in %s', async (path) => {
    expect(await canOwnerWrite(path, { epoch: 'earlier' })).toBe(false);
  });

  it.each(WRITABLE_PATHS)('denies an unknown field in %s', async (path) => {
    expect(await canOwnerWrite(path, { pro: true })).toBe(false);
  });

  it.each([
    ['a first revision of 2', RECORD_PATH, { revision: 2 }],
    ['a time from the phone', RECORD_PATH, { updatedAt: new Date(0) }],
    ['json that is not a string', RECORD_PATH, { json: {} }],
    ['an oversized photo', PHOTO_PATH, { bytes: createBytes(PHOTO_FORMAT.maxBytes + 1) }],
    ['an oversized card', CARD_PATH, { json: 'a'.repeat(8_193) }],
    ['a malformed photoId', CARD_PATH, { photoId: '../photo' }],
  ])('denies %s', async (_name, path, changes) => {
    expect(await canOwnerWrite(path, changes)).toBe(false);
  });

  it.each([4, 5, 7])('denies revision %i over revision 5', async (revision) => {
    await seedDocument(RECORD_PATH, { ...VALID_DOCUMENTS[RECORD_PATH], revision: 5 });
    expect(await canOwnerWrite(RECORD_PATH, { revision })).toBe(false);
  });

  it.each(['records', 'photos', 'card', 'cardReaders'])(
    'denies a query of %s across users',
    async (name) => {
      expect(await isAllowed(getDocs(collectionGroup(getFirestore('ada'), name)))).toBe(false);
    },
  );
});
