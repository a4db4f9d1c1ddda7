import type { CloudRecord } from '@wellmet/core';

/** One phone's membership of one cloud copy. */
export interface SyncTarget {
  userId: string;
  /** Identifies the cloud copy. The server rejects every write that carries another epoch. */
  epoch: string;
  deviceId: string;
}

export interface CloudPhoto {
  name: string;
  bytes: Uint8Array;
  thumbnailBytes?: Uint8Array;
}

export interface RecordWrite extends Pick<CloudRecord, 'key' | 'json' | 'revision'> {
  writeId: string;
  /** The server keeps its stored value of each of these two that is undefined. */
  createdRevision?: number;
  contentRevision?: number;
  /** The record's new photo, null to delete its photo, or undefined to keep it. */
  photo?: CloudPhoto | null;
  /** Lets `peerUserId` read the user's card. Null revokes the access of that connection. */
  cardReader?: { connectionId: string; peerUserId: string | null };
}

export interface ChangePage {
  records: CloudRecord[];
  /** Continues after `records`. Opaque to the caller. */
  cursor?: string;
  hasMore: boolean;
}

/** A user's card as their connections read it. */
export interface CloudCard {
  json: string;
  photoId?: string;
}

/**
 * The documents under `users/{userId}`. No call is answered from a cache or queued for later. Each
 * rejects with a CodedError: `rejected` when the security rules deny it, otherwise `unavailable`.
 * After `unavailable`, a write may or may not have been applied.
 */
export interface CloudRecords {
  /** Null when the user has no cloud copy. */
  fetchEpoch(userId: string): Promise<string | null>;
  /** The records after `cursor` whose last write came from another phone. */
  fetchChanges(target: SyncTarget, cursor: string | undefined): Promise<ChangePage>;
  /** Omits the keys that do not exist. */
  fetchRecords(userId: string, keys: readonly string[]): Promise<CloudRecord[]>;
  /** Atomic. Rejected unless each `revision` is the stored revision plus 1. */
  writeRecords(target: SyncTarget, writes: readonly RecordWrite[]): Promise<void>;
  fetchPhoto(userId: string, recordKey: string): Promise<CloudPhoto | null>;
  publishCard(target: SyncTarget, card: CloudCard, photoBytes?: Uint8Array): Promise<void>;
  withdrawCard(userId: string): Promise<void>;
  /** Both resolve with null when `ownerUserId` shares none with the signed-in user. */
  fetchCard(ownerUserId: string): Promise<CloudCard | null>;
  fetchCardPhoto(ownerUserId: string): Promise<Uint8Array | null>;
}
