import { computePhotoId, type ExchangePacket, type Profile } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { getOwnProfile, getThumbnailName } from '../profile/own-profile';

interface OutgoingPhoto {
  id: string;
  bytes: Uint8Array;
  /** Empty if the thumbnail's file is missing. */
  thumbnailBytes: Uint8Array;
}

/** The user's own card as other phones receive it. */
export interface OutgoingCard {
  profile: Profile;
  photo?: OutgoingPhoto;
}

/** The result reads and hashes each photo once, since a whole hall requests the preview. */
export function createOutgoingCardReader(account: AccountContext): () => Promise<OutgoingCard> {
  let cache: { photoName: string; photo: OutgoingPhoto } | undefined;

  async function readPhoto(photoName: string): Promise<OutgoingPhoto | undefined> {
    if (cache?.photoName === photoName) return cache.photo;
    const bytes = await account.photos.readPhoto(photoName);
    if (!bytes) return undefined;
    const thumbnailBytes = await account.photos.readPhoto(getThumbnailName(photoName));
    const photo = {
      id: computePhotoId(bytes),
      bytes,
      thumbnailBytes: thumbnailBytes ?? new Uint8Array(),
    };
    if (thumbnailBytes) cache = { photoName, photo };
    return photo;
  }

  return async function readOutgoingCard() {
    const ownProfile = getOwnProfile(account);
    if (!ownProfile) throw new Error(`userId ${account.userId} has no profile`);
    const { photoUri, ...profile } = ownProfile;
    // An unreadable photo must not prevent the exchange.
    const photo = photoUri ? await readPhoto(photoUri).catch(() => undefined) : undefined;
    return { profile, photo };
  };
}

export function toCardMessageFields({
  profile,
  photo,
}: OutgoingCard): Pick<ExchangePacket, 'profile' | 'profileVersion' | 'photoId'> {
  return { profile, profileVersion: profile.version, photoId: photo?.id };
}
