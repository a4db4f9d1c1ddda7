import {
  COLLECTION_NAMES,
  getRecordKey,
  needsUpload,
  type CollectionName,
  type SyncRecord,
  type SyncValue,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { Collection } from '../storage/collection';
import { getSyncState } from './sync-state';

export interface PendingRecord {
  collectionName: CollectionName;
  id: string;
  record: SyncRecord;
}

/** Erases the value type. The caller must write only values that match the collection's schema. */
export function getSyncCollection(
  account: AccountContext,
  collectionName: CollectionName,
): Collection<SyncValue> {
  return account.records[collectionName] as Collection<SyncValue>;
}

/**
 * In upload order: values before the values that refer to them, and tombstones after. Another phone
 * that syncs in the middle of an upload then finds no reference to a missing record.
 */
export function listPendingRecords(account: AccountContext): PendingRecord[] {
  const unreadableKeys = new Set(getSyncState(account).unreadableKeys);
  const values: PendingRecord[] = [];
  const tombstones: PendingRecord[] = [];
  for (const collectionName of COLLECTION_NAMES) {
    const { recordsById } = getSyncCollection(account, collectionName).store.getState();
    recordsById.forEach((record, id) => {
      if (!needsUpload(record) || unreadableKeys.has(getRecordKey(collectionName, id))) return;
      (record.isDeleted ? tombstones : values).push({ collectionName, id, record });
    });
  }
  return [...values, ...tombstones.reverse()];
}

/** In the order of COLLECTION_NAMES, without empty groups. */
export function groupByCollection<Item extends { collectionName: CollectionName }>(
  items: readonly Item[],
): [CollectionName, Item[]][] {
  return COLLECTION_NAMES.map((name): [CollectionName, Item[]] => [
    name,
    items.filter(({ collectionName }) => collectionName === name),
  ]).filter(([, group]) => group.length > 0);
}
