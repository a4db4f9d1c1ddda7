import { parseJson } from '../common';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS, type CollectionName } from '../records/collections';
import type { SyncValue } from './sync-value';

/** What a merge needs to know of the revisions that a phone never saw. */
interface RecordHistory {
  revision: number;
  /** The last revision that created the record, or created it again after a deletion. */
  createdRevision: number;
  /** The last revision for which `hasNewContent` was true. */
  contentRevision: number;
  /** The id of each phone's last accepted write. */
  writeIds: string[];
}

/** A record as the server stores it. */
export interface CloudRecord extends RecordHistory {
  key: string;
  /** Null in a tombstone. */
  json: string | null;
}

export interface RemoteRecord extends RecordHistory {
  collectionName: CollectionName;
  id: string;
  value: SyncValue | null;
}

/** Unique within an account, and valid as a Firestore document id. */
export function getRecordKey(collectionName: CollectionName, id: string): string {
  return `${collectionName}.${encodeURIComponent(id)}`;
}

/** Undefined for a collection or a shape that this version of the app does not know. */
export function parseCloudRecord({ key, json, ...history }: CloudRecord): RemoteRecord | undefined {
  const collectionName = COLLECTION_NAMES.find((name) => key.startsWith(`${name}.`));
  if (!collectionName) return undefined;
  const id = decodeURIComponent(key.slice(collectionName.length + 1));
  if (json === null) return { ...history, collectionName, id, value: null };

  const value = COLLECTION_SCHEMAS[collectionName].safeParse(parseJson(json)).data;
  return value?.id === id ? { ...history, collectionName, id, value } : undefined;
}
