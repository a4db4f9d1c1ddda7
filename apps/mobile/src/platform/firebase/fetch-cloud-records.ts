import type { CloudRecord } from '@wellmet/core';
import {
  documentId,
  endBefore,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { ChangePage, SyncTarget } from '../../client/services/cloud-records';
import { awaitResponse, fetchMatchingDocuments, getUserCollection } from './user-documents';

const PAGE_SIZE = 300;

/**
 * By deviceId, the last fetched record. `updatedAt` is the time of the request, not of the commit,
 * so it is in commit order only among the writes of one device.
 */
type DeviceCursors = Record<string, { seconds: number; nanoseconds: number; key: string }>;

export async function fetchCloudRecords(
  firestore: Firestore,
  userId: string,
  keys: readonly string[],
): Promise<CloudRecord[]> {
  const records = getUserCollection(firestore, userId, 'records');
  return (await fetchMatchingDocuments(records, documentId(), keys)).map(toCloudRecord);
}

export async function fetchCloudChanges(
  firestore: Firestore,
  target: SyncTarget,
  cursor = '{}',
): Promise<ChangePage> {
  const cursors: DeviceCursors = JSON.parse(cursor);
  const queries = createChangeQueries(firestore, target, cursors);
  const requests = queries.map((changes) => getDocsFromServer(changes));
  const pages = await awaitResponse(Promise.all(requests));
  const snapshots = pages.flatMap(({ docs }) => docs);
  for (const snapshot of snapshots) {
    const { seconds, nanoseconds } = snapshot.get('updatedAt');
    cursors[snapshot.get('deviceId')] = { seconds, nanoseconds, key: snapshot.id };
  }
  return {
    records: snapshots.map(toCloudRecord),
    cursor: JSON.stringify(cursors),
    hasMore: pages.some(({ size }) => size === PAGE_SIZE),
  };
}

/**
 * Each query runs from one known deviceId to the next, so it also finds the new devices between
 * them. The own device has no cursor, which skips all of its records.
 */
function createChangeQueries(firestore: Firestore, target: SyncTarget, cursors: DeviceCursors) {
  const sortedRecords = query(
    getUserCollection(firestore, target.userId, 'records'),
    orderBy('deviceId'),
    orderBy('updatedAt'),
    orderBy(documentId()),
    limit(PAGE_SIZE),
  );
  // The empty string sorts before every deviceId.
  const deviceIds = ['', target.deviceId, ...Object.keys(cursors)].sort();
  return deviceIds.map((deviceId, index) => {
    const cursor = cursors[deviceId];
    const start = cursor
      ? startAfter(deviceId, new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.key)
      : startAfter(deviceId);
    const nextDeviceId = deviceIds[index + 1];
    return query(sortedRecords, start, ...(nextDeviceId ? [endBefore(nextDeviceId)] : []));
  });
}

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
