import { getConnectionId } from '@wellmet/core';
import { getFirestore } from 'firebase-admin/firestore';

/** Deletes the documents, in other users' cloud copies, that let `userId` read their cards. */
export async function deleteCardAccess(userId: string): Promise<void> {
  const { docs } = await getFirestore()
    .collectionGroup('cardReaders')
    .where('connectionId', '==', getConnectionId(userId))
    .select()
    .get();
  const writer = getFirestore().bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
