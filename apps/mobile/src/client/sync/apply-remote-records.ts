import {
  createRecoveredRecord,
  reconcileRecord,
  type CollectionName,
  type RecoveredRecord,
  type RemoteRecord,
  type SyncValue,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { RecordChange } from '../storage/collection';
import { getSyncCollection } from './sync-collections';
import { deleteUnusedPhotos, getPhotoName } from './sync-photos';

/** Merges inside the collection's write queue, so that it overwrites no concurrent local edit. */
export async function applyRemoteRecords(
  account: AccountContext,
  collectionName: CollectionName,
  remoteRecords: readonly RemoteRecord[],
): Promise<void> {
  const { recoveredRecords } = account.records;
  const deferredRecords: RemoteRecord[] = [];
  const unsavedCopies: RecoveredRecord[] = [];
  const previousPhotoNames: string[] = [];

  await getSyncCollection(account, collectionName).writeRecords((recordsById) =>
    remoteRecords.flatMap((remote): RecordChange<SyncValue>[] => {
      const stored = recordsById.get(remote.id);
      const { record, displacedValue } = reconcileRecord(stored, remote);
      if (record === stored) return [];

      // A displaced value is overwritten only once its copy is stored.
      const copy = displacedValue && createRecoveredRecord(collectionName, displacedValue);
      if (copy && !recoveredRecords.get(copy.id)) {
        unsavedCopies.push(copy);
        deferredRecords.push(remote);
        return [];
      }
      const previousPhotoName = getPhotoName(account, collectionName, stored?.value);
      if (previousPhotoName) previousPhotoNames.push(previousPhotoName);
      return [[remote.id, record]];
    }),
  );
  await deleteUnusedPhotos(account, previousPhotoNames);

  if (deferredRecords.length === 0) return;
  await recoveredRecords.saveMany(unsavedCopies);
  await applyRemoteRecords(account, collectionName, deferredRecords);
}
