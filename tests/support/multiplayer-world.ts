import type { TwoPlayerGameId } from '@wellmet/core';
import { createExchangeWorld, type ClientPhone } from './exchange-world';

/** Long enough to connect and deliver an invitation without faults. */
export const INVITE_MS = 2_000;
/** Long enough for a message and its answer on an open link. */
export const DELIVERY_MS = 100;

export const getSession = (phone: ClientPhone) =>
  phone.account.multiplayer.store.getState().session;
export const getMatch = (phone: ClientPhone) => getSession(phone).store.getState().match;
export const getMatchStatus = (phone: ClientPhone) => getSession(phone)?.store.getState().status;
export const getSentStatus = (phone: ClientPhone) =>
  phone.account.multiplayer.outgoing.store.getState().invitation?.status;
export const getReceivedInvitation = (phone: ClientPhone) =>
  phone.account.multiplayer.incoming.store.getState().invitation;

export function invitePlayer(
  sender: ClientPhone,
  { userId }: ClientPhone,
  gameId: TwoPlayerGameId = 'boxClaim',
) {
  sender.account.multiplayer.invitePlayer({
    gameId,
    opponent: { userId, displayName: userId, themeId: 'lagoon' },
  });
}

export function createMultiplayerWorld(seed?: number) {
  const world = createExchangeWorld(seed);
  const { clock } = world;

  return {
    ...world,
    async deliverInvitation(sender: ClientPhone, recipient: ClientPhone) {
      invitePlayer(sender, recipient);
      await clock.advance(INVITE_MS);
    },
    async startMatch(host: ClientPhone, guest: ClientPhone, gameId?: TwoPlayerGameId) {
      invitePlayer(host, guest, gameId);
      await clock.advanceUntil(() => getReceivedInvitation(guest) !== undefined, 15_000);
      guest.account.multiplayer.incoming.acceptInvitation();
      await clock.advanceUntil(() => getMatchStatus(host) === 'connected', 5_000);
    },
  };
}
