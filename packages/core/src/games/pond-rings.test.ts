import { expect, it } from 'vitest';
import { isLevelComplete } from './endless-game';
import { getFieldDirection } from './game-field';
import { createGameRandom } from './game-random';
import { stepPond } from './pond-physics';
import {
  addPondRipple,
  createPond,
  getPondProgress,
  isPadBloomed,
  pondSchema,
  type Pond,
} from './pond-rings';

const STEP_SECONDS = 1 / 60;

const createLeaf = (x: number, y: number) => ({
  x,
  y,
  velocity: { x: 0, y: 0 },
  angleRadians: 0,
  padIndex: null,
});
const createPondWithOneLeaf = (fields: Partial<Pond> = {}): Pond => ({
  ...createPond(1, 1),
  pads: [],
  leaves: [createLeaf(180, 270)],
  ...fields,
});

function simulatePond(initialPond: Pond, seconds: number, stepSeconds = STEP_SECONDS) {
  let pond = initialPond;
  for (let index = 0; index < seconds / stepSeconds; index += 1) pond = stepPond(pond, stepSeconds);
  return pond;
}

/** Taps behind a drifting leaf twice a second, with imprecise aim, for at most two minutes. */
function playPond(initialPond: Pond) {
  const random = createGameRandom(initialPond.seed, 0);
  let pond = initialPond;
  for (let tapCount = 0; tapCount < 240; tapCount += 1) {
    const leaf = pond.leaves.find(({ padIndex }) => padIndex === null);
    if (!leaf) break;
    const pad = pond.pads.find((_, padIndex) => !isPadBloomed(pond.leaves, padIndex));
    const direction = getFieldDirection(pad, leaf);
    const tap = {
      x: leaf.x + direction.x * 30 + random.getInteger(-10, 10),
      y: leaf.y + direction.y * 30 + random.getInteger(-10, 10),
    };
    pond = simulatePond(addPondRipple(pond, tap), 0.5);
  }
  return pond;
}

/** Taps, waits and moves on to the next pond as a user would. */
function applyRandomInputs(inputCount: number) {
  const random = createGameRandom(2, 0);
  let pond = createPond(2, 10);
  for (let index = 0; index < inputCount; index += 1) {
    pond = addPondRipple(pond, { x: random.getInteger(-50, 410), y: random.getInteger(-50, 590) });
    pond = stepPond(pond, random.getInteger(0, 50) / 1_000);
    if (isLevelComplete(getPondProgress(pond))) pond = createPond(pond.seed, pond.level + 1);
  }
  return pond;
}

it('pushes a leaf away from a tap', () => {
  const pond = simulatePond(addPondRipple(createPondWithOneLeaf(), { x: 150, y: 270 }), 2);
  expect(pond.leaves[0].x).toBeGreaterThan(210);
});

it('pushes a leaf equally far at 30 and at 120 frames a second', () => {
  const pond = addPondRipple(createPondWithOneLeaf(), { x: 150, y: 270 });
  const difference =
    simulatePond(pond, 2, 1 / 30).leaves[0].x - simulatePond(pond, 2, 1 / 120).leaves[0].x;
  expect(Math.abs(difference)).toBeLessThan(3);
});

it('does not push a leaf beyond the reach of the ripple', () => {
  const pond = createPondWithOneLeaf();
  expect(simulatePond(addPondRipple(pond, { x: 180, y: 0 }), 2).leaves).toEqual(
    simulatePond(pond, 2).leaves,
  );
});

it('gives a pad only one of two leaves that arrive together', () => {
  const pond = createPondWithOneLeaf({
    pads: [{ x: 180, y: 270, radius: 30 }],
    leaves: [createLeaf(170, 270), createLeaf(190, 270)],
  });
  expect(simulatePond(pond, 1).leaves.map((leaf) => leaf.padIndex)).toEqual([0, null]);
});

it('keeps a leaf out of a rock', () => {
  const pond = stepPond(
    createPondWithOneLeaf({ rocks: [{ x: 200, y: 270, radius: 20 }] }),
    STEP_SECONDS,
  );
  expect(pond.leaves[0].x).toBeCloseTo(166);
});

it('generates 100 ponds that taps can complete', () => {
  for (let seed = 0; seed < 100; seed += 1) {
    const pond = playPond(createPond(seed, 1 + (seed % 12)));
    expect(isLevelComplete(getPondProgress(pond)), `seed ${seed}`).toBe(true);
  }
});

it('stays under 2.5 kB after 10,000 random inputs', () => {
  expect(JSON.stringify(applyRandomInputs(10_000)).length).toBeLessThan(2_500);
});

it('can be restored and completed after 10,000 random inputs', () => {
  const restoredPond = pondSchema.parse(JSON.parse(JSON.stringify(applyRandomInputs(10_000))));
  expect(getPondProgress(playPond(restoredPond))).toEqual({ completedCount: 6, totalCount: 6 });
});
