import {
  beginRecordUpload,
  getErrorCode,
  PHOTO_FORMAT,
  rebaseRecord,
  type SyncValue,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { RecordWrite } from '../services/cloud-records';
import type { RecordChange } from '../storage/collection';
import { createRecordWrite, getNewPhotoName, type RecordUpload } from './create-record-write';
import {
  getSyncCollection,
  groupByCollection,
  listPendingRecords,
  type PendingRecord,
} from './sync-collections';
import type { SyncRun } from './sync-run';

/** A record writes up to three documents, and a commit holds up to 500. */
const MAX_BATCH_RECORD_COUNT = 166;
/** Approximate. Keeps a batch within the request timeout on a slow mobile link. */
const MAX_BATCH_BYTES = 500_000;

/** Stops at the first batch that the server rejects, and resolves with that batch or else `[]`. */
export async function uploadPendingRecords(run: SyncRun): Promise<RecordWrite[]> {
  const { account, target } = run;
  const pendingRecords = listPendingRecords(account);
  const totalCount = pendingRecords.length;

  let completedCount = 0;
  while (completedCount < totalCount) {
    run.reportProgress({ step: 'upload', completedCount, totalCount });
    const batch = selectBatch(account, pendingRecords, completedCount);
    const uploads = await beginUploads(account, batch);
    const writes = await Promise.all(uploads.map((upload) => createRecordWrite(account, upload)));
    try {
      await run.getCloud().writeRecords(target, writes);
    } catch (error) {
      if (getErrorCode(error) === 'rejected') return writes;
      throw error;
    }
    await confirmUploads(account, uploads);
    completedCount += batch.length;
  }
  return [];
}

function selectBatch(account: AccountContext, records: PendingRecord[], startIndex: number) {
  const batch: PendingRecord[] = [];
  let byteCount = 0;
  for (const pending of records.slice(startIndex, startIndex + MAX_BATCH_RECORD_COUNT)) {
    if (byteCount >= MAX_BATCH_BYTES) break;
    batch.push(pending);
    byteCount += JSON.stringify(pending.record.value).length;
    if (getNewPhotoName(account, pending)) byteCount += PHOTO_FORMAT.maxBytes;
  }
  return batch;
}

/** Stores what is about to be sent, so that a lost response or a crash can be resolved later. */
async function beginUploads(account: AccountContext, batch: PendingRecord[]) {
  const writeId = account.services.random.createUuid();
  const uploads: RecordUpload[] = [];
  for (const [collectionName, group] of groupByCollection(batch)) {
    await getSyncCollection(account, collectionName).writeRecords((recordsById) =>
      group.flatMap(({ id, record: listedRecord }): RecordChange<SyncValue>[] => {
        const latestRecord = recordsById.get(id);
        // A deletion since the listing belongs elsewhere in the upload order: the next sync sends it.
        if (latestRecord?.isDeleted !== listedRecord.isDeleted) return [];
        const upload = { collectionName, id, ...beginRecordUpload(latestRecord, writeId) };
        uploads.push(upload);
        return [[id, upload.record]];
      }),
    );
  }
  return uploads;
}

/** A record that was edited during the request stays pending, with the sent value as its base. */
async function confirmUploads(account: AccountContext, uploads: RecordUpload[]) {
  for (const [collectionName, group] of groupByCollection(uploads)) {
    await getSyncCollection(account, collectionName).writeRecords((recordsById) =>
      group.map(({ id, record: sent }) => {
        const server = { value: sent.value, revision: sent.serverRevision + 1 };
        return [id, rebaseRecord(recordsById.get(id)?.value ?? null, server)];
      }),
    );
  }
}
