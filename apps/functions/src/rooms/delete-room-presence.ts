import { getFirestore } from 'firebase-admin/firestore';

/**
 * Deletes the user's presence entries and the room documents that the user owns. Other users'
 * entries in those rooms stay.
 *
 * Call it after deleting the entitlement: until then, a phone can write them again.
 */
export async function deleteRoomPresence(userId: string): Promise<void> {
  const firestore = getFirestore();
  const snapshots = await Promise.all([
    firestore.collectionGroup('present').where('userId', '==', userId).select().get(),
    firestore.collection('rooms').where('ownerId', '==', userId).select().get(),
  ]);
  await Promise.all(snapshots.flatMap(({ docs }) => docs).map(({ ref }) => ref.delete()));
}
