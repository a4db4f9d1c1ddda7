import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

function getUserReference(userId: string) {
  return getFirestore().collection('users').doc(userId);
}

/** Deletes everything under `users/{userId}`. Idempotent. */
export async function deleteCloudCopy(userId: string): Promise<void> {
  const reference = getUserReference(userId);
  // No phone is given this epoch, so the rules now reject their writes, also those in flight.
  await reference.set({ epoch: randomUUID(), isDeleting: true });
  for (const collection of await reference.listCollections()) {
    await getFirestore().recursiveDelete(collection);
  }
  // Last, so that after a failure a phone still finds the copy and offers to remove it.
  await reference.delete();
}

/** Resolves with the epoch of the user's cloud copy, and starts an empty copy if none exists. */
export async function getOrCreateEpoch(userId: string): Promise<string> {
  const reference = getUserReference(userId);
  if ((await reference.get()).get('isDeleting')) await deleteCloudCopy(userId);

  return getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.get('isDeleting')) {
      throw new HttpsError('aborted', `the cloud copy of userId ${userId} is being deleted`);
    }
    if (snapshot.exists) return snapshot.get('epoch');
    const epoch = randomUUID();
    transaction.set(reference, { epoch });
    return epoch;
  });
}
