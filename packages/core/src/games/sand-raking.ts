import { z } from 'zod';
import {
  endlessGameSchema,
  getCountForLevel,
  getLevelProgress,
  type LevelProgress,
} from './endless-game';
import {
  clampToField,
  fieldCircleSchema,
  fieldPointSchema,
  getFieldDirection,
  getFieldDistance,
  getPointOnCircle,
  moveOutOfCircles,
  type FieldCircle,
  type FieldPoint,
} from './game-field';
import { createGameRandom } from './game-random';
import { scatterCircles } from './scatter-circles';

const STONE_RAMP = { initialCount: 2, maxCount: 4, levelsPerIncrement: 4 };
const LEAF_RAMP = { initialCount: 3, maxCount: 8, levelsPerIncrement: 2 };
/** The rake clears the markers and leaves within this distance. */
const RAKE_RADIUS = 30;
const MARKER_COUNT = 14;
/** The distance between a stone's edge and its markers. */
const MARKER_GAP = 26;
/** The least distance between a stone's edge and the rake's centre. */
const STONE_CLEARANCE = 16;
const POINT_SPACING = 9;
const MAX_FURROW_POINT_COUNT = 300;
/** Past either limit, the oldest furrows are dropped. */
const MAX_FURROW_COUNT = 40;
const MAX_TOTAL_POINT_COUNT = 2_000;

const furrowSchema = z.object({ id: z.int(), points: z.array(fieldPointSchema) });
/** `markers` are the points around the stone that the rake has yet to pass. */
const stoneSchema = fieldCircleSchema.extend({ markers: z.array(fieldPointSchema) });

export const sandGardenSchema = endlessGameSchema.extend({
  stones: z.array(stoneSchema),
  leaves: z.array(fieldCircleSchema.extend({ isSwept: z.boolean() })),
  /** Oldest first. */
  furrows: z.array(furrowSchema),
  /** The furrow being drawn; empty while the rake is lifted. */
  activePoints: z.array(fieldPointSchema),
});

export type SandGarden = z.infer<typeof sandGardenSchema>;
export type SandStone = z.infer<typeof stoneSchema>;
type SandFurrow = z.infer<typeof furrowSchema>;

function createMarkers(stone: FieldCircle): FieldPoint[] {
  return Array.from({ length: MARKER_COUNT }, (_, index) =>
    getPointOnCircle(stone, stone.radius + MARKER_GAP, (2 * Math.PI * index) / MARKER_COUNT),
  );
}

export function createSandGarden(seed: number, level: number): SandGarden {
  const random = createGameRandom(seed, level);
  const stones = scatterCircles(random, {
    count: getCountForLevel(level, STONE_RAMP),
    minRadius: 22,
    maxRadius: 40,
    edgeGap: 48,
    preferredGap: 110,
  });
  const leaves = scatterCircles(random, {
    count: getCountForLevel(level, LEAF_RAMP),
    minRadius: 13,
    maxRadius: 17,
    edgeGap: 16,
    preferredGap: 70,
    obstacles: stones,
  });
  return {
    seed,
    level,
    stones: stones.map((stone) => ({ ...stone, markers: createMarkers(stone) })),
    leaves: leaves.map((leaf) => ({ ...leaf, isSwept: false })),
    furrows: [],
    activePoints: [],
  };
}

export function isStoneCircled(stone: SandStone): boolean {
  return stone.markers.length === 0;
}

export function getSandProgress({ stones, leaves }: SandGarden): LevelProgress {
  return getLevelProgress([...stones.map(isStoneCircled), ...leaves.map((leaf) => leaf.isSwept)]);
}

/** Moves `point` out of any stone, and rounds it to keep the saved garden small. */
function getRakePosition(stones: readonly SandStone[], point: FieldPoint): FieldPoint {
  const { x, y } = moveOutOfCircles(point, stones, STONE_CLEARANCE);
  return { x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10 };
}

function appendRakePoint(garden: SandGarden, point: FieldPoint): SandGarden {
  const position = getRakePosition(garden.stones, point);
  const isUnderRake = (target: FieldPoint) => getFieldDistance(position, target) <= RAKE_RADIUS;
  return {
    ...garden,
    activePoints: [...garden.activePoints, position],
    stones: garden.stones.map((stone) => ({
      ...stone,
      markers: stone.markers.filter((marker) => !isUnderRake(marker)),
    })),
    leaves: garden.leaves.map((leaf) => (isUnderRake(leaf) ? { ...leaf, isSwept: true } : leaf)),
  };
}

function countPoints(furrows: readonly SandFurrow[]): number {
  return furrows.reduce((count, furrow) => count + furrow.points.length, 0);
}

export function liftRake(garden: SandGarden): SandGarden {
  if (garden.activePoints.length === 0) return garden;
  const id = (garden.furrows.at(-1)?.id ?? 0) + 1;
  const furrows = [...garden.furrows, { id, points: garden.activePoints }].slice(-MAX_FURROW_COUNT);
  while (countPoints(furrows) > MAX_TOTAL_POINT_COUNT) furrows.shift();
  return { ...garden, furrows, activePoints: [] };
}

/** Draws to `touch` in even steps, so that a fast drag skips nothing. Lowers a lifted rake. */
export function moveRake(garden: SandGarden, touch: FieldPoint): SandGarden {
  const target = getRakePosition(garden.stones, clampToField(touch, 0));
  const start = garden.activePoints.at(-1);
  if (!start) return appendRakePoint(garden, target);

  const direction = getFieldDirection(start, target);
  const distance = getFieldDistance(start, target);
  const isFurrowFull = garden.activePoints.length >= MAX_FURROW_POINT_COUNT;
  let nextGarden = isFurrowFull ? { ...liftRake(garden), activePoints: [start] } : garden;
  for (let offset = POINT_SPACING; offset <= distance; offset += POINT_SPACING) {
    nextGarden = appendRakePoint(nextGarden, {
      x: start.x + direction.x * offset,
      y: start.y + direction.y * offset,
    });
  }
  return nextGarden;
}

/** Erases the furrows and keeps the progress. */
export function smoothSand(garden: SandGarden): SandGarden {
  return { ...garden, furrows: [], activePoints: [] };
}
