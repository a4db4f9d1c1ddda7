import type { SoundName } from '../client/services/audio-player';

/** Metro asset ids. `npm run sounds` generates the files. */
export const SOUND_FILES: Record<SoundName, number> = {
  boxClaimed: require('../../assets/sounds/box-claimed.wav'),
  chimeFound: require('../../assets/sounds/chime-found.wav'),
  chimeLeft: require('../../assets/sounds/chime-left.wav'),
  chimeRight: require('../../assets/sounds/chime-right.wav'),
  countdownTick: require('../../assets/sounds/countdown-tick.wav'),
  dropHigh: require('../../assets/sounds/drop-high.wav'),
  dropLow: require('../../assets/sounds/drop-low.wav'),
  dropMiddle: require('../../assets/sounds/drop-middle.wav'),
  flowerBloomed: require('../../assets/sounds/flower-bloomed.wav'),
  invitation: require('../../assets/sounds/invitation.wav'),
  jarSorted: require('../../assets/sounds/jar-sorted.wav'),
  leafSwept: require('../../assets/sounds/leaf-swept.wav'),
  levelCompleted: require('../../assets/sounds/level-completed.wav'),
  lineDrawn: require('../../assets/sounds/line-drawn.wav'),
  matchWon: require('../../assets/sounds/match-won.wav'),
  pebbleDropped: require('../../assets/sounds/pebble-dropped.wav'),
  pebbleLifted: require('../../assets/sounds/pebble-lifted.wav'),
  pointLost: require('../../assets/sounds/point-lost.wav'),
  pointWon: require('../../assets/sounds/point-won.wav'),
  raking: require('../../assets/sounds/raking.wav'),
  sandSmoothed: require('../../assets/sounds/sand-smoothed.wav'),
  stoneCircled: require('../../assets/sounds/stone-circled.wav'),
  tileTurned: require('../../assets/sounds/tile-turned.wav'),
  waterFlowed: require('../../assets/sounds/water-flowed.wav'),
};
