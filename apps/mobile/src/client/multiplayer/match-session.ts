import {
  applyMatchAction,
  createGameMatch,
  getOtherPlayer,
  type GameMatch,
  type MatchAction,
  type PlayerRole,
} from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { GameInvitation, Opponent } from './game-invitation';
import type { GameLink } from './game-link';

export interface MatchState {
  match: GameMatch;
  /** `opponentLeft` also covers a lost link and an illegal move. It changes no score. */
  status: 'connected' | 'left' | 'opponentLeft';
}

/** This phone's side of a match. */
export interface MatchSession {
  store: StoreApi<MatchState>;
  ownRole: PlayerRole;
  opponent: Opponent;
  /** Ignores an action that the rules do not allow now, such as the second of a double tap. */
  submitAction(action: MatchAction): void;
  leaveMatch(): void;
}

interface MatchSetup extends GameInvitation {
  seed: number;
  ownRole: PlayerRole;
}

export function startMatchSession(
  link: GameLink,
  { gameId, opponent, seed, ownRole }: MatchSetup,
): MatchSession {
  const store = createStore<MatchState>(() => ({
    match: createGameMatch(gameId, seed),
    status: 'connected',
  }));

  function endSession(status: 'left' | 'opponentLeft') {
    if (store.getState().status !== 'connected') return;
    link.close({ type: 'gameLeave' });
    store.setState({ status });
  }

  link.setListener((event) => {
    if (event.type !== 'gameAction') return endSession('opponentLeft');
    const match = applyMatchAction(store.getState().match, getOtherPlayer(ownRole), event.action);
    if (!match) return endSession('opponentLeft');
    store.setState({ match });
  });

  return {
    store,
    ownRole,
    opponent,
    leaveMatch: () => endSession('left'),
    submitAction(action) {
      if (store.getState().status !== 'connected') return;
      const match = applyMatchAction(store.getState().match, ownRole, action);
      if (!match) return;
      link.sendMessage({ type: 'gameAction', action });
      store.setState({ match });
    },
  };
}
