export type SoundEffectName =
  | 'stoneCircled'
  | 'leafSwept'
  | 'sandSmoothed'
  | 'dropLow'
  | 'dropMiddle'
  | 'dropHigh'
  | 'flowerBloomed'
  | 'pebbleLifted'
  | 'pebbleDropped'
  | 'jarSorted'
  | 'tileTurned'
  | 'waterFlowed'
  | 'chimeFound'
  | 'levelCompleted'
  | 'lineDrawn'
  | 'boxClaimed'
  | 'countdownTick'
  | 'pointWon'
  | 'pointLost'
  | 'matchWon'
  | 'invitation';

export type SoundLoopName = 'raking' | 'chimeLeft' | 'chimeRight';

export type SoundName = SoundEffectName | SoundLoopName;

/** The sounds that one screen uses. */
export interface SoundSet {
  effects: readonly SoundEffectName[];
  /** These start together at volume 0, and repeat until they are released. */
  loops?: readonly SoundLoopName[];
  ignoresSilentSwitch?: boolean;
}

/** A sound that is not in the set, or that fails to play, is skipped without an error. */
export interface LoadedSounds {
  /** Restarts the effect if it is still playing. */
  playEffect(name: SoundEffectName): void;
  /** `volume` is from 0 to 1. */
  setLoopVolume(name: SoundLoopName, volume: number): void;
  /** Stops every sound and frees its player. Later calls have no effect. */
  release(): void;
}

/** Mixes with other apps' audio, so a game never interrupts the user's music. */
export interface AudioPlayer {
  loadSounds(soundSet: SoundSet): LoadedSounds;
}
