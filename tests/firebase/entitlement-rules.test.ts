import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpRulesEnvironment } from './support/rules-environment';

const { getFirestore, seedDocument } = setUpRulesEnvironment();

const ENTITLEMENT = { pro: true, expiresAt: new Date('2099-01-01') };
const DENIED = { code: 'permission-denied' };

const getReference = (userId, path = 'entitlements/ada') => doc(getFirestore(userId), path);

describe.each([
  ['its owner', 'ada'],
  ['another user', 'ben'],
  ['a signed-out user', null],
])('writing an entitlement, as %s', (_role, userId) => {
  it('denies a create', async () => {
    await expect(setDoc(getReference(userId), ENTITLEMENT)).rejects.toMatchObject(DENIED);
  });

  it('denies an update', async () => {
    await seedDocument('entitlements/ada', { pro: false });
    await expect(updateDoc(getReference(userId), ENTITLEMENT)).rejects.toMatchObject(DENIED);
  });

  it('denies a delete', async () => {
    await seedDocument('entitlements/ada', ENTITLEMENT);
    await expect(deleteDoc(getReference(userId))).rejects.toMatchObject(DENIED);
  });
});

describe('reading an entitlement', () => {
  beforeEach(() => seedDocument('entitlements/ada', ENTITLEMENT));

  it('is allowed for its owner', async () => {
    expect((await getDoc(getReference('ada'))).get('pro')).toBe(true);
  });

  it.each(['ben', null])('is denied for userId %s', async (userId) => {
    await expect(getDoc(getReference(userId))).rejects.toMatchObject(DENIED);
  });

  it('is denied for the whole collection', async () => {
    const entitlements = collection(getFirestore('ada'), 'entitlements');
    await expect(getDocs(entitlements)).rejects.toMatchObject(DENIED);
  });
});

describe('a subscription record', () => {
  const path = 'subscriptions/Production-1';

  it('cannot be read', async () => {
    await expect(getDoc(getReference('ada', path))).rejects.toMatchObject(DENIED);
  });

  it('cannot be written', async () => {
    await expect(setDoc(getReference('ada', path), {})).rejects.toMatchObject(DENIED);
  });
});
