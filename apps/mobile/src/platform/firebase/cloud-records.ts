import type { CloudRecord } from '@wellmet/core';
import {
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { CloudRecords } from '../../client/services/cloud-records';
import { createCloudCards } from './cloud-cards';
import type { FirebaseClients } from './firebase-clients';
import { awaitResponse, fetchMatchingDocuments, getUserCollection } from './user-documents';
import { writeCloudRecords } from './write-cloud-records';

const PAGE_SIZE = 300;

/** The security rules guarantee the types of these fields. */
function toCloudRecord(snapshot: QueryDocumentSnapshot): CloudRecord {
  const { json, revision, createdRevision = 0, contentRevision = 0, writeIds } = snapshot.data();
  return {
    key: snapshot.id,
    json,
    revision,
    createdRevision,
    contentRevision,
    writeIds: Object.values(writeIds),
  };
}

/** Holds every sort key, because all documents of one batch have the same `updatedAt`. */
function encodeCursor(snapshot: QueryDocumentSnapshot): string {
  const { updatedAt, deviceId } = snapshot.data();
  return JSON.stringify([updatedAt.seconds, updatedAt.nanoseconds, deviceId, snapshot.id]);
}

function decodeCursor(cursor: string): QueryConstraint {
  const [seconds, nanoseconds, deviceId, key] = JSON.parse(cursor);
  return startAfter(new Timestamp(seconds, nanoseconds), deviceId, key);
}

export function createCloudRecords({ firestore }: FirebaseClients): CloudRecords {
  return {
    ...createCloudCards(firestore),
    async fetchEpoch(userId) {
      const snapshot = await awaitResponse(getDocFromServer(doc(firestore, 'users', userId)));
      return snapshot.get('epoch') ?? null;
    },
    async fetchChanges({ userId, deviceId }, cursor) {
      const changes = query(
        getUserCollection(firestore, userId, 'records'),
        where('deviceId', '!=', deviceId),
        orderBy('updatedAt'),
        orderBy('deviceId'),
        orderBy(documentId()),
        ...(cursor ? [decodeCursor(cursor)] : []),
        limit(PAGE_SIZE),
      );
      const { docs } = await awaitResponse(getDocsFromServer(changes));
      const lastSnapshot = docs.at(-1);
      return {
        records: docs.map(toCloudRecord),
        cursor: lastSnapshot ? encodeCursor(lastSnapshot) : cursor,
        hasMore: docs.length === PAGE_SIZE,
      };
    },
    async fetchRecords(userId, keys) {
      const records = getUserCollection(firestore, userId, 'records');
      return (await fetchMatchingDocuments(records, documentId(), keys)).map(toCloudRecord);
    },
    writeRecords: (target, writes) => writeCloudRecords(firestore, target, writes),
    async fetchPhoto(userId, recordKey) {
      const reference = doc(getUserCollection(firestore, userId, 'photos'), recordKey);
      const data = (await awaitResponse(getDocFromServer(reference))).data();
      if (!data) return null;
      return {
        name: data.name,
        bytes: data.bytes.toUint8Array(),
        thumbnailBytes: data.thumbnailBytes?.toUint8Array(),
      };
    },
  };
}
