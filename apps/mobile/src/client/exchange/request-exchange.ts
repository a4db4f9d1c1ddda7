import {
  CodedError,
  exchangeFailedSchema,
  exchangePacketSchema,
  NearbyProtocolError,
  sessionEndSchema,
  type ExchangePayload,
} from '@wellmet/core';
import { z } from 'zod';
import type { ExchangeContext } from './exchange-context';
import { createExchangePacket, readExchangePacket } from './exchange-packet';
import { answerPhotoRequest, requestPhoto } from './photo-transfer';
import type { ExchangeResult } from './save-exchanged-card';
import { createSecureSession, type CompletedHandshake } from './secure-session';

const responseSchema = z.discriminatedUnion('type', [exchangePacketSchema, exchangeFailedSchema]);

/**
 * The scanner's side of an exchange, on one link. It resolves once the issuer's card is saved. The
 * photos follow in the background, after which it closes the session.
 */
export async function requestExchange(
  context: ExchangeContext,
  { session: plainSession, peerHandshake, keyAgreement }: CompletedHandshake,
  { userId: peerUserId, nonce, identityPublicKey }: ExchangePayload,
  exchangeId: string,
): Promise<ExchangeResult> {
  const { account } = context;
  if (
    peerHandshake.userId !== peerUserId ||
    peerHandshake.identityPublicKey !== identityPublicKey
  ) {
    throw new NearbyProtocolError(
      'codeMismatch',
      `handshake of userId ${peerHandshake.userId} does not match the code of userId ${peerUserId}`,
    );
  }

  const session = createSecureSession(plainSession, keyAgreement.createCipher(nonce));
  const ownCard = await context.readOutgoingCard();
  await session.sendMessage(
    createExchangePacket(ownCard, { userId: account.userId, nonce, exchangeId }),
  );
  const response = await session.receiveMessage(responseSchema);
  if (response.type === 'exchangeFailed') {
    const code = response.reason === 'storageFailed' ? 'peerStorageFailed' : 'cardRefused';
    throw new CodedError(code, `userId ${peerUserId} sent exchangeFailed`);
  }

  const card = readExchangePacket(response, peerHandshake, nonce);
  const result = await context.recorder.finishOutgoing(card);

  async function transferPhotos() {
    await requestPhoto(account, session, result.connectionId, card);
    await answerPhotoRequest(session, ownCard);
    // Disconnecting before this acknowledgement would discard the photo's last frames.
    await session.receiveMessage(sessionEndSchema);
  }
  // A lost photo fails nothing: the card refresh fetches it at the next contact.
  transferPhotos().then(session.close, session.close);
  return result;
}
