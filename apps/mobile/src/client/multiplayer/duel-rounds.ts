import {
  createDuelTap,
  getDuelDeadlineMs,
  type DuelRound,
  type DuelTap,
  type OddShapeDuel,
} from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../services/clock';
import type { Unsubscribe } from '../services/subscription';
import type { MatchSession } from './match-session';

const COUNTDOWN_TICK_COUNT = 3;
const COUNTDOWN_TICK_MS = 600;
const REVEAL_DURATION_MS = 1_800;

export interface DuelRoundState {
  /** In `wait`, this phone has reported and the opponent's report is pending. */
  phase: 'countdown' | 'search' | 'wait' | 'reveal' | 'finished';
  /** The round on screen. During `reveal`, the match is already in the next one. */
  round: DuelRound;
  remainingTickCount: number;
}

/** Times Odd Shape Duel's rounds on this phone's clock alone, so link latency decides nothing. */
interface DuelRounds {
  store: StoreApi<DuelRoundState>;
  /** Runs rounds until the result is called. Stopping in `search` reports that round as untapped. */
  startRounds(): Unsubscribe;
  /** Only the first tap of `search` counts. */
  tapCell(cellIndex: number): void;
}

export function createDuelRounds(clock: Clock, session: MatchSession): DuelRounds {
  const store = createStore<DuelRoundState>(() => ({
    phase: 'countdown',
    round: getDuel(session).round,
    remainingTickCount: COUNTDOWN_TICK_COUNT,
  }));
  let searchStartedAtMs = 0;
  let cancelTimer: Unsubscribe | undefined;

  const getElapsedMs = () => clock.getNowMs() - searchStartedAtMs;

  function replaceTimer(callback: () => void, delayMs: number) {
    cancelTimer?.();
    cancelTimer = clock.scheduleTimeout(callback, delayMs);
  }

  function runCountdown(remainingTickCount = COUNTDOWN_TICK_COUNT) {
    if (remainingTickCount === 0) return startSearch();
    replaceTimer(() => runCountdown(remainingTickCount - 1), COUNTDOWN_TICK_MS);
    store.setState({ phase: 'countdown', round: getDuel(session).round, remainingTickCount });
  }

  function startSearch() {
    searchStartedAtMs = clock.getNowMs();
    scheduleDeadline();
    store.setState({ phase: 'search' });
  }

  function scheduleDeadline() {
    const deadlineMs = getDuelDeadlineMs(getDuel(session).round, session.ownRole);
    replaceTimer(() => reportTap(null), Math.max(0, deadlineMs - getElapsedMs()));
  }

  function reportTap(tap: DuelTap | null) {
    const { phase, round } = store.getState();
    if (phase !== 'search') return;
    cancelTimer?.();
    store.setState({ phase: 'wait', round: { ...round, taps: { [session.ownRole]: tap } } });
    session.submitAction({ type: 'reportTap', roundIndex: round.index, tap });
  }

  function revealScoredRound() {
    const { previousRound, isFinished } = getDuel(session);
    if (previousRound?.index !== store.getState().round.index) return;
    if (!isFinished) replaceTimer(() => runCountdown(), REVEAL_DURATION_MS);
    store.setState({ phase: isFinished ? 'finished' : 'reveal', round: previousRound });
  }

  function handleMatchChange() {
    if (session.store.getState().status !== 'connected') return cancelTimer?.();
    const { phase } = store.getState();
    if (phase === 'search') scheduleDeadline();
    if (phase === 'wait') revealScoredRound();
    if (phase === 'finished' && !getDuel(session).isFinished) runCountdown();
  }

  return {
    store,
    tapCell: (cellIndex) => reportTap(createDuelTap(cellIndex, getElapsedMs())),
    startRounds() {
      const { phase } = store.getState();
      if (phase === 'countdown' || phase === 'reveal') runCountdown();
      handleMatchChange();
      const unsubscribe = session.store.subscribe(handleMatchChange);
      return function stopRounds() {
        unsubscribe();
        cancelTimer?.();
        reportTap(null);
      };
    },
  };
}

function getDuel(session: MatchSession): OddShapeDuel {
  const { game } = session.store.getState().match;
  if (game.gameId !== 'oddShapeDuel') throw new Error(`gameId ${game.gameId} is not oddShapeDuel`);
  return game;
}
