import { exchangePacketSchema, handshakeSchema, type ExchangePacket } from '@wellmet/core';
import type { AccountContext } from '@wellmet/mobile/src/client/account/account-context';
import {
  createSecureSession,
  respondToHandshake,
} from '@wellmet/mobile/src/client/exchange/secure-session';
import type { Nearby } from '@wellmet/mobile/src/client/nearby/nearby';
import { getOwnProfile } from '@wellmet/mobile/src/client/profile/own-profile';

/** Makes a phone answer each exchange with an edited packet, as a faulty app would. */
export function editIssuerResponses(
  account: AccountContext,
  nearby: Nearby,
  editPacket: (packet: ExchangePacket & { profile: object }) => object,
) {
  nearby.handleSessions(handshakeSchema, async (plainSession, handshake) => {
    const { keyAgreement } = await respondToHandshake(account, plainSession, handshake);
    const { nonce } = nearby.codes.store.getState().payload;
    const session = createSecureSession(plainSession, keyAgreement.createCipher(nonce));
    const request = await session.receiveMessage(exchangePacketSchema);
    const response = { ...request, userId: account.userId, profile: getOwnProfile(account) };
    await session.sendMessage({ ...response, ...editPacket(response) });
  });
}
