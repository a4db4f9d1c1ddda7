import {
  getConnectionId,
  mergeOwnCardEdit,
  toIsoDateTime,
  type CardFields,
  type Profile,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { EncodedPhoto } from './pick-photo';

/** Derived from the user id, so that all phones of an account edit the same record. */
export function getOwnProfileId(userId: string): string {
  return getConnectionId(userId);
}

/** The `profiles` collection holds one record: the user's own. Undefined before Profile Setup. */
export function getOwnProfile(account: AccountContext): Profile | undefined {
  return account.records.profiles.getAll()[0];
}

/** The own photo has a 96 px thumbnail under this name, for nearby previews and rooms. */
export function getThumbnailName(photoName: string): string {
  return `thumbnail-${photoName}`;
}

/**
 * `photo` is a new photo, null to remove the current one, or undefined to keep it. Keeps what sync
 * has changed since the editor loaded `initial`.
 */
export async function saveOwnProfile(
  account: AccountContext,
  card: CardFields,
  photo?: EncodedPhoto | null,
  initial?: CardFields,
): Promise<void> {
  let newPhotoUri: string | undefined;
  if (photo) {
    newPhotoUri = await account.photos.addPhoto(photo.photoBytes);
    await account.photos.writePhoto(getThumbnailName(newPhotoUri), photo.thumbnailBytes);
  }

  const applyEdit = (current?: Profile): Profile => ({
    ...current,
    ...(current ? mergeOwnCardEdit({ initial, edited: card, current }) : card),
    id: getOwnProfileId(account.userId),
    photoUri: photo === undefined ? current?.photoUri : newPhotoUri,
    version: (current?.version ?? 0) + 1,
    updatedAt: toIsoDateTime(account.services.clock.getNowMs()),
  });
  const previous = getOwnProfile(account);
  if (previous) await account.records.profiles.update(previous.id, applyEdit);
  else await account.records.profiles.save(applyEdit());

  if (previous?.photoUri && previous.photoUri !== getOwnProfile(account)?.photoUri) {
    await account.photos.deletePhoto(previous.photoUri);
    await account.photos.deletePhoto(getThumbnailName(previous.photoUri));
  }
}
