import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

function getUserReference(userId: string) {
  return getFirestore().collection('users').doc(userId);
}

/** Deletes everything under `users/{userId}`. Idempotent. */
export async function deleteCloudCopy(userId: string): Promise<void> {
  const reference = getUserReference(userId);
  // From here on the rules reject every write, also one that is already in flight.
  await reference.set({ epoch: null });
  for (const collection of await reference.listCollections()) {
    await getFirestore().recursiveDelete(collection);
  }
  // Last, so that a null epoch marks a deletion that did not finish.
  await reference.delete();
}

/** Resolves with the epoch of the user's cloud copy, and starts an empty copy if none exists. */
export async function getOrCreateEpoch(userId: string): Promise<string> {
  const reference = getUserReference(userId);
  if ((await reference.get()).get('epoch') === null) await deleteCloudCopy(userId);

  return getFirestore().runTransaction(async (transaction) => {
    const storedEpoch: string | null | undefined = (await transaction.get(reference)).get('epoch');
    if (storedEpoch) return storedEpoch;
    if (storedEpoch === null) {
      throw new HttpsError('aborted', `the cloud copy of userId ${userId} is being deleted`);
    }
    const epoch = randomUUID();
    transaction.set(reference, { epoch });
    return epoch;
  });
}
