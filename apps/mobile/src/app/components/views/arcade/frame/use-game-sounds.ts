import { useEffect, useMemo, useRef } from 'react';
import { IS_GAME_SOUND_MUTED } from '../../../../../client/games/game-preferences';
import type { LoadedSounds, SoundSet } from '../../../../../client/services/audio-player';
import { useLocalValue } from '../../../../hooks/use-records';
import { useServices } from '../../../../providers/contexts';

export type GameSounds = Omit<LoadedSounds, 'release'>;

/**
 * Keeps `soundSet`, a module constant, loaded while `isEnabled` and not muted. The result has a
 * stable identity, and its functions do nothing while the set is not loaded.
 */
export function useGameSounds(soundSet: SoundSet, isEnabled: boolean): GameSounds {
  const { audioPlayer } = useServices();
  const isMuted = useLocalValue(IS_GAME_SOUND_MUTED);
  const soundsRef = useRef<LoadedSounds>(null);

  useEffect(() => {
    if (!isEnabled || isMuted) return;
    const sounds = audioPlayer.loadSounds(soundSet);
    soundsRef.current = sounds;
    return () => sounds.release();
  }, [audioPlayer, soundSet, isEnabled, isMuted]);

  return useMemo(
    () => ({
      playEffect: (name) => soundsRef.current?.playEffect(name),
      setLoopVolume: (name, volume) => soundsRef.current?.setLoopVolume(name, volume),
    }),
    [],
  );
}
