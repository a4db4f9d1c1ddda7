import { CodedError, getErrorCode } from '@wellmet/core';
import {
  collection,
  getDocsFromServer,
  query,
  runTransaction,
  where,
  type CollectionReference,
  type FieldPath,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase/firestore';
import { awaitRequest } from './request-timeout';

/** Long enough for a full upload batch on a slow mobile link. */
const REQUEST_TIMEOUT_MS = 60_000;
const MAX_IN_FILTER_VALUE_COUNT = 30;

export function getUserCollection(
  firestore: Firestore,
  userId: string,
  name: 'records' | 'photos' | 'card' | 'cardReaders',
): CollectionReference {
  return collection(firestore, 'users', userId, name);
}

/** Adds the timeout and the error codes that CloudRecords specifies. */
export async function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await awaitRequest(request, REQUEST_TIMEOUT_MS);
  } catch (cause) {
    const firebaseCode = getErrorCode(cause);
    const code = firebaseCode === 'permission-denied' ? 'rejected' : 'unavailable';
    throw new CodedError(code, `Firestore request failed with ${firebaseCode}`, { cause });
  }
}

/**
 * Uses a transaction without reads instead of `writeBatch`. The SDK queues a batch: it would show
 * in reads before the server has accepted it, and be sent after the user has turned sync off.
 */
export function commitWrites(
  firestore: Firestore,
  addWrites: (transaction: Transaction) => void,
): Promise<void> {
  return awaitResponse(
    runTransaction(firestore, async (transaction) => addWrites(transaction), { maxAttempts: 1 }),
  );
}

export async function fetchMatchingDocuments(
  documents: CollectionReference,
  field: string | FieldPath,
  values: readonly string[],
): Promise<QueryDocumentSnapshot[]> {
  const requests = [];
  for (let index = 0; index < values.length; index += MAX_IN_FILTER_VALUE_COUNT) {
    const filter = where(field, 'in', values.slice(index, index + MAX_IN_FILTER_VALUE_COUNT));
    requests.push(getDocsFromServer(query(documents, filter)));
  }
  return (await awaitResponse(Promise.all(requests))).flatMap(({ docs }) => docs);
}
