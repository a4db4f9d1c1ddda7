import { expect, it } from 'vitest';
import { isLevelComplete } from './endless-game';
import { getFieldDistance, type FieldPoint } from './game-field';
import { createGameRandom } from './game-random';
import {
  createSandGarden,
  getSandProgress,
  isStoneCircled,
  liftRake,
  moveRake,
  smoothSand,
  type SandGarden,
} from './sand-raking';

const drawFurrow = (garden: SandGarden, points: FieldPoint[]) =>
  liftRake(points.reduce(moveRake, garden));

function completeGarden(garden: SandGarden) {
  return [
    ...garden.stones.map((stone) => stone.markers),
    ...garden.leaves.map((leaf) => [leaf]),
  ].reduce(drawFurrow, garden);
}

function applyRandomInputs(inputCount: number, liftPercent: number) {
  const random = createGameRandom(1, liftPercent);
  let garden = createSandGarden(1, 20);
  for (let index = 0; index < inputCount; index += 1) {
    const touch = { x: random.getInteger(-100, 460), y: random.getInteger(-100, 640) };
    garden = random.getInteger(1, 100) <= liftPercent ? liftRake(garden) : moveRake(garden, touch);
  }
  return garden;
}

it('creates the same garden from the same seed and level', () => {
  expect(createSandGarden(5, 3)).toEqual(createSandGarden(5, 3));
});

it('creates another layout for the next level', () => {
  expect(createSandGarden(5, 4).stones).not.toEqual(createSandGarden(5, 3).stones);
});

it('circles a stone once the rake has gone all the way around it', () => {
  const garden = createSandGarden(1, 1);
  expect(isStoneCircled(drawFurrow(garden, garden.stones[0].markers).stones[0])).toBe(true);
});

it('does not circle a stone after half of the way', () => {
  const garden = createSandGarden(1, 1);
  expect(isStoneCircled(drawFurrow(garden, garden.stones[0].markers.slice(0, 7)).stones[0])).toBe(
    false,
  );
});

it('sweeps a leaf that lies between two distant touches', () => {
  const garden = {
    ...createSandGarden(1, 1),
    stones: [],
    leaves: [{ x: 180, y: 100, radius: 15, isSwept: false }],
  };
  const rakedGarden = drawFurrow(garden, [
    { x: 0, y: 100 },
    { x: 360, y: 100 },
  ]);
  expect(rakedGarden.leaves[0].isSwept).toBe(true);
});

it('bends a furrow around a stone', () => {
  const stone = { x: 180, y: 100, radius: 30, markers: [] };
  const garden = drawFurrow({ ...createSandGarden(1, 1), stones: [stone] }, [
    { x: 0, y: 110 },
    { x: 360, y: 110 },
  ]);
  const distances = garden.furrows[0].points.map((point) => getFieldDistance(point, stone));
  expect(Math.min(...distances)).toBeCloseTo(46, 0);
});

it('keeps the progress when the sand is smoothed', () => {
  const garden = smoothSand(completeGarden(createSandGarden(1, 1)));
  expect(getSandProgress(garden)).toEqual({ completedCount: 5, totalCount: 5 });
});

it('generates 1,000 gardens that can be completed', () => {
  for (let seed = 0; seed < 1_000; seed += 1) {
    const garden = completeGarden(createSandGarden(seed, 1 + (seed % 20)));
    expect(isLevelComplete(getSandProgress(garden)), `seed ${seed}`).toBe(true);
  }
});

it.each([0, 5, 50])(
  'stays under 60 kB after 10,000 random inputs, of which %i in 100 lift the rake',
  (liftPercent) => {
    expect(JSON.stringify(applyRandomInputs(10_000, liftPercent)).length).toBeLessThan(60_000);
  },
);

it('still draws a furrow after 10,000 random inputs', () => {
  const garden = drawFurrow(liftRake(applyRandomInputs(10_000, 50)), [{ x: 0, y: 0 }]);
  expect(garden.furrows.at(-1).points).toEqual([{ x: 0, y: 0 }]);
});
