import type { GameDeclineReason } from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../services/clock';
import type { Unsubscribe } from '../services/subscription';
import { INVITATION_TIMEOUT_MS, type GameInvitation } from './game-invitation';
import type { GameLink } from './game-link';
import { startMatchSession, type MatchSession } from './match-session';

interface ReceivedInvitation extends GameInvitation {
  seed: number;
  link: GameLink;
}

/** The one invitation that waits for this user's answer. */
export interface IncomingInvitation {
  store: StoreApi<{ invitation?: ReceivedInvitation }>;
  presentInvitation(invitation: ReceivedInvitation): void;
  /** These two do nothing once the invitation has been cancelled or has expired. */
  acceptInvitation(): void;
  declineInvitation(reason: GameDeclineReason): void;
}

export function createIncomingInvitation(
  clock: Clock,
  onMatchStart: (session: MatchSession) => void,
): IncomingInvitation {
  const store: IncomingInvitation['store'] = createStore(() => ({}));
  let cancelTimeout: Unsubscribe | undefined;

  function removeInvitation() {
    const { invitation } = store.getState();
    cancelTimeout?.();
    store.setState({ invitation: undefined });
    return invitation;
  }

  function declineInvitation(reason: GameDeclineReason) {
    removeInvitation()?.link.close({ type: 'gameDecline', reason });
  }

  return {
    store,
    declineInvitation,
    presentInvitation(invitation) {
      // Before the answer, the only legal message is `gameCancel`; any other has the same effect.
      invitation.link.setListener(() => removeInvitation()?.link.close());
      cancelTimeout = clock.scheduleTimeout(
        () => declineInvitation('unanswered'),
        INVITATION_TIMEOUT_MS,
      );
      store.setState({ invitation });
    },
    acceptInvitation() {
      const invitation = removeInvitation();
      if (!invitation) return;
      invitation.link.sendMessage({ type: 'gameAccept' });
      onMatchStart(startMatchSession(invitation.link, { ...invitation, ownRole: 'guest' }));
    },
  };
}
