import type { SoundName } from '@wellmet/mobile/src/client/services/audio-player';
import {
  createBubble,
  createEnvelope,
  createNoise,
  createNote,
  delaySignal,
  mixSignals,
  multiplySignals,
  renderEffect,
  renderSignal,
  type Signal,
  type Timbre,
} from './synthesis';

/** One pentatonic scale, so that overlapping sounds are consonant. Frequencies in Hz. */
const [G3, C4, E4, G4, A4, C5, D5, E5, G5, A5, C6, D6, E6, G6, A6] = [
  196, 262, 330, 392, 440, 523, 587, 659, 784, 880, 1047, 1175, 1319, 1568, 1760,
] as const;

const WOOD: Timbre = [
  { ratio: 1, gain: 1 },
  { ratio: 4, gain: 0.25 },
  { ratio: 9.2, gain: 0.05 },
];
const GLASS: Timbre = [
  { ratio: 1, gain: 1 },
  { ratio: 2.76, gain: 0.3 },
  { ratio: 5.4, gain: 0.1 },
];
const STRING: Timbre = [
  { ratio: 1, gain: 1 },
  { ratio: 2, gain: 0.35 },
  { ratio: 3, gain: 0.12 },
];
/** The two lowest partials beat against each other, as in a singing bowl. */
const BOWL: Timbre = [{ ratio: 1.008, gain: 0.6 }, ...GLASS];

const CHIME_LOOP_SECONDS = 1.6;

function createMelody(
  frequenciesHz: number[],
  timbre: Timbre,
  intervalSeconds: number,
  decaySeconds: number,
): Signal {
  return mixSignals(
    ...frequenciesHz.map((frequencyHz, index) =>
      delaySignal(createNote({ frequencyHz, timbre, decaySeconds }), index * intervalSeconds),
    ),
  );
}

function createClick(frequencyHz: number, timbre: Timbre): Signal {
  return mixSignals(
    createNote({ frequencyHz, timbre, decaySeconds: 0.025, attackSeconds: 0.001 }),
    multiplySignals(createNoise(1_200, 5_000), createEnvelope(0.001, 0.005)),
  );
}

function renderRakingLoop(): Float32Array[] {
  const grain = createNoise(18, 90);
  const signal = multiplySignals(createNoise(600, 6_500), (seconds) => 1 + 0.45 * grain(seconds));
  return [renderSignal(signal, 1, 0.45)];
}

/**
 * A stereo loop with one silent channel. The two players never start on the same sample, and the ear
 * takes a fixed delay for a direction; slow attacks and a `detuneHz` per side remove that cue.
 */
function renderChimeLoop(channelIndex: number, detuneHz: number): Float32Array[] {
  const frequenciesHz = [E6, A5, G6, D6];
  const phrase = mixSignals(
    ...frequenciesHz.map((frequencyHz, index) =>
      delaySignal(
        createNote({
          frequencyHz: frequencyHz + detuneHz,
          timbre: GLASS,
          decaySeconds: 0.45,
          attackSeconds: 0.06,
        }),
        (index * CHIME_LOOP_SECONDS) / frequenciesHz.length,
      ),
    ),
  );
  // The tails of the earlier repetitions make the loop seamless.
  const repetitions = [0, 1, 2, 3].map((count) => delaySignal(phrase, -count * CHIME_LOOP_SECONDS));
  const samples = renderSignal(mixSignals(...repetitions), CHIME_LOOP_SECONDS, 0.6);
  return [0, 1].map((index) =>
    index === channelIndex ? samples : new Float32Array(samples.length),
  );
}

const renderDrop = (frequencyHz: number) =>
  renderEffect(
    mixSignals(
      createBubble(frequencyHz, 0.045),
      delaySignal(createBubble(frequencyHz * 1.5, 0.03), 0.11, 0.25),
    ),
    0.28,
    0.5,
  );

/** Each function returns the sound's channels, and the same samples on every run. */
export const SOUND_RENDERERS: Record<SoundName, () => Float32Array[]> = {
  raking: renderRakingLoop,
  stoneCircled: () =>
    renderEffect(createNote({ frequencyHz: G4, timbre: BOWL, decaySeconds: 0.55 }), 1.3, 0.55),
  leafSwept: () =>
    renderEffect(
      mixSignals(
        multiplySignals(createNoise(2_000, 7_000), createEnvelope(0.04, 0.06)),
        delaySignal(createNote({ frequencyHz: D6, timbre: STRING, decaySeconds: 0.09 }), 0.03, 0.5),
      ),
      0.35,
      0.35,
    ),
  sandSmoothed: () =>
    renderEffect(multiplySignals(createNoise(300, 3_500), createEnvelope(0.3, 0.2)), 0.7, 0.35),
  dropLow: () => renderDrop(G4),
  dropMiddle: () => renderDrop(C5),
  dropHigh: () => renderDrop(E5),
  flowerBloomed: () => renderEffect(createMelody([E5, A5, D6], STRING, 0.07, 0.2), 0.7, 0.45),
  pebbleLifted: () => renderEffect(createClick(A5, WOOD), 0.1, 0.3),
  // The delay matches the pebble's flight between two jars.
  pebbleDropped: () =>
    renderEffect(
      mixSignals(
        delaySignal(createClick(G6, GLASS), 0.28),
        delaySignal(createClick(A6, GLASS), 0.37, 0.4),
      ),
      0.5,
      0.45,
    ),
  jarSorted: () =>
    renderEffect(
      mixSignals(
        delaySignal(createBubble(C4, 0.025), 0.45),
        delaySignal(createMelody([G5, C6], GLASS, 0.08, 0.15), 0.5, 0.5),
      ),
      1,
      0.5,
    ),
  tileTurned: () =>
    renderEffect(
      mixSignals(createClick(E4, WOOD), delaySignal(createClick(A4, WOOD), 0.07, 0.6)),
      0.18,
      0.35,
    ),
  waterFlowed: () =>
    renderEffect(
      mixSignals(
        ...[C5, G5, D5, A5, E5, C6].map((frequencyHz, index) =>
          delaySignal(createBubble(frequencyHz, 0.022), 0.08 + index * 0.055, 1 - index * 0.12),
        ),
      ),
      0.5,
      0.3,
    ),
  chimeLeft: () => renderChimeLoop(0, -3),
  chimeRight: () => renderChimeLoop(1, 3),
  chimeFound: () => renderEffect(createMelody([C6, G6, E6, A6], GLASS, 0.06, 0.35), 1.1, 0.55),
  levelCompleted: () =>
    renderEffect(
      delaySignal(createMelody([C4, G4, C5, E5, G5, C6], STRING, 0.09, 0.35), 0.25),
      1.6,
      0.55,
    ),
  lineDrawn: () => renderEffect(createClick(D5, WOOD), 0.12, 0.4),
  boxClaimed: () => renderEffect(createMelody([G4, C5, G5], WOOD, 0.06, 0.1), 0.45, 0.5),
  countdownTick: () =>
    renderEffect(createNote({ frequencyHz: A5, timbre: WOOD, decaySeconds: 0.04 }), 0.15, 0.4),
  pointWon: () => renderEffect(createMelody([G5, C6], GLASS, 0.08, 0.14), 0.5, 0.5),
  pointLost: () => renderEffect(createMelody([E4, G3], WOOD, 0.11, 0.12), 0.5, 0.45),
  matchWon: () =>
    renderEffect(createMelody([C5, E5, G5, C6, G5, C6, E6], WOOD, 0.1, 0.22), 1.3, 0.55),
  invitation: () => renderEffect(createMelody([E5, A5], BOWL, 0.16, 0.25), 0.8, 0.5),
};
