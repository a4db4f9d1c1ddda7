import {
  NearbyProtocolError,
  parsePeerProfile,
  type ExchangePacket,
  type Handshake,
} from '@wellmet/core';
import { toCardMessageFields, type OutgoingCard } from './outgoing-card';
import type { ExchangedCard } from './save-exchanged-card';

export function createExchangePacket(
  ownCard: OutgoingCard,
  fields: Pick<ExchangePacket, 'userId' | 'nonce' | 'exchangeId'>,
): ExchangePacket {
  return { type: 'exchangePacket', ...fields, ...toCardMessageFields(ownCard) };
}

/** Throws unless `packet` agrees with the channel that it arrived on and holds a valid profile. */
export function readExchangePacket(
  packet: ExchangePacket,
  peerHandshake: Handshake,
  nonce: string,
): ExchangedCard {
  if (packet.userId !== peerHandshake.userId || packet.nonce !== nonce) {
    throw new NearbyProtocolError(
      'requestRejected',
      `packet of userId ${packet.userId} is not for the channel of userId ${peerHandshake.userId}`,
    );
  }
  return {
    peerUserId: packet.userId,
    peerPublicKey: peerHandshake.identityPublicKey,
    exchangeId: packet.exchangeId,
    profile: parsePeerProfile(packet),
    photoId: packet.photoId,
  };
}
