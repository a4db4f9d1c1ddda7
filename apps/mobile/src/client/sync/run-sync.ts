import { CodedError, toIsoDateTime } from '@wellmet/core';
import type { RecordWrite } from '../services/cloud-records';
import { downloadChanges, downloadRecords } from './download-records';
import { publishOwnCard } from './publish-own-card';
import { refreshNextCloudCards } from './refresh-cloud-cards';
import { repairReferences } from './repair-references';
import { downloadMissingPhotos } from './sync-photos';
import type { SyncRun } from './sync-run';
import { getSyncState, updateSyncState } from './sync-state';
import { uploadPendingRecords } from './upload-records';

/** One sync. Every step is idempotent, so the next run continues one that failed or crashed. */
export async function runSync(run: SyncRun, shouldCheckCards: boolean): Promise<void> {
  const { account, cache } = run;
  await syncRecords(run);
  await downloadMissingPhotos(run);
  // Another phone withdraws the card when it turns sync off.
  if (shouldCheckCards) cache.publishedCard = undefined;
  await publishOwnCard(run);
  const lastSyncedAt = toIsoDateTime(account.services.clock.getNowMs());
  await updateSyncState(account, { lastSyncedAt });
  if (shouldCheckCards) await refreshNextCloudCards(run);
}

async function syncRecords(run: SyncRun) {
  let rejectedWrites: RecordWrite[] = [];
  do {
    await verifyEpoch(run);
    if (rejectedWrites.length > 0) await downloadConflicts(run, rejectedWrites);
    await retryUnreadableRecords(run);
    await downloadChanges(run);
    await repairReferences(run.account);
    rejectedWrites = await uploadPendingRecords(run);
  } while (rejectedWrites.length > 0);
}

/** A removed cloud copy is never started again without the user's consent. */
async function verifyEpoch({ account, target, getCloud }: SyncRun) {
  const epoch = await getCloud().fetchEpoch(account.userId);
  if (epoch === target.epoch) return;
  // The user may have turned sync off and removed the copy on this phone during the request.
  const wasCloudCopyRemoved = getSyncState(account).isEnabled;
  await updateSyncState(account, { isEnabled: false, cloudCopy: undefined, wasCloudCopyRemoved });
  throw new CodedError('syncStopped', `server epoch ${epoch} is not epoch ${target.epoch}`);
}

/** Finds this phone's own writes too, whose response was lost and which `fetchChanges` omits. */
async function downloadConflicts(run: SyncRun, rejectedWrites: RecordWrite[]) {
  const sentRevisions = new Map(rejectedWrites.map(({ key, revision }) => [key, revision]));
  const records = await downloadRecords(run, [...sentRevisions.keys()]);
  const hasConflict = records.some(
    ({ key, revision }) => revision >= (sentRevisions.get(key) ?? 0),
  );
  if (!hasConflict) {
    throw new CodedError('rejected', `${sentRevisions.size} writes rejected without a conflict`);
  }
}

/** An update of the app may have made them readable. */
async function retryUnreadableRecords(run: SyncRun) {
  if (run.cache.hasRetriedUnreadableRecords) return;
  await downloadRecords(run, getSyncState(run.account).unreadableKeys ?? []);
  run.cache.hasRetriedUnreadableRecords = true;
}
