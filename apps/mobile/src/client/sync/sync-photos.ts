import {
  getRecordKey,
  type CollectionName,
  type Connection,
  type Profile,
  type SyncValue,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { getThumbnailName } from '../profile/own-profile';
import type { CloudPhoto } from '../services/cloud-records';
import { getSyncCollection } from './sync-collections';
import type { SyncRun } from './sync-run';
import { getSyncState, updateSyncState } from './sync-state';

const PHOTO_COLLECTION_NAMES = ['profiles', 'connections'] as const;
const PARALLEL_DOWNLOAD_COUNT = 10;

interface MissingPhoto {
  key: string;
  serverRevision: number;
  photoName: string;
}

/** Undefined when `value` has no photo or names a malformed one. */
export function getPhotoName(
  account: AccountContext,
  collectionName: CollectionName,
  value: SyncValue | null | undefined,
): string | undefined {
  let card: Profile | undefined;
  if (value && collectionName === 'profiles') card = value as Profile;
  if (value && collectionName === 'connections') card = (value as Connection).cardSnapshot;
  return card?.photoUri && account.photos.getPhotoUri(card.photoUri) ? card.photoUri : undefined;
}

export async function readCloudPhoto(
  { photos }: AccountContext,
  name: string,
): Promise<CloudPhoto | null> {
  const bytes = await photos.readPhoto(name);
  if (!bytes) return null;
  const thumbnailBytes = (await photos.readPhoto(getThumbnailName(name))) ?? undefined;
  return { name, bytes, thumbnailBytes };
}

/** Deletes those of `photoNames` that no record uses. */
export async function deleteUnusedPhotos(
  account: AccountContext,
  photoNames: readonly string[],
): Promise<void> {
  if (photoNames.length === 0) return;
  const { profiles, connections } = account.records;
  const cards = [...profiles.getAll(), ...connections.getAll().map((value) => value.cardSnapshot)];
  const usedNames = new Set(cards.map(({ photoUri }) => photoUri));
  for (const photoName of photoNames.filter((name) => !usedNames.has(name))) {
    await account.photos.deletePhoto(photoName);
    await account.photos.deletePhoto(getThumbnailName(photoName));
  }
}

/** Derives its work from the records, so an interrupted download continues at the next sync. */
export async function downloadMissingPhotos(run: SyncRun): Promise<void> {
  if (!getSyncState(run.account).isPhotoCheckPending) return;
  const missingPhotos = listMissingPhotos(run);
  const totalCount = missingPhotos.length;
  try {
    for (let index = 0; index < totalCount; index += PARALLEL_DOWNLOAD_COUNT) {
      run.reportProgress({ step: 'photos', completedCount: index, totalCount });
      const batch = missingPhotos.slice(index, index + PARALLEL_DOWNLOAD_COUNT);
      await Promise.all(batch.map((photo) => downloadPhoto(run, photo)));
    }
  } finally {
    // The user may have deleted a connection before its photo arrived.
    const photoNames = missingPhotos.map(({ photoName }) => photoName);
    await deleteUnusedPhotos(run.account, photoNames);
  }
  await updateSyncState(run.account, { isPhotoCheckPending: false });
}

function listMissingPhotos({ account, cache }: SyncRun): MissingPhoto[] {
  const missingPhotos: MissingPhoto[] = [];
  for (const collectionName of PHOTO_COLLECTION_NAMES) {
    const { recordsById } = getSyncCollection(account, collectionName).store.getState();
    recordsById.forEach(({ value, serverRevision }, id) => {
      const key = getRecordKey(collectionName, id);
      if (cache.checkedPhotoRevisions.get(key) === serverRevision) return;
      const photoName = getPhotoName(account, collectionName, value);
      if (photoName && !account.photos.hasPhoto(photoName)) {
        missingPhotos.push({ key, serverRevision, photoName });
      } else {
        cache.checkedPhotoRevisions.set(key, serverRevision);
      }
    });
  }
  return missingPhotos;
}

async function downloadPhoto(run: SyncRun, { key, serverRevision, photoName }: MissingPhoto) {
  const { photos, userId } = run.account;
  const photo = await run.getCloud().fetchPhoto(userId, key);
  if (photo?.name === photoName) {
    // The thumbnail first, because the photo's file marks the download as complete.
    if (photo.thumbnailBytes) {
      await photos.writePhoto(getThumbnailName(photoName), photo.thumbnailBytes);
    }
    await photos.writePhoto(photoName, photo.bytes);
  }
  run.cache.checkedPhotoRevisions.set(key, serverRevision);
}
