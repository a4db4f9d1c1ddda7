import { z } from 'zod';
import {
  endlessGameSchema,
  getCountForLevel,
  getLevelProgress,
  type LevelProgress,
} from './endless-game';
import { fieldCircleSchema, fieldPointSchema, type FieldPoint } from './game-field';
import { createGameRandom } from './game-random';
import { scatterCircles } from './scatter-circles';

export const MAX_RIPPLE_COUNT = 6;
export const POND_LEAF_RADIUS = 14;

const PAD_RAMP = { initialCount: 2, maxCount: 6, levelsPerIncrement: 2 };
const ROCK_RAMP = { initialCount: 0, maxCount: 3, levelsPerIncrement: 3 };

const leafSchema = fieldPointSchema.extend({
  /** In field units per second. */
  velocity: fieldPointSchema,
  angleRadians: z.number(),
  /** The pad that the leaf has reached; null while it drifts. */
  padIndex: z.int().nullable(),
});
const rippleSchema = fieldPointSchema.extend({ ageSeconds: z.number() });

export const pondSchema = endlessGameSchema.extend({
  elapsedSeconds: z.number(),
  pads: z.array(fieldCircleSchema),
  rocks: z.array(fieldCircleSchema),
  /** One for each pad. Any leaf can reach any free pad. */
  leaves: z.array(leafSchema),
  ripples: z.array(rippleSchema),
});

export type Pond = z.infer<typeof pondSchema>;
export type PondLeaf = z.infer<typeof leafSchema>;
export type PondRipple = z.infer<typeof rippleSchema>;

export function createPond(seed: number, level: number): Pond {
  const random = createGameRandom(seed, level);
  const pads = scatterCircles(random, {
    count: getCountForLevel(level, PAD_RAMP),
    minRadius: 29,
    maxRadius: 37,
    edgeGap: 24,
    preferredGap: 90,
  });
  const rocks = scatterCircles(random, {
    count: getCountForLevel(level, ROCK_RAMP),
    minRadius: 18,
    maxRadius: 26,
    edgeGap: 56,
    preferredGap: 50,
    obstacles: pads,
  });
  const leaves = scatterCircles(random, {
    count: pads.length,
    minRadius: POND_LEAF_RADIUS,
    maxRadius: POND_LEAF_RADIUS,
    edgeGap: 20,
    preferredGap: 80,
    obstacles: [...pads, ...rocks],
  }).map(({ x, y }) => ({
    x,
    y,
    velocity: { x: 0, y: 0 },
    angleRadians: random.getInteger(0, 6),
    padIndex: null,
  }));
  return { seed, level, elapsedSeconds: 0, pads, rocks, leaves, ripples: [] };
}

export function addPondRipple(pond: Pond, { x, y }: FieldPoint): Pond {
  'worklet';
  return { ...pond, ripples: [...pond.ripples, { x, y, ageSeconds: 0 }].slice(-MAX_RIPPLE_COUNT) };
}

export function isPadBloomed(leaves: readonly PondLeaf[], padIndex: number): boolean {
  'worklet';
  return leaves.some((leaf) => leaf.padIndex === padIndex);
}

export function getPondProgress(pond: Pond): LevelProgress {
  'worklet';
  return getLevelProgress(pond.leaves.map((leaf) => leaf.padIndex !== null));
}
