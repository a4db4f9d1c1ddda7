import { gameInviteSchema, type GameInviteMessage } from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountContext } from '../account/account-context';
import type { MessageSession } from '../nearby/message-session';
import type { Nearby } from '../nearby/nearby';
import type { GameInvitation } from './game-invitation';
import { startGameLink } from './game-link';
import { createIncomingInvitation, type IncomingInvitation } from './incoming-invitation';
import { createInvitationLimiter } from './invitation-limiter';
import type { MatchSession } from './match-session';
import {
  createOutgoingInvitation,
  isInvitationPending,
  type OutgoingInvitation,
} from './outgoing-invitation';

/** The two-player games. A phone has at most one pending invitation or connected match. */
export interface Multiplayer {
  /** The latest match. It stays after its end, so that its screen can show the result. */
  store: StoreApi<{ session?: MatchSession; sessionCount: number }>;
  incoming: Omit<IncomingInvitation, 'presentInvitation'>;
  outgoing: Omit<OutgoingInvitation, 'sendInvitation'>;
  /** Accepts instead, if that person's invitation to the same game is waiting. */
  invitePlayer(invitation: GameInvitation): void;
  stop(): void;
}

export function startMultiplayer(account: AccountContext, nearby: Nearby): Multiplayer {
  const { clock } = account.services;
  const store: Multiplayer['store'] = createStore(() => ({ sessionCount: 0 }));
  const limiter = createInvitationLimiter(clock);
  const incoming = createIncomingInvitation(clock, handleMatchStart);
  const outgoing = createOutgoingInvitation(account, nearby, handleMatchStart);

  function handleMatchStart(session: MatchSession) {
    limiter.resetSender(session.opponent.userId);
    store.setState(({ sessionCount }) => ({ session, sessionCount: sessionCount + 1 }));
  }

  function getPendingSentInvitation() {
    const { invitation } = outgoing.store.getState();
    return invitation && isInvitationPending(invitation) ? invitation : undefined;
  }

  function isBusy() {
    return (
      getPendingSentInvitation() !== undefined ||
      incoming.store.getState().invitation !== undefined ||
      store.getState().session?.store.getState().status === 'connected'
    );
  }

  function presentInvitation(session: MessageSession, message: GameInviteMessage) {
    const { userId, displayName, themeId, gameId, seed } = message;
    const peer = nearby.discovery.store.getState().peers.find((other) => other.userId === userId);
    const opponent = { userId, displayName, themeId, thumbnailDataUri: peer?.thumbnailDataUri };
    outgoing.clearInvitation();
    incoming.presentInvitation({ gameId, opponent, seed, link: startGameLink(session, clock) });
  }

  async function handleInvite(session: MessageSession, message: GameInviteMessage) {
    const ownInvitation = getPendingSentInvitation();
    if (ownInvitation?.opponent.userId === message.userId) {
      // When both invitations were sent, both phones keep the one from the lower userId.
      if (ownInvitation.status === 'waiting' && account.userId < message.userId) return;
      presentInvitation(session, message);
      if (ownInvitation.gameId === message.gameId) incoming.acceptInvitation();
    } else if (!isBusy() && limiter.admitInvitation(message.userId)) {
      presentInvitation(session, message);
    } else {
      return session.sendMessage({ type: 'gameBusy' });
    }
    await session.closed;
  }

  function closeLinks() {
    outgoing.clearInvitation();
    incoming.declineInvitation('declined');
    store.getState().session?.leaveMatch();
  }

  const stopHandlingInvites = nearby.handleSessions(gameInviteSchema, handleInvite);

  return {
    store,
    incoming,
    outgoing,
    invitePlayer({ gameId, opponent }) {
      const received = incoming.store.getState().invitation;
      if (received?.opponent.userId === opponent.userId && received.gameId === gameId) {
        return incoming.acceptInvitation();
      }
      closeLinks();
      limiter.resetSender(opponent.userId);
      outgoing.sendInvitation({ gameId, opponent });
    },
    stop() {
      stopHandlingInvites();
      closeLinks();
    },
  };
}
