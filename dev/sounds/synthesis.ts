import { createSeededRandom } from '../fakes/seeded-random';

export const SAMPLE_RATE_HZ = 16_000;

/** The amplitude at a time in seconds. */
export type Signal = (seconds: number) => number;

/** The overtones of an instrument. Higher ones decay faster. */
export type Timbre = readonly { ratio: number; gain: number }[];

interface NoteOptions {
  frequencyHz: number;
  timbre: Timbre;
  decaySeconds: number;
  attackSeconds?: number;
}

const FADE_OUT_FRACTION = 0.25;

export function createEnvelope(attackSeconds: number, decaySeconds: number): Signal {
  return (seconds) => Math.min(1, seconds / attackSeconds) * Math.exp(-seconds / decaySeconds);
}

export function mixSignals(...signals: Signal[]): Signal {
  return (seconds) => signals.reduce((sum, signal) => sum + signal(seconds), 0);
}

export function multiplySignals(first: Signal, second: Signal): Signal {
  return (seconds) => first(seconds) * second(seconds);
}

export function delaySignal(signal: Signal, delaySeconds: number, gain = 1): Signal {
  return (seconds) => (seconds < delaySeconds ? 0 : gain * signal(seconds - delaySeconds));
}

export function createNote({
  frequencyHz,
  timbre,
  decaySeconds,
  attackSeconds = 0.003,
}: NoteOptions): Signal {
  const partials = timbre
    .filter(({ ratio }) => ratio * frequencyHz < SAMPLE_RATE_HZ / 2)
    .map(({ ratio, gain }) =>
      multiplySignals(
        (seconds) => gain * Math.sin(2 * Math.PI * ratio * frequencyHz * seconds),
        createEnvelope(attackSeconds, decaySeconds / Math.sqrt(ratio)),
      ),
    );
  return mixSignals(...partials);
}

/** A sine whose pitch rises as it decays, like the bubble under a water drop. */
export function createBubble(frequencyHz: number, decaySeconds: number): Signal {
  return multiplySignals(
    (seconds) =>
      Math.sin(2 * Math.PI * frequencyHz * seconds * (1 + (0.18 * seconds) / decaySeconds)),
    createEnvelope(0.002, decaySeconds),
  );
}

/** Noise between two frequencies. Its components have whole frequencies, so it repeats each second. */
export function createNoise(lowHz: number, highHz: number): Signal {
  const componentCount = 400;
  const random = createSeededRandom(`${lowHz}-${highHz}`);
  const components = Array.from({ length: componentCount }, (): Signal => {
    const frequencyHz = Math.round(lowHz * (highHz / lowHz) ** random.getFraction());
    const phase = random.getFraction();
    return (seconds) =>
      Math.sin(2 * Math.PI * (frequencyHz * seconds + phase)) / Math.sqrt(componentCount);
  });
  return mixSignals(...components);
}

/** Samples `signal` and scales it so that its largest amplitude is `peak`. */
export function renderSignal(signal: Signal, durationSeconds: number, peak: number): Float32Array {
  const samples = Float32Array.from(
    { length: Math.round(durationSeconds * SAMPLE_RATE_HZ) },
    (_, index) => signal(index / SAMPLE_RATE_HZ),
  );
  const maxAmplitude = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / maxAmplitude);
}

/** One channel that fades to silence, so that it ends without a click. */
export function renderEffect(
  signal: Signal,
  durationSeconds: number,
  peak: number,
): Float32Array[] {
  const fadeOut: Signal = (seconds) =>
    Math.min(1, (1 - seconds / durationSeconds) / FADE_OUT_FRACTION);
  return [renderSignal(multiplySignals(signal, fadeOut), durationSeconds, peak)];
}
