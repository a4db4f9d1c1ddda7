import { expect, it } from 'vitest';
import {
  chimeNightSchema,
  createChimeNight,
  getChimeVolumes,
  getTouchSteering,
  stepChimeNight,
  type ChimeNight,
} from './chime-finder';
import { createGameRandom } from './game-random';

const STEP_SECONDS = 0.02;
const NO_STEERING = { x: 0, y: 0 };

/** One chime, at this offset from the firefly. */
function createNight(offsetX: number, offsetY: number): ChimeNight {
  const firefly = { x: 180, y: 270 };
  return {
    ...createChimeNight(1, 1),
    firefly,
    chimes: [{ x: firefly.x + offsetX, y: firefly.y + offsetY, radius: 20 }],
  };
}

function simulateNight(
  initialNight: ChimeNight,
  seconds: number,
  getSteering = (_night: ChimeNight) => NO_STEERING,
) {
  let night = initialNight;
  for (let index = 0; index < seconds / STEP_SECONDS; index += 1)
    night = stepChimeNight(night, getSteering(night), STEP_SECONDS);
  return night;
}

function applyRandomInputs(inputCount: number) {
  const random = createGameRandom(5, 0);
  const getSteering = () => ({
    x: random.getInteger(-7, 7) / 10,
    y: random.getInteger(-7, 7) / 10,
  });
  return simulateNight(createChimeNight(5, 20), inputCount * STEP_SECONDS, getSteering);
}

it('plays a chime far to the right in the right ear only', () => {
  expect(getChimeVolumes(createNight(150, 0))).toEqual({
    left: expect.closeTo(0),
    right: expect.closeTo(0.51),
  });
});

it('plays a chime far to the left in the left ear only', () => {
  expect(getChimeVolumes(createNight(-150, 0))).toEqual({ left: expect.closeTo(0.51), right: 0 });
});

it('splits the same power equally for a chime straight ahead', () => {
  expect(getChimeVolumes(createNight(0, -150))).toEqual({
    left: expect.closeTo(0.36),
    right: expect.closeTo(0.36),
  });
});

it('plays a nearer chime louder', () => {
  expect(getChimeVolumes(createNight(0, 60)).left).toBeGreaterThan(
    getChimeVolumes(createNight(0, 120)).left,
  );
});

it('finds a chime after hovering at it for a second', () => {
  expect(simulateNight(createNight(20, 0), 1).foundCount).toBe(1);
});

it('does not find a chime by flying past it at full speed', () => {
  expect(simulateNight(createNight(0, 130), 3, () => ({ x: 0, y: 1 })).foundCount).toBe(0);
});

it('is silent once every chime is found', () => {
  expect(getChimeVolumes({ ...createNight(0, 0), foundCount: 1 })).toEqual({ left: 0, right: 0 });
});

it('keeps the firefly inside the field', () => {
  expect(simulateNight(createNight(0, 0), 10, () => ({ x: -0.7, y: -0.7 })).firefly).toEqual({
    x: 16,
    y: 16,
  });
});

it('stays under 1 kB after 10,000 random inputs', () => {
  expect(JSON.stringify(applyRandomInputs(10_000)).length).toBeLessThan(1_000);
});

it('can be restored and completed after 10,000 random inputs', () => {
  const restoredNight = chimeNightSchema.parse(
    JSON.parse(JSON.stringify(applyRandomInputs(10_000))),
  );
  const steerToChime = (night: ChimeNight) =>
    getTouchSteering(night, night.chimes[night.foundCount] ?? night.firefly);
  expect(simulateNight(restoredNight, 60, steerToChime).foundCount).toBe(7);
});
