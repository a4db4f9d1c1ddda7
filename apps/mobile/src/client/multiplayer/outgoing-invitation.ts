import type { GameDeclineReason, GameInviteMessage } from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountContext } from '../account/account-context';
import { createGameSeed } from '../games/game-seed';
import type { Nearby } from '../nearby/nearby';
import { retryOnLinkError } from '../nearby/retry-on-link-error';
import { getOwnProfile } from '../profile/own-profile';
import type { Unsubscribe } from '../services/subscription';
import { INVITATION_TIMEOUT_MS, type GameInvitation } from './game-invitation';
import { startGameLink, type GameLink, type GameLinkEvent } from './game-link';
import { startMatchSession, type MatchSession } from './match-session';

/** Covers every retry. A single connect can take 8 s. */
const CONNECT_TIMEOUT_MS = 12_000;

type InvitationFailure = GameDeclineReason | 'busy' | 'unreachable';

export interface SentInvitation extends GameInvitation {
  status: 'connecting' | 'waiting' | InvitationFailure;
}

/** The one invitation that this user has sent. A failed one stays in `store` until it is cleared. */
export interface OutgoingInvitation {
  store: StoreApi<{ invitation?: SentInvitation }>;
  sendInvitation(invitation: GameInvitation): void;
  /** Cancels a pending invitation, or dismisses a failed one. */
  clearInvitation(): void;
}

export function isInvitationPending({ status }: SentInvitation): boolean {
  return status === 'connecting' || status === 'waiting';
}

export function createOutgoingInvitation(
  account: AccountContext,
  nearby: Nearby,
  onMatchStart: (session: MatchSession) => void,
): OutgoingInvitation {
  const { clock } = account.services;
  const store: OutgoingInvitation['store'] = createStore(() => ({}));
  /** Aborts the connect or closes the link, whichever the pending invitation has reached. */
  let abortInvitation: (() => void) | undefined;
  let cancelTimeout: Unsubscribe | undefined;

  function endInvitation(failedInvitation?: SentInvitation) {
    cancelTimeout?.();
    abortInvitation?.();
    abortInvitation = undefined;
    store.setState({ invitation: failedInvitation });
  }

  function scheduleFailure(failedInvitation: SentInvitation, delayMs: number) {
    cancelTimeout?.();
    cancelTimeout = clock.scheduleTimeout(() => endInvitation(failedInvitation), delayMs);
  }

  function requestAnswer(link: GameLink, invitation: GameInvitation) {
    abortInvitation = () => link.close({ type: 'gameCancel' });
    const message = createInviteMessage(account, invitation);
    link.sendMessage(message);
    link.setListener((event) => {
      if (event.type !== 'gameAccept') {
        link.close();
        return endInvitation({ ...invitation, status: getFailure(event) });
      }
      // The match takes over the link.
      abortInvitation = undefined;
      endInvitation();
      onMatchStart(startMatchSession(link, { ...invitation, seed: message.seed, ownRole: 'host' }));
    });
    scheduleFailure({ ...invitation, status: 'unanswered' }, INVITATION_TIMEOUT_MS);
    store.setState({ invitation: { ...invitation, status: 'waiting' } });
  }

  async function deliverInvitation(invitation: GameInvitation, signal: AbortSignal) {
    const releaseScan = nearby.discovery.scan.retain();
    try {
      const session = await retryOnLinkError(clock, signal, () =>
        nearby.openSession(invitation.opponent.userId, signal),
      );
      if (!signal.aborted) requestAnswer(startGameLink(session, clock), invitation);
    } catch {
      if (!signal.aborted) endInvitation({ ...invitation, status: 'unreachable' });
    } finally {
      releaseScan();
    }
  }

  return {
    store,
    clearInvitation: () => endInvitation(),
    sendInvitation(invitation) {
      endInvitation();
      const controller = new AbortController();
      abortInvitation = () => controller.abort();
      scheduleFailure({ ...invitation, status: 'unreachable' }, CONNECT_TIMEOUT_MS);
      store.setState({ invitation: { ...invitation, status: 'connecting' } });
      void deliverInvitation(invitation, controller.signal);
    },
  };
}

function createInviteMessage(
  account: AccountContext,
  { gameId }: GameInvitation,
): GameInviteMessage {
  const profile = getOwnProfile(account);
  if (!profile) throw new Error(`userId ${account.userId} has no profile`);
  return {
    type: 'gameInvite',
    userId: account.userId,
    displayName: profile.displayName,
    themeId: profile.themeId,
    gameId,
    seed: createGameSeed(account.services.random),
  };
}

function getFailure(event: GameLinkEvent): InvitationFailure {
  if (event.type === 'gameDecline') return event.reason;
  return event.type === 'gameBusy' ? 'busy' : 'unreachable';
}
