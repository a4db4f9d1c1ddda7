import { doc, getDoc, setDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { setUpRulesEnvironment } from './support/rules-environment';

const { getFirestore } = setUpRulesEnvironment();

describe.each([
  ['a signed-in user', 'ada'],
  ['a signed-out user', null],
])('a path without a rule, for %s', (_role, userId) => {
  it('denies a read', async () => {
    await expect(getDoc(doc(getFirestore(userId), 'other/ada'))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('denies a write', async () => {
    await expect(setDoc(doc(getFirestore(userId), 'other/ada'), {})).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
