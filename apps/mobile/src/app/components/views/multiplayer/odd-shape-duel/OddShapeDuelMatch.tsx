import { DUEL_WINNING_SCORE, getOtherPlayer, type OddShapeDuel } from '@wellmet/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createDuelRounds } from '../../../../../client/multiplayer/duel-rounds';
import type { MatchSession } from '../../../../../client/multiplayer/match-session';
import type { SoundSet } from '../../../../../client/services/audio-player';
import { useServices } from '../../../../providers/contexts';
import { playHaptic } from '../../arcade/frame/game-haptics';
import { GameBoard } from '../../arcade/frame/GameBoard';
import { useIsGameVisible } from '../../arcade/frame/use-game-pause';
import { useGameSounds } from '../../arcade/frame/use-game-sounds';
import { useOnIncrease } from '../../arcade/frame/use-on-increase';
import { MatchFrame } from '../match/MatchFrame';
import { describeRound } from './describe-round';
import { DuelBackdrop } from './duel-pictures';
import { DUEL_BOARD_SIZE, DuelBoard } from './DuelBoard';
import { ScorePips } from './ScorePips';

const SOUND_SET: SoundSet = { effects: ['countdownTick', 'pointWon', 'pointLost', 'matchWon'] };
const BACKDROP = <DuelBackdrop />;

export function OddShapeDuelMatch({
  session,
  game,
}: {
  session: MatchSession;
  game: OddShapeDuel;
}) {
  const { clock } = useServices();
  const isVisible = useIsGameVisible();
  const sounds = useGameSounds(SOUND_SET, isVisible);
  const [rounds] = useState(() => createDuelRounds(clock, session));
  const roundState = useStore(rounds.store);
  const { phase, round, remainingTickCount } = roundState;

  useEffect(() => (isVisible ? rounds.startRounds() : undefined), [isVisible, rounds]);

  useEffect(() => {
    if (phase === 'countdown') sounds.playEffect('countdownTick');
    if (phase === 'search' || phase === 'wait') playHaptic('soft');
  }, [phase, remainingTickCount, sounds]);
  useOnIncrease(game.scores[session.ownRole], () => {
    sounds.playEffect('pointWon');
    playHaptic('medium');
  });
  useOnIncrease(game.scores[getOtherPlayer(session.ownRole)], () => sounds.playEffect('pointLost'));

  return (
    <MatchFrame
      {...describeRound(roundState, session)}
      session={session}
      sounds={sounds}
      backdrop={BACKDROP}
      status={`Round ${round.index + 1} · first to ${DUEL_WINNING_SCORE}`}
      renderScoreDetail={(player) => <ScorePips player={player} score={game.scores[player]} />}
    >
      <GameBoard {...DUEL_BOARD_SIZE}>
        <DuelBoard {...roundState} ownRole={session.ownRole} onTapCell={rounds.tapCell} />
      </GameBoard>
    </MatchFrame>
  );
}
