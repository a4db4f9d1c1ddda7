import { getRecordKey, isSameJson, parseCloudRecord, type CloudRecord } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { getOwnProfile, getOwnProfileId } from '../profile/own-profile';
import { applyRemoteRecords } from './apply-remote-records';
import { groupByCollection } from './sync-collections';
import type { SyncRun } from './sync-run';
import { getSyncState, updateSyncState } from './sync-state';

/** Merges what other phones have written since the stored cursor. */
export async function downloadChanges(run: SyncRun): Promise<void> {
  const { account, target } = run;
  // The app opens as soon as a profile exists, so a restore fetches the profile last.
  const profileKey = getRecordKey('profiles', getOwnProfileId(account.userId));
  const deferredKeys = getOwnProfile(account) ? [] : [profileKey];

  let completedCount = 0;
  let hasMore = true;
  while (hasMore) {
    const page = await run.getCloud().fetchChanges(target, getSyncState(account).changeCursor);
    if (page.records.length === 0) break;
    const records = page.records.filter(({ key }) => !deferredKeys.includes(key));
    await applyCloudRecords(account, records);
    await updateSyncState(account, { changeCursor: page.cursor });
    completedCount += page.records.length;
    run.reportProgress({ step: 'download', completedCount });
    hasMore = page.hasMore;
  }
  await downloadRecords(run, deferredKeys);
}

/** Merges the given records, whichever phone wrote them, and resolves with those that exist. */
export async function downloadRecords(
  run: SyncRun,
  keys: readonly string[],
): Promise<CloudRecord[]> {
  if (keys.length === 0) return [];
  const records = await run.getCloud().fetchRecords(run.account.userId, keys);
  await applyCloudRecords(run.account, records);
  return records;
}

async function applyCloudRecords(account: AccountContext, cloudRecords: readonly CloudRecord[]) {
  const { unreadableKeys: previousKeys = [] } = getSyncState(account);
  const unreadableKeys = new Set(previousKeys);
  const remoteRecords = cloudRecords.flatMap((cloudRecord) => {
    const remoteRecord = parseCloudRecord(cloudRecord);
    if (remoteRecord) unreadableKeys.delete(cloudRecord.key);
    else unreadableKeys.add(cloudRecord.key);
    return remoteRecord ?? [];
  });

  await updateSyncState(account, { isPhotoCheckPending: true });
  for (const [collectionName, group] of groupByCollection(remoteRecords)) {
    await applyRemoteRecords(account, collectionName, group);
  }
  if (!isSameJson([...unreadableKeys], previousKeys)) {
    await updateSyncState(account, { unreadableKeys: [...unreadableKeys] });
  }
}
