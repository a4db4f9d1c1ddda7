import { createSandGarden, getSandProgress, isStoneCircled, smoothSand } from '@wellmet/core';
import Wind from 'lucide-react-native/icons/wind';
import type { SoundSet } from '../../../../../client/services/audio-player';
import { sandColors } from '../../../../theme/sand-raking-colors';
import { IconButton } from '../../../ui/buttons/IconButton';
import { getVariant } from '../art/get-variant';
import { EndlessGameFrame } from '../frame/EndlessGameFrame';
import { playHaptic } from '../frame/game-haptics';
import { GameBoard } from '../frame/GameBoard';
import { useGamePause } from '../frame/use-game-pause';
import { useGameSounds } from '../frame/use-game-sounds';
import { useOnIncrease } from '../frame/use-on-increase';
import { SAND_RAKING } from '../game-descriptions';
import { SandBackdrop } from './sand-pictures';
import { SAND_TRAY_SIZE, SandTray } from './SandTray';
import { useSandGarden } from './use-sand-garden';

const SOUND_SET: SoundSet = {
  effects: ['stoneCircled', 'leafSwept', 'sandSmoothed', 'levelCompleted'],
  loops: ['raking'],
};

export function SandRakingScreen() {
  const pause = useGamePause();
  const sounds = useGameSounds(SOUND_SET, pause.isRunning);
  const garden = useSandGarden(pause.isRunning);
  const { seed, level, stones, leaves, furrows } = garden.snapshot;
  const leafColors = getVariant(sandColors.leaves, level - 1);

  useOnIncrease(stones.filter(isStoneCircled).length, () => {
    sounds.playEffect('stoneCircled');
    playHaptic('medium');
  });
  useOnIncrease(leaves.filter((leaf) => leaf.isSwept).length, () => {
    sounds.playEffect('leafSwept');
    playHaptic('soft');
  });

  function eraseFurrows() {
    sounds.playEffect('sandSmoothed');
    garden.updateGarden(smoothSand);
  }

  return (
    <EndlessGameFrame
      description={SAND_RAKING}
      level={level}
      progress={getSandProgress(garden.snapshot)}
      pause={pause}
      sounds={sounds}
      backdrop={<SandBackdrop />}
      celebrationColors={leafColors}
      actions={
        <IconButton
          icon={Wind}
          label="Smooth the sand"
          isDisabled={furrows.length === 0}
          onPress={eraseFurrows}
        />
      }
      onNextLevel={() => garden.updateGarden(() => createSandGarden(seed, level + 1))}
    >
      <GameBoard {...SAND_TRAY_SIZE} level={level}>
        <SandTray garden={garden} leafColors={leafColors} sounds={sounds} />
      </GameBoard>
    </EndlessGameFrame>
  );
}
