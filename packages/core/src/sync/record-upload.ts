import type { StoredRecord } from '../records/stored-record';
import { isSameJson, type SyncValue } from './sync-value';

/** If an older write is accepted after all, it is merged like another phone's. */
const MAX_UNCONFIRMED_WRITE_COUNT = 5;

export type SyncRecord = StoredRecord<SyncValue>;

/** False for the tombstone of a record that was never sent: the server has nothing to delete. */
export function needsUpload(record: SyncRecord): boolean {
  if (!record.isPending) return false;
  return !record.isDeleted || record.serverRevision > 0 || record.unconfirmedWrites !== undefined;
}

/** The record to store before its value is sent. Sending the same value again reuses its id. */
export function beginRecordUpload(
  record: SyncRecord,
  newWriteId: string,
): { record: SyncRecord; writeId: string } {
  const { value, unconfirmedWrites: earlierWrites = [] } = record;
  const sameWrite = earlierWrites.find((write) => isSameJson(write.value, value));
  if (sameWrite) return { record, writeId: sameWrite.id };

  const writes = [...earlierWrites, { id: newWriteId, value }];
  return {
    record: { ...record, unconfirmedWrites: writes.slice(-MAX_UNCONFIRMED_WRITE_COUNT) },
    writeId: newWriteId,
  };
}

/** The record that holds `value` locally while the server is known to hold `server`. */
export function rebaseRecord(
  value: SyncValue | null,
  server: { value: SyncValue | null; revision: number },
): SyncRecord {
  const isPending = !isSameJson(value, server.value);
  return {
    value,
    baseValue: isPending && value !== null ? server.value : null,
    serverRevision: server.revision,
    isPending,
    isDeleted: value === null,
  };
}
