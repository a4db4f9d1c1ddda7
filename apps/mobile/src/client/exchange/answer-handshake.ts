import {
  cardRequestSchema,
  decodeNearbyMessage,
  encryptedMessageSchema,
  exchangePacketSchema,
  getErrorCode,
  NearbyProtocolError,
  type Handshake,
} from '@wellmet/core';
import type { MessageSession } from '../nearby/message-session';
import { answerCardRequest, hasTrustedKey } from './card-refresh';
import type { ExchangeContext } from './exchange-context';
import { createExchangePacket, readExchangePacket } from './exchange-packet';
import { answerPhotoRequest, requestPhoto } from './photo-transfer';
import { PREPARED_LINK_TIMEOUT_MS } from './prepare-exchange';
import { createSecureSession, respondToHandshake } from './secure-session';

/** Longer than the scanner keeps its link, because a peripheral cannot disconnect. */
const REQUEST_TIMEOUT_MS = PREPARED_LINK_TIMEOUT_MS + 5_000;
/** These get `requestRejected`, which gives no reason. */
const UNDISCLOSED_ERROR_CODES = ['requestRejected', 'peerBlocked'];

/** A first message that decrypted under one of this phone's valid nonces. */
interface ExchangeRequest {
  session: MessageSession;
  peerHandshake: Handshake;
  nonce: string;
  plaintext: Uint8Array;
}

/** The peripheral's side of the secure channel: an exchange as the issuer, or a card refresh. */
export async function answerHandshake(
  context: ExchangeContext,
  plainSession: MessageSession,
  peerHandshake: Handshake,
): Promise<void> {
  const { keyAgreement } = await respondToHandshake(context.account, plainSession, peerHandshake);
  const { bytes } = await plainSession.receiveMessage(encryptedMessageSchema, REQUEST_TIMEOUT_MS);

  function decryptRequest(nonce?: string) {
    const cipher = keyAgreement.createCipher(nonce);
    const plaintext = cipher.decrypt(bytes);
    return plaintext && { plaintext, session: createSecureSession(plainSession, cipher) };
  }

  for (const nonce of context.codes.getValidNonces()) {
    const request = decryptRequest(nonce);
    if (request) return answerExchangeRequest(context, { ...request, peerHandshake, nonce });
  }

  const refreshRequest = hasTrustedKey(context.account, peerHandshake) && decryptRequest();
  if (!refreshRequest) {
    throw new NearbyProtocolError(
      'decryptionFailed',
      `no valid nonce decrypts the request of userId ${peerHandshake.userId}`,
    );
  }
  decodeNearbyMessage(refreshRequest.plaintext, cardRequestSchema);
  await answerCardRequest(refreshRequest.session, await context.readOutgoingCard());
}

async function answerExchangeRequest(context: ExchangeContext, request: ExchangeRequest) {
  const { account } = context;
  const { session, nonce } = request;
  const saved = await saveScannerCard(context, request).catch((error: unknown) =>
    reportFailure(context, session, error),
  );
  if (!saved) return;
  context.reportIncomingExchange(saved.result);

  const ownCard = await context.readOutgoingCard();
  const { exchangeId } = saved.result;
  await session.sendMessage(
    createExchangePacket(ownCard, { userId: account.userId, nonce, exchangeId }),
  );
  await answerPhotoRequest(session, ownCard);
  await requestPhoto(account, session, saved.result.connectionId, saved.card);
  await session.sendMessage({ type: 'sessionEnd' });
}

async function saveScannerCard(
  context: ExchangeContext,
  { peerHandshake, nonce, plaintext }: ExchangeRequest,
) {
  const packet = decodeNearbyMessage(plaintext, exchangePacketSchema);
  const card = readExchangePacket(packet, peerHandshake, nonce);
  return { card, result: await context.recorder.saveIncoming(card) };
}

async function reportFailure(context: ExchangeContext, session: MessageSession, error: unknown) {
  const reason = getErrorCode(error) ?? 'unknown';
  if (UNDISCLOSED_ERROR_CODES.includes(reason)) throw error;
  context.reportIncomingExchange({ outcome: 'failed', error });
  await session.sendMessage({ type: 'exchangeFailed', reason });
}
