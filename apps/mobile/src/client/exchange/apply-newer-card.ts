import { findChangedCardFields, type Connection, type Profile } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { recordCardChange } from './card-notices';
import { getConnectionPhotoName } from './connection-photo';

export interface PeerCard {
  /** Validated by `receivedProfileSchema`. */
  profile: Profile;
  /** `computePhotoId` of the card's photo. Absent when the card has none. */
  photoId?: string;
}

/**
 * Replaces an unblocked connection's card if `profile` has a higher version, and records what
 * changed. The caller has authenticated the sender. A replaced photo stays on the card until the
 * caller passes the new one to `saveConnectionPhoto`.
 */
export async function applyNewerCard(
  account: AccountContext,
  connectionId: string,
  { profile, photoId }: PeerCard,
): Promise<void> {
  const { connections, blocks } = account.records;
  const isOutdated = ({ cardSnapshot }: Connection) => cardSnapshot.version < profile.version;
  const saved = connections.get(connectionId);
  if (!saved || !isOutdated(saved) || blocks.get(connectionId)) return;

  const savedPhotoName = saved.cardSnapshot.photoUri;
  const fieldNames = findChangedCardFields(saved.cardSnapshot, profile);
  if (savedPhotoName !== (photoId && getConnectionPhotoName(connectionId, photoId))) {
    fieldNames.push('photo');
  }
  // The notice first: once the card is replaced, a repeat after a crash would find no difference.
  await recordCardChange(account, connectionId, fieldNames);
  await connections.update(connectionId, (connection) => {
    if (!isOutdated(connection)) return connection;
    const photoUri = photoId && connection.cardSnapshot.photoUri;
    return { ...connection, cardSnapshot: { ...profile, photoUri } };
  });
  if (savedPhotoName && !photoId) await account.photos.deletePhoto(savedPhotoName);
}
