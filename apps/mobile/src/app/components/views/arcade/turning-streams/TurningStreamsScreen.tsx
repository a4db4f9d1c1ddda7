import {
  createStreamPuzzle,
  getStreamProgress,
  getWaterDistances,
  turnStreamTile,
} from '@wellmet/core';
import { SAVED_STREAM_PUZZLE } from '../../../../../client/games/saved-games';
import type { SoundSet } from '../../../../../client/services/audio-player';
import { streamColors } from '../../../../theme/turning-streams-colors';
import { EndlessGameFrame } from '../frame/EndlessGameFrame';
import { playHaptic } from '../frame/game-haptics';
import { GameBoard } from '../frame/GameBoard';
import { useGamePause } from '../frame/use-game-pause';
import { useGameSounds } from '../frame/use-game-sounds';
import { useOnIncrease } from '../frame/use-on-increase';
import { useSavedGame } from '../frame/use-saved-game';
import { TURNING_STREAMS } from '../game-descriptions';
import { getMeadowSize, Meadow } from './Meadow';
import { StreamBackdrop } from './stream-pictures';

const SOUND_SET: SoundSet = {
  effects: ['tileTurned', 'waterFlowed', 'flowerBloomed', 'levelCompleted'],
};

export function TurningStreamsScreen() {
  const pause = useGamePause();
  const sounds = useGameSounds(SOUND_SET, pause.isRunning);
  const [puzzle, setPuzzle] = useSavedGame(SAVED_STREAM_PUZZLE, pause.isRunning);

  useOnIncrease(getWaterDistances(puzzle).size, () => sounds.playEffect('waterFlowed'));

  function turnTile(tileIndex: number) {
    const nextPuzzle = turnStreamTile(puzzle, tileIndex);
    if (nextPuzzle === puzzle) return;
    setPuzzle(nextPuzzle);
    sounds.playEffect('tileTurned');
    playHaptic('selection');
  }

  return (
    <EndlessGameFrame
      description={TURNING_STREAMS}
      level={puzzle.level}
      progress={getStreamProgress(puzzle)}
      pause={pause}
      sounds={sounds}
      goalSound="flowerBloomed"
      backdrop={<StreamBackdrop />}
      celebrationColors={streamColors.celebration}
      onNextLevel={() => setPuzzle(createStreamPuzzle(puzzle.seed, puzzle.level + 1))}
    >
      <GameBoard {...getMeadowSize(puzzle)} level={puzzle.level}>
        <Meadow puzzle={puzzle} onTurnTile={turnTile} />
      </GameBoard>
    </EndlessGameFrame>
  );
}
