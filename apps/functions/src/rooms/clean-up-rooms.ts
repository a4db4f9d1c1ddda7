import { DAY_MS, PRESENCE_MAX_AGE_MS } from '@wellmet/core';
import { getFirestore, GrpcStatus, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

/** Until then, a typed code is answered with "ended" instead of "not found". */
const ROOM_RETENTION_MS = DAY_MS;

/** Keeps a document that was written after it was read, such as an entry with a new heartbeat. */
export async function deleteUnchangedDocuments(documents: QueryDocumentSnapshot[]): Promise<void> {
  const writer = getFirestore().bulkWriter();
  const deletions = documents.map(({ ref, updateTime }) =>
    writer.delete(ref, { lastUpdateTime: updateTime }).catch((error: { code: GrpcStatus }) => {
      if (![GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(error.code)) throw error;
    }),
  );
  await Promise.all([...deletions, writer.close()]);
}

export const cleanUpRooms = onSchedule(
  { schedule: 'every 30 minutes', timeoutSeconds: 540 },
  async () => {
    const firestore = getFirestore();
    const staleEntries = firestore
      .collectionGroup('present')
      .where('lastSeenAt', '<=', new Date(Date.now() - PRESENCE_MAX_AGE_MS));
    const endedRooms = firestore
      .collection('rooms')
      .where('endAt', '<=', new Date(Date.now() - ROOM_RETENTION_MS));
    for (const query of [staleEntries, endedRooms])
      await deleteUnchangedDocuments((await query.select().get()).docs);
  },
);
