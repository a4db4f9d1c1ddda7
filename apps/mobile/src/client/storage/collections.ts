import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  type CollectionName,
  type CollectionValue,
} from '@wellmet/core';
import type { StorageEntry } from '../services/key-value-storage';
import type { AccountStorage } from './account-storage';
import { createCollection, type Collection } from './collection';

export type Collections = { [Name in CollectionName]: Collection<CollectionValue<Name>> };

export function createCollections(
  storage: AccountStorage,
  entries: readonly StorageEntry[],
): Collections {
  const collections = COLLECTION_NAMES.map((name) => [
    name,
    createCollection<{ id: string }>(storage, entries, name, COLLECTION_SCHEMAS[name]),
  ]);
  return Object.fromEntries(collections);
}

export function countUnreadableRecords(collections: Collections): number {
  return COLLECTION_NAMES.reduce((count, name) => count + collections[name].unreadableCount, 0);
}
