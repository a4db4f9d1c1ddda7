import type {
  AudioPlayer,
  SoundEffectName,
  SoundLoopName,
  SoundSet,
} from '@wellmet/mobile/src/client/services/audio-player';

export interface FakeAudioPlayer extends AudioPlayer {
  isSilentSwitchOn: boolean;
  /** The effects that were audible, oldest first. */
  playedEffects: SoundEffectName[];
  /** The audible volume: 0 for a loop that is released or silenced. */
  getLoopVolume(name: SoundLoopName): number;
  getLoadedSetCount(): number;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const loadedSets = new Set<{ soundSet: SoundSet; volumes: Map<SoundLoopName, number> }>();
  const isAudible = () =>
    !fake.isSilentSwitchOn || [...loadedSets].some(({ soundSet }) => soundSet.ignoresSilentSwitch);

  const fake: FakeAudioPlayer = {
    isSilentSwitchOn: false,
    playedEffects: [],
    getLoadedSetCount: () => loadedSets.size,
    getLoopVolume(name) {
      const loadedSet = [...loadedSets].find(({ soundSet }) => soundSet.loops?.includes(name));
      return isAudible() ? (loadedSet?.volumes.get(name) ?? 0) : 0;
    },
    loadSounds(soundSet) {
      const loadedSet = { soundSet, volumes: new Map<SoundLoopName, number>() };
      loadedSets.add(loadedSet);
      return {
        playEffect(name) {
          if (loadedSets.has(loadedSet) && soundSet.effects.includes(name) && isAudible())
            fake.playedEffects.push(name);
        },
        setLoopVolume: (name, volume) => void loadedSet.volumes.set(name, volume),
        release: () => void loadedSets.delete(loadedSet),
      };
    },
  };
  return fake;
}
