import { expect, it } from 'vitest';
import { SOUND_RENDERERS } from './sound-definitions';

const isAudible = (samples: Float32Array) => samples.some((sample) => sample !== 0);

it('renders the left chime track in the left channel only', () => {
  expect(SOUND_RENDERERS.chimeLeft().map(isAudible)).toEqual([true, false]);
});

it('renders the right chime track in the right channel only', () => {
  expect(SOUND_RENDERERS.chimeRight().map(isAudible)).toEqual([false, true]);
});

it('fades an effect to silence', () => {
  const [samples] = SOUND_RENDERERS.stoneCircled();
  expect(samples.at(-1)).toBeCloseTo(0, 3);
});
