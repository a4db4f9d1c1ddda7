import { getChimeVolumes, type ChimeNight } from '@wellmet/core';
import { useCallback } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '../frame/game-haptics';
import type { GameSounds } from '../frame/use-game-sounds';

const VOLUME_UPDATES_PER_SECOND = 15;

/** Pans the chime's two tracks, and plays the haptic pulse, as the firefly moves. */
export function useChimeCues(
  liveNight: SharedValue<ChimeNight>,
  sounds: GameSounds,
  isAidEnabled: boolean,
): void {
  const setVolumes = useCallback(
    (left: number, right: number) => {
      sounds.setLoopVolume('chimeLeft', left);
      sounds.setLoopVolume('chimeRight', right);
    },
    [sounds],
  );

  useAnimatedReaction(
    () => Math.floor(liveNight.get().elapsedSeconds * VOLUME_UPDATES_PER_SECOND),
    (updateIndex, previousUpdateIndex) => {
      if (updateIndex === previousUpdateIndex) return;
      const { left, right } = getChimeVolumes(liveNight.get());
      scheduleOnRN(setVolumes, left, right);
    },
  );

  useAnimatedReaction(
    () => liveNight.get().pulsePhase,
    (phase, previousPhase) => {
      const hasWrapped = previousPhase !== null && phase < previousPhase;
      if (hasWrapped && isAidEnabled) scheduleOnRN(playHaptic, 'soft');
    },
  );
}
