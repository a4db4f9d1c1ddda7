import { Bytes, doc, serverTimestamp, type Firestore } from 'firebase/firestore';
import type { CloudPhoto, RecordWrite, SyncTarget } from '../../client/services/cloud-records';
import { commitWrites, fetchMatchingDocuments, getUserCollection } from './user-documents';

function toPhotoFields({ name, bytes, thumbnailBytes }: CloudPhoto) {
  return {
    name,
    bytes: Bytes.fromUint8Array(bytes),
    thumbnailBytes: thumbnailBytes && Bytes.fromUint8Array(thumbnailBytes),
  };
}

export async function writeCloudRecords(
  firestore: Firestore,
  { userId, epoch, deviceId }: SyncTarget,
  writes: readonly RecordWrite[],
): Promise<void> {
  const records = getUserCollection(firestore, userId, 'records');
  const photos = getUserCollection(firestore, userId, 'photos');
  const cardReaders = getUserCollection(firestore, userId, 'cardReaders');

  // A tombstone has no peerUserId, so its reader document is found by a query.
  const revokedIds = writes.flatMap(({ cardReader }) =>
    cardReader?.peerUserId === null ? cardReader.connectionId : [],
  );
  const revokedReaders = await fetchMatchingDocuments(cardReaders, 'connectionId', revokedIds);

  await commitWrites(firestore, (transaction) => {
    for (const { key, writeId, photo, cardReader, ...fields } of writes) {
      const writeIds = { [deviceId]: writeId };
      // `merge` keeps the other phones' entries in `writeIds`.
      transaction.set(
        doc(records, key),
        { ...fields, epoch, deviceId, writeIds, updatedAt: serverTimestamp() },
        { merge: true },
      );
      if (photo) transaction.set(doc(photos, key), { ...toPhotoFields(photo), epoch });
      if (photo === null) transaction.delete(doc(photos, key));
      if (cardReader?.peerUserId) {
        const { connectionId, peerUserId } = cardReader;
        transaction.set(doc(cardReaders, peerUserId), { connectionId, epoch });
      }
    }
    for (const { ref } of revokedReaders) transaction.delete(ref);
  });
}
