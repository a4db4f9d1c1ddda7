import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  mergeRecordValues,
  type CollectionName,
  type Connection,
  type RecoveredRecord,
  type SyncValue,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { getSyncCollection } from './sync-collections';

interface RestorableValue {
  collectionName: CollectionName;
  value: SyncValue;
}

/** Undefined for a meetup or reminder whose connection is deleted, or for text without a record. */
export function getRestorableValue(
  account: AccountContext,
  recovered: RecoveredRecord,
): RestorableValue | undefined {
  const collectionName = COLLECTION_NAMES.find((name) => name === recovered.collectionName);
  const value: SyncValue | undefined =
    collectionName && COLLECTION_SCHEMAS[collectionName].safeParse(recovered.value).data;
  if (!collectionName || !value) return undefined;

  if (collectionName === 'connections') {
    // The photo was deleted with the connection. The next card refresh fetches it again.
    const cardSnapshot = { ...(value as Connection).cardSnapshot, photoUri: undefined };
    return { collectionName, value: { ...value, cardSnapshot } };
  }
  const { connectionId } = value;
  const isOrphan =
    typeof connectionId === 'string' && !account.records.connections.get(connectionId);
  return isOrphan ? undefined : { collectionName, value };
}

/** Creates the record again, or merges into it if the user has done so in the meantime. */
export async function restoreRecoveredRecord(
  account: AccountContext,
  recovered: RecoveredRecord,
): Promise<void> {
  const restorable = getRestorableValue(account, recovered);
  if (!restorable) return;
  const { collectionName, value } = restorable;
  const collection = getSyncCollection(account, collectionName);
  if (collection.get(value.id)) {
    await collection.update(value.id, (current) =>
      mergeRecordValues(collectionName, { base: undefined, local: value, remote: current }),
    );
  } else {
    await collection.save(value);
  }
  await account.records.recoveredRecords.delete(recovered.id);
}
