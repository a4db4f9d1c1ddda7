import {
  getConnectionId,
  imageMessageSchema,
  isAcceptablePeerPhoto,
  previewResponseSchema,
  THUMBNAIL_FORMAT,
  toJpegDataUri,
  type PreviewResponse,
} from '@wellmet/core';
import type { OutgoingCard } from '../exchange/outgoing-card';
import type { NearbyPeer } from './advertiser-table';
import type { MessageSession } from './message-session';

/** Calls `onPeer` as soon as the name arrives, and again if a thumbnail follows. */
export async function requestPreview(
  session: MessageSession,
  userId: string,
  onPeer: (peer: NearbyPeer) => void,
): Promise<void> {
  await session.sendMessage({ type: 'previewRequest', userId });
  const { type: _type, ...preview } = await session.receiveMessage(previewResponseSchema);
  const peer = { ...preview, connectionId: getConnectionId(preview.userId) };
  onPeer(peer);
  if (peer.photoId === undefined) return;

  const { bytes } = await session.receiveMessage(imageMessageSchema);
  if (isAcceptablePeerPhoto(bytes, THUMBNAIL_FORMAT)) {
    onPeer({ ...peer, thumbnailDataUri: toJpegDataUri(bytes) });
  }
}

export async function sendPreview(
  session: MessageSession,
  userId: string,
  { profile, photo }: OutgoingCard,
): Promise<void> {
  await session.sendMessage({
    type: 'previewResponse',
    userId,
    displayName: profile.displayName,
    themeId: profile.themeId,
    profileVersion: profile.version,
    photoId: photo?.id,
  } satisfies PreviewResponse);
  if (photo) await session.sendMessage({ type: 'image', bytes: photo.thumbnailBytes });
}
