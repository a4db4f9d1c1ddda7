import { z } from 'zod';
import { endlessGameSchema, getCountForLevel, type LevelProgress } from './endless-game';
import { createGameRandom, type GameRandom } from './game-random';
import {
  countMovablePebbles,
  isJarSorted,
  JAR_CAPACITY,
  transferPebbles,
  type PebbleJar,
  type PebbleMove,
} from './pebble-jars';
import { solvePebbleJars } from './pebble-solver';

const COLOR_RAMP = { initialCount: 3, maxCount: 8, levelsPerIncrement: 3 };
const SPARE_JAR_COUNT = 2;
const MAX_UNDO_COUNT = 200;

export const pebblePuzzleSchema = endlessGameSchema.extend({
  jars: z.array(z.array(z.int()).readonly()),
  /** The moves that can be undone, oldest first. */
  history: z.array(z.object({ fromIndex: z.int(), toIndex: z.int(), count: z.int() })),
});

export type PebblePuzzle = z.infer<typeof pebblePuzzleSchema>;

function createShuffledJars(random: GameRandom, colorCount: number): PebbleJar[] {
  const pebbleIds = random.shuffleItems(
    Array.from({ length: colorCount * JAR_CAPACITY }, (_, id) => id),
  );
  return Array.from({ length: colorCount + SPARE_JAR_COUNT }, (_, jarIndex) =>
    pebbleIds.slice(jarIndex * JAR_CAPACITY, (jarIndex + 1) * JAR_CAPACITY),
  );
}

/** Shuffles until the solver finds a solution; with two spare jars, nearly every shuffle has one. */
export function createPebblePuzzle(seed: number, level: number): PebblePuzzle {
  const random = createGameRandom(seed, level);
  const colorCount = getCountForLevel(level, COLOR_RAMP);
  let jars: PebbleJar[];
  do {
    jars = createShuffledJars(random, colorCount);
  } while (jars.some(isJarSorted) || !solvePebbleJars(jars));
  return { seed, level, jars, history: [] };
}

export function getPebbleProgress({ jars }: PebblePuzzle): LevelProgress {
  return {
    completedCount: jars.filter(isJarSorted).length,
    totalCount: jars.length - SPARE_JAR_COUNT,
  };
}

/** Returns `puzzle` itself when the move is illegal. */
export function movePebbles(puzzle: PebblePuzzle, move: PebbleMove): PebblePuzzle {
  const count = countMovablePebbles(puzzle.jars, move);
  if (count === 0) return puzzle;
  return {
    ...puzzle,
    jars: transferPebbles(puzzle.jars, move, count),
    history: [...puzzle.history, { ...move, count }].slice(-MAX_UNDO_COUNT),
  };
}

export function undoPebbleMove(puzzle: PebblePuzzle): PebblePuzzle {
  const lastMove = puzzle.history.at(-1);
  if (!lastMove) return puzzle;
  const reverseMove = { fromIndex: lastMove.toIndex, toIndex: lastMove.fromIndex };
  return {
    ...puzzle,
    jars: transferPebbles(puzzle.jars, reverseMove, lastMove.count),
    history: puzzle.history.slice(0, -1),
  };
}
