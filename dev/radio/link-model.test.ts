import { expect, it } from 'vitest';
import { createSeededRandom, type SeededRandom } from '../fakes/seeded-random';
import { getAirtimeMs, sampleConnectMs, sampleRssi } from './link-model';

const SAMPLE_COUNT = 50_000;

function getSampleMean(sample: (random: SeededRandom) => number): number {
  const random = createSeededRandom(1);
  let sum = 0;
  for (let index = 0; index < SAMPLE_COUNT; index++) sum += sample(random);
  return sum / SAMPLE_COUNT;
}

it.each([
  [20, 7.5],
  [244, 7.5],
  [245, 15],
  [512, 22.5],
])('transmits a frame of %i bytes in %d ms', (frameBytes, expectedMs) => {
  expect(getAirtimeMs(frameBytes)).toBe(expectedMs);
});

it.each([
  [1_000, 0.58],
  [2_000, 0.89],
  [3_000, 0.96],
  [8_000, 1],
])('connects in under %i ms with probability %d', (limitMs, expected) => {
  expect(getSampleMean((random) => Number(sampleConnectMs(random) < limitMs))).toBeCloseTo(
    expected,
  );
});

it('has a mean RSSI of -79 dBm at 10 m', () => {
  expect(getSampleMean((random) => sampleRssi(random, 10))).toBeCloseTo(-79, 0);
});

it('has 6 dB of RSSI noise', () => {
  const variance = getSampleMean((random) => (sampleRssi(random, 10) + 79) ** 2);
  expect(Math.sqrt(variance)).toBeCloseTo(6, 0);
});
