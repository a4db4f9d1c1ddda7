import {
  COLLECTION_NAMES,
  createCloudCopyResponseSchema,
  rebaseRecord,
  type SyncValue,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { RecordChange } from '../storage/collection';
import { callAccountFunction } from './call-account-function';
import { getSyncCollection } from './sync-collections';
import { getSyncState, SYNC_STATE, updateSyncState } from './sync-state';

/** Enables sync against the account's cloud copy, new or existing. No sync may be running. */
export async function joinCloudCopy(account: AccountContext): Promise<void> {
  const response = await callAccountFunction(account, 'createCloudCopy');
  const { epoch } = createCloudCopyResponseSchema.parse(response);
  if (getSyncState(account).cloudCopy?.epoch === epoch) {
    return updateSyncState(account, { isEnabled: true, isCardWithdrawalPending: false });
  }

  // The new epoch is stored last, so that the next attempt repeats an interrupted reset.
  await resetServerRevisions(account);
  const cloudCopy = { epoch, deviceId: account.services.random.createUuid() };
  const installedAtMs = await account.services.installation.getInstalledAtMs();
  await account.localValues.set(SYNC_STATE, {
    isEnabled: true,
    wasOffered: true,
    cloudCopy,
    installedAtMs,
  });
}

/** The revisions of an earlier cloud copy mean nothing to a new one. */
async function resetServerRevisions(account: AccountContext) {
  for (const collectionName of COLLECTION_NAMES) {
    await getSyncCollection(account, collectionName).writeRecords((recordsById) =>
      [...recordsById]
        .filter(([, record]) => record.serverRevision > 0 || record.unconfirmedWrites)
        .map(([id, { value }]): RecordChange<SyncValue> => [
          id,
          rebaseRecord(value, { value: null, revision: 0 }),
        ]),
    );
  }
}
