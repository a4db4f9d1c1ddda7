import {
  computePhotoId,
  isAcceptablePeerPhoto,
  PHOTO_FORMAT,
  type Connection,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/** Derived from the content, so the record itself shows whether its photo is the peer's current one. */
export function getConnectionPhotoName(connectionId: string, photoId: string): string {
  return `${connectionId}-${photoId}.jpg`;
}

export function hasConnectionPhoto(
  account: AccountContext,
  connection: Connection,
  photoId: string,
): boolean {
  const photoName = getConnectionPhotoName(connection.id, photoId);
  return connection.cardSnapshot.photoUri === photoName && account.photos.hasPhoto(photoName);
}

/** Replaces a connection's photo. Ignores `bytes` that are not a JPEG within PHOTO_FORMAT. */
export async function saveConnectionPhoto(
  account: AccountContext,
  connectionId: string,
  bytes: Uint8Array,
): Promise<void> {
  if (!isAcceptablePeerPhoto(bytes, PHOTO_FORMAT)) return;
  const photoUri = getConnectionPhotoName(connectionId, computePhotoId(bytes));
  await account.photos.writePhoto(photoUri, bytes);

  // The new file is the unused one if the connection was deleted in the meantime.
  let unusedPhotoName: string | undefined = photoUri;
  await account.records.connections.update(connectionId, (connection) => {
    const previousName = connection.cardSnapshot.photoUri;
    unusedPhotoName = previousName === photoUri ? undefined : previousName;
    if (previousName === photoUri) return connection;
    return { ...connection, cardSnapshot: { ...connection.cardSnapshot, photoUri } };
  });
  if (unusedPhotoName) await account.photos.deletePhoto(unusedPhotoName);
}
