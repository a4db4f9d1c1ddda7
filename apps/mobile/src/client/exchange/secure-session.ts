import {
  decodeNearbyMessage,
  encodeNearbyMessage,
  encryptedMessageSchema,
  handshakeSchema,
  NearbyProtocolError,
  startHandshake,
  type ChannelCipher,
  type Handshake,
  type KeyAgreement,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { MessageSession } from '../nearby/message-session';
import { getOrCreateIdentity } from './own-identity';

/** The peer is authenticated only once one of its messages decrypts. */
export interface CompletedHandshake {
  session: MessageSession;
  peerHandshake: Handshake;
  keyAgreement: KeyAgreement;
}

export async function initiateHandshake(
  account: AccountContext,
  session: MessageSession,
): Promise<CompletedHandshake> {
  const identity = await getOrCreateIdentity(account);
  const handshake = startHandshake('initiator', account.userId, identity, account.services.random);
  await session.sendMessage(handshake.ownHandshake);
  const peerHandshake = await session.receiveMessage(handshakeSchema);
  return { session, peerHandshake, keyAgreement: handshake.agreeOnKeys(peerHandshake) };
}

export async function respondToHandshake(
  account: AccountContext,
  session: MessageSession,
  peerHandshake: Handshake,
): Promise<CompletedHandshake> {
  const identity = await getOrCreateIdentity(account);
  const handshake = startHandshake('responder', account.userId, identity, account.services.random);
  await session.sendMessage(handshake.ownHandshake);
  return { session, peerHandshake, keyAgreement: handshake.agreeOnKeys(peerHandshake) };
}

/** A view of `session` that encrypts and decrypts every message. */
export function createSecureSession(
  session: MessageSession,
  cipher: ChannelCipher,
): MessageSession {
  return {
    ...session,
    sendMessage(message) {
      const bytes = cipher.encrypt(encodeNearbyMessage(message));
      return session.sendMessage({ type: 'encrypted', bytes });
    },
    async receiveMessage(schema, timeoutMs) {
      const { bytes } = await session.receiveMessage(encryptedMessageSchema, timeoutMs);
      const plaintext = cipher.decrypt(bytes);
      if (plaintext) return decodeNearbyMessage(plaintext, schema);
      throw new NearbyProtocolError(
        'decryptionFailed',
        `message of length ${bytes.length} failed authentication`,
      );
    },
  };
}
