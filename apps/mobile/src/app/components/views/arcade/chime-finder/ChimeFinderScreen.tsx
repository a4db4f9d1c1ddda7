import {
  GAME_FIELD,
  getChimeProgress,
  getTouchSteering,
  isLevelComplete,
  stepChimeNight,
  type ChimeNight,
  type FieldPoint,
} from '@wellmet/core';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Headphones from 'lucide-react-native/icons/headphones';
import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import {
  IS_CHIME_AID_ENABLED,
  IS_GAME_SOUND_MUTED,
} from '../../../../../client/games/game-preferences';
import { SAVED_CHIME_NIGHT } from '../../../../../client/games/saved-games';
import type { SoundSet } from '../../../../../client/services/audio-player';
import { useLocalValue } from '../../../../hooks/use-records';
import { useToast } from '../../../../providers/ToastProvider';
import { chimeColors } from '../../../../theme/chime-finder-colors';
import { IconButton } from '../../../ui/buttons/IconButton';
import { KeepAwake } from '../../../ui/elements/KeepAwake';
import { EndlessGameFrame, type PausePrompt } from '../frame/EndlessGameFrame';
import { GameBoard } from '../frame/GameBoard';
import { useGamePause } from '../frame/use-game-pause';
import { useGamePreference } from '../frame/use-game-preference';
import { useGameSounds } from '../frame/use-game-sounds';
import { useSimulatedGame } from '../frame/use-simulated-game';
import { CHIME_FINDER } from '../game-descriptions';
import { ChimeBackdrop } from './chime-pictures';
import { NightSky } from './NightSky';
import { useChimeCues } from './use-chime-cues';
import { useTiltSteering } from './use-tilt-steering';

const SOUND_SET: SoundSet = {
  effects: ['chimeFound', 'levelCompleted'],
  loops: ['chimeLeft', 'chimeRight'],
  ignoresSilentSwitch: true,
};
const CALIBRATION_PROMPT: PausePrompt = {
  icon: Headphones,
  title: 'Best with headphones',
  resumeLabel: 'Start listening',
  requiresExplicitResume: true,
};

function getHint(isTiltAvailable: boolean, isMuted: boolean): string {
  if (!isTiltAvailable) return 'No tilt on this phone. Touch the sky to steer.';
  return isMuted ? 'Sound is off. Follow the blue waves.' : CHIME_FINDER.hint;
}

export function ChimeFinderScreen() {
  const showToast = useToast();
  // The prompt comes first, because this game's sound ignores the silent switch.
  const pause = useGamePause({ isInitiallyPaused: true });
  const sounds = useGameSounds(SOUND_SET, pause.isRunning);
  const isMuted = useLocalValue(IS_GAME_SOUND_MUTED);
  const [isAidPreferred, toggleAid] = useGamePreference(IS_CHIME_AID_ENABLED);
  const isAidEnabled = isAidPreferred || isMuted;
  const { steering, isTiltAvailable, calibrateTilt } = useTiltSteering(pause.isRunning);
  const touch = useSharedValue<FieldPoint | null>(null);

  const stepGame = useCallback(
    (night: ChimeNight, stepSeconds: number) => {
      'worklet';
      const touchPoint = touch.get();
      return stepChimeNight(
        night,
        touchPoint ? getTouchSteering(night, touchPoint) : steering.get(),
        stepSeconds,
      );
    },
    [touch, steering],
  );
  const { liveGame, snapshot, startNextLevel } = useSimulatedGame(SAVED_CHIME_NIGHT, {
    stepGame,
    getProgress: getChimeProgress,
    isRunning: pause.isRunning,
  });
  const progress = getChimeProgress(snapshot);
  const isSearching = !isLevelComplete(progress);

  useChimeCues(liveGame, sounds, isAidEnabled);

  function recalibrateTilt() {
    calibrateTilt();
    showToast({ message: 'This angle is now level.' });
  }

  return (
    <EndlessGameFrame
      description={CHIME_FINDER}
      level={snapshot.level}
      progress={progress}
      pause={pause}
      pausePrompt={CALIBRATION_PROMPT}
      sounds={sounds}
      goalSound="chimeFound"
      hint={getHint(isTiltAvailable, isMuted)}
      backdrop={<ChimeBackdrop />}
      celebrationColors={chimeColors.celebration}
      actions={
        isSearching && (
          <>
            <IconButton
              icon={isAidEnabled ? Eye : EyeOff}
              label={isAidEnabled ? 'Turn guide off' : 'Turn guide on'}
              isDisabled={isMuted}
              onPress={toggleAid}
            />
            <IconButton
              icon={Crosshair}
              label="Set this angle as level"
              isDisabled={!isTiltAvailable}
              onPress={recalibrateTilt}
            />
          </>
        )
      }
      onNextLevel={startNextLevel}
    >
      {/* Tilting involves no touch, so the screen would otherwise lock during play. */}
      {pause.isRunning && isSearching && <KeepAwake />}
      <GameBoard {...GAME_FIELD} level={snapshot.level}>
        <NightSky night={snapshot} liveNight={liveGame} touch={touch} isAidEnabled={isAidEnabled} />
      </GameBoard>
    </EndlessGameFrame>
  );
}
