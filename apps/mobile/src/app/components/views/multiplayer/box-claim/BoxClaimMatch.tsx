import { formatCount, type BoxClaim } from '@wellmet/core';
import { useStore } from 'zustand';
import type { MatchSession } from '../../../../../client/multiplayer/match-session';
import type { SoundSet } from '../../../../../client/services/audio-player';
import { playHaptic } from '../../arcade/frame/game-haptics';
import { GameBoard } from '../../arcade/frame/GameBoard';
import { useIsGameVisible } from '../../arcade/frame/use-game-pause';
import { useGameSounds } from '../../arcade/frame/use-game-sounds';
import { useOnIncrease } from '../../arcade/frame/use-on-increase';
import { MatchFrame } from '../match/MatchFrame';
import { getShortName } from '../short-name';
import { BoxClaimBackdrop } from './box-claim-pictures';
import { BOX_BOARD_SIZE } from './box-layout';
import { BoxClaimBoard } from './BoxClaimBoard';
import { PlayerTile } from './PlayerTile';

const SOUND_SET: SoundSet = { effects: ['lineDrawn', 'boxClaimed', 'matchWon'] };
const BACKDROP = <BoxClaimBackdrop />;
const SCORE_TILE_SIZE = 16;

export function BoxClaimMatch({ session, game }: { session: MatchSession; game: BoxClaim }) {
  const { match, status } = useStore(session.store);
  const sounds = useGameSounds(SOUND_SET, useIsGameVisible());
  const isPlaying = status === 'connected' && !game.isFinished;
  const isOwnTurn = isPlaying && game.currentPlayer === session.ownRole;
  const claimedBoxCount = game.scores.host + game.scores.guest;

  useOnIncrease(game.lineOwners.filter(Boolean).length, () => {
    sounds.playEffect('lineDrawn');
    playHaptic('selection');
  });
  useOnIncrease(claimedBoxCount, () => sounds.playEffect('boxClaimed'));
  useOnIncrease(game.scores[session.ownRole], () => playHaptic('medium'));

  return (
    <MatchFrame
      session={session}
      sounds={sounds}
      backdrop={BACKDROP}
      status={`${formatCount(game.boxOwners.length - claimedBoxCount, 'box', 'boxes')} left`}
      hint="Tap a line. Close a box to go again."
      headline={isOwnTurn ? 'Your turn' : `${getShortName(session.opponent)}’s turn`}
      highlightedPlayer={game.currentPlayer}
      renderScoreDetail={(player) => <PlayerTile player={player} size={SCORE_TILE_SIZE} />}
    >
      <GameBoard {...BOX_BOARD_SIZE} level={match.gameIndex}>
        <BoxClaimBoard
          game={game}
          isOwnTurn={isOwnTurn}
          onDrawLine={(lineIndex) => session.submitAction({ type: 'drawLine', lineIndex })}
        />
      </GameBoard>
    </MatchFrame>
  );
}
