import {
  cardResponseSchema,
  getConnectionId,
  NearbyProtocolError,
  parsePeerProfile,
  type Handshake,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { isUserBlocked } from '../blocking/is-user-blocked';
import type { NearbyPeer } from '../nearby/advertiser-table';
import type { MessageSession } from '../nearby/message-session';
import { applyNewerCard } from './apply-newer-card';
import { getConnectionPhotoName } from './connection-photo';
import { toCardMessageFields, type OutgoingCard } from './outgoing-card';
import { answerPhotoRequest, requestPhoto } from './photo-transfer';
import { createSecureSession, initiateHandshake } from './secure-session';

/** True when a connection's preview shows a newer card, or a photo that never arrived. */
export function needsCardRefresh(account: AccountContext, peer: NearbyPeer): boolean {
  const connection = account.records.connections.get(peer.connectionId);
  if (!connection?.peerPublicKey || isUserBlocked(account, peer.userId)) return false;
  const { version, photoUri } = connection.cardSnapshot;
  if (peer.profileVersion !== version) return peer.profileVersion > version;
  return (
    peer.photoId !== undefined && photoUri !== getConnectionPhotoName(connection.id, peer.photoId)
  );
}

/** True when `handshake` has the identity key that is stored for an unblocked connection. */
export function hasTrustedKey(account: AccountContext, handshake: Handshake): boolean {
  const connection = account.records.connections.get(getConnectionId(handshake.userId));
  return (
    connection?.peerPublicKey === handshake.identityPublicKey &&
    !isUserBlocked(account, handshake.userId)
  );
}

/** Fetches a connection's current card. It needs no QR code and logs no meetup. */
export async function requestCardRefresh(
  account: AccountContext,
  session: MessageSession,
): Promise<void> {
  const { peerHandshake, keyAgreement } = await initiateHandshake(account, session);
  if (!hasTrustedKey(account, peerHandshake)) {
    throw new NearbyProtocolError(
      'requestRejected',
      `identityPublicKey of userId ${peerHandshake.userId} is not the stored key`,
    );
  }
  const secureSession = createSecureSession(session, keyAgreement.createCipher());
  await secureSession.sendMessage({ type: 'cardRequest' });
  const response = await secureSession.receiveMessage(cardResponseSchema);

  const connectionId = getConnectionId(peerHandshake.userId);
  const card = {
    peerPublicKey: peerHandshake.identityPublicKey,
    profile: parsePeerProfile(response),
    photoId: response.photoId,
  };
  await applyNewerCard(account, connectionId, card);
  await requestPhoto(account, secureSession, connectionId, card);
}

export async function answerCardRequest(
  secureSession: MessageSession,
  ownCard: OutgoingCard,
): Promise<void> {
  await secureSession.sendMessage({ type: 'cardResponse', ...toCardMessageFields(ownCard) });
  await answerPhotoRequest(secureSession, ownCard);
}
