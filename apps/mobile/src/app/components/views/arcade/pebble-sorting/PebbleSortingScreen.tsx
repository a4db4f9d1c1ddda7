import { getPebbleProgress, isLevelComplete } from '@wellmet/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { SoundSet } from '../../../../../client/services/audio-player';
import { useConfirm } from '../../../../providers/ConfirmProvider';
import { pebbleColors } from '../../../../theme/pebble-sorting-colors';
import { IconButton } from '../../../ui/buttons/IconButton';
import { EndlessGameFrame } from '../frame/EndlessGameFrame';
import { GameBoard } from '../frame/GameBoard';
import { useGamePause } from '../frame/use-game-pause';
import { useGameSounds } from '../frame/use-game-sounds';
import { PEBBLE_SORTING } from '../game-descriptions';
import { JarShelves } from './JarShelves';
import { PebbleBackdrop } from './pebble-pictures';
import { getShelfBoardSize } from './shelf-layout';
import { usePebblePuzzle } from './use-pebble-puzzle';

const SOUND_SET: SoundSet = {
  effects: ['pebbleLifted', 'pebbleDropped', 'jarSorted', 'levelCompleted'],
};

export function PebbleSortingScreen() {
  const requestConfirmation = useConfirm();
  const pause = useGamePause();
  const sounds = useGameSounds(SOUND_SET, pause.isRunning);
  const { puzzle, selection, pressJar, showHint, undoMove, startLevel } = usePebblePuzzle(
    pause.isRunning,
    sounds,
  );
  const progress = getPebbleProgress(puzzle);
  const hasMoved = puzzle.history.length > 0;

  async function confirmRestart() {
    const isConfirmed = await requestConfirmation({
      title: 'Start this shelf again?',
      message: 'Every pebble goes back to where it began.',
      confirmLabel: 'Start again',
    });
    if (isConfirmed) startLevel(puzzle.level);
  }

  return (
    <EndlessGameFrame
      description={PEBBLE_SORTING}
      level={puzzle.level}
      progress={progress}
      pause={pause}
      sounds={sounds}
      goalSound="jarSorted"
      hint={selection.hint}
      backdrop={<PebbleBackdrop />}
      celebrationColors={pebbleColors.celebration}
      actions={
        !isLevelComplete(progress) && (
          <>
            <IconButton icon={Lightbulb} label="Show a hint" onPress={showHint} />
            <IconButton
              icon={RotateCcw}
              label="Restart shelf"
              isDisabled={!hasMoved}
              onPress={confirmRestart}
            />
            <IconButton icon={Undo2} label="Undo" isDisabled={!hasMoved} onPress={undoMove} />
          </>
        )
      }
      onNextLevel={() => startLevel(puzzle.level + 1)}
    >
      <GameBoard {...getShelfBoardSize(puzzle.jars.length)} level={puzzle.level}>
        <JarShelves
          jars={puzzle.jars}
          selectedIndex={selection.selectedIndex}
          suggestedIndex={selection.suggestedIndex}
          onPressJar={pressJar}
        />
      </GameBoard>
    </EndlessGameFrame>
  );
}
