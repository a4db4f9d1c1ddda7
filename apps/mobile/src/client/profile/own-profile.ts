import { getConnectionId, toIsoDateTime, type CardFields, type Profile } from '@wellmet/core';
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

/** `photo` is a new photo, null to remove the current one, or undefined to keep it. */
export async function saveOwnProfile(
  account: AccountContext,
  card: CardFields,
  photo?: EncodedPhoto | null,
): Promise<void> {
  const previous = getOwnProfile(account);
  let photoUri = photo === null ? undefined : previous?.photoUri;
  if (photo) {
    photoUri = await account.photos.addPhoto(photo.photoBytes);
    await account.photos.writePhoto(getThumbnailName(photoUri), photo.thumbnailBytes);
  }

  await account.records.profiles.save({
    ...previous,
    ...card,
    id: getOwnProfileId(account.userId),
    photoUri,
    version: (previous?.version ?? 0) + 1,
    updatedAt: toIsoDateTime(account.services.clock.getNowMs()),
  });

  if (previous?.photoUri && previous.photoUri !== photoUri) {
    await account.photos.deletePhoto(previous.photoUri);
    await account.photos.deletePhoto(getThumbnailName(previous.photoUri));
  }
}
