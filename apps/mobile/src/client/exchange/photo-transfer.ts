import { computePhotoId, imageMessageSchema, photoRequestSchema } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { MessageSession } from '../nearby/message-session';
import { hasConnectionPhoto, saveConnectionPhoto } from './connection-photo';
import type { OutgoingCard } from './outgoing-card';
import type { ExchangedCard } from './save-exchanged-card';

/** Fetches the photo of `card`, if that card is the saved one and its photo is not stored yet. */
export async function requestPhoto(
  account: AccountContext,
  session: MessageSession,
  connectionId: string,
  card: Pick<ExchangedCard, 'peerPublicKey' | 'profile' | 'photoId'>,
): Promise<void> {
  const { photoId } = card;
  const connection = account.records.connections.get(connectionId);
  const isPhotoNeeded =
    photoId !== undefined &&
    connection?.peerPublicKey === card.peerPublicKey &&
    connection.cardSnapshot.version === card.profile.version &&
    !hasConnectionPhoto(account, connection, photoId);
  if (!isPhotoNeeded) return session.sendMessage({ type: 'photoRequest' });

  await session.sendMessage({ type: 'photoRequest', photoId });
  const { bytes } = await session.receiveMessage(imageMessageSchema);
  if (computePhotoId(bytes) === photoId) await saveConnectionPhoto(account, connectionId, bytes);
}

export async function answerPhotoRequest(
  session: MessageSession,
  { photo }: OutgoingCard,
): Promise<void> {
  const { photoId } = await session.receiveMessage(photoRequestSchema);
  if (photo && photo.id === photoId)
    await session.sendMessage({ type: 'image', bytes: photo.bytes });
}
