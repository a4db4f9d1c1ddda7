import { GAME_FIELD, getPondProgress, stepPond } from '@wellmet/core';
import { SAVED_POND } from '../../../../../client/games/saved-games';
import type { SoundSet } from '../../../../../client/services/audio-player';
import { pondColors } from '../../../../theme/pond-rings-colors';
import { getVariant } from '../art/get-variant';
import { EndlessGameFrame } from '../frame/EndlessGameFrame';
import { GameBoard } from '../frame/GameBoard';
import { useGamePause } from '../frame/use-game-pause';
import { useGameSounds } from '../frame/use-game-sounds';
import { useSimulatedGame } from '../frame/use-simulated-game';
import { POND_RINGS } from '../game-descriptions';
import { PondBackdrop } from './pond-pictures';
import { PondSurface } from './PondSurface';

const SOUND_SET: SoundSet = {
  effects: ['dropLow', 'dropMiddle', 'dropHigh', 'flowerBloomed', 'levelCompleted'],
};

export function PondRingsScreen() {
  const pause = useGamePause();
  const sounds = useGameSounds(SOUND_SET, pause.isRunning);
  const { liveGame, snapshot, startNextLevel } = useSimulatedGame(SAVED_POND, {
    stepGame: stepPond,
    getProgress: getPondProgress,
    isRunning: pause.isRunning,
  });
  const lotusColors = getVariant(pondColors.lotuses, snapshot.level - 1);

  return (
    <EndlessGameFrame
      description={POND_RINGS}
      level={snapshot.level}
      progress={getPondProgress(snapshot)}
      pause={pause}
      sounds={sounds}
      goalSound="flowerBloomed"
      backdrop={<PondBackdrop />}
      celebrationColors={lotusColors}
      onNextLevel={startNextLevel}
    >
      <GameBoard {...GAME_FIELD} level={snapshot.level}>
        <PondSurface
          pond={snapshot}
          livePond={liveGame}
          lotusColors={lotusColors}
          sounds={sounds}
        />
      </GameBoard>
    </EndlessGameFrame>
  );
}
