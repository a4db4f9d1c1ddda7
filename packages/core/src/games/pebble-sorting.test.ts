import { expect, it } from 'vitest';
import { isLevelComplete } from './endless-game';
import { createGameRandom } from './game-random';
import { solvePebbleJars } from './pebble-solver';
import {
  createPebblePuzzle,
  getPebbleProgress,
  movePebbles,
  undoPebbleMove,
  type PebblePuzzle,
} from './pebble-sorting';

/** Pebbles 0 to 3 have one colour, and 4 to 7 another. */
const createPuzzle = (jars: number[][]) => ({ seed: 1, level: 1, jars, history: [] });
const FIRST_TO_SECOND = { fromIndex: 0, toIndex: 1 };

function applyRandomInputs(inputCount: number) {
  const random = createGameRandom(3, 0);
  let puzzle = createPebblePuzzle(3, 20);
  for (let index = 0; index < inputCount; index += 1) {
    const move = { fromIndex: random.getInteger(-1, 10), toIndex: random.getInteger(-1, 10) };
    puzzle = random.getInteger(1, 100) === 1 ? undoPebbleMove(puzzle) : movePebbles(puzzle, move);
  }
  return puzzle;
}

/** Applies the first move of a new solution each time, for at most 100 moves. */
function followHints(initialPuzzle: PebblePuzzle) {
  let puzzle = initialPuzzle;
  while (puzzle.history.length < 100 && !isLevelComplete(getPebbleProgress(puzzle)))
    puzzle = movePebbles(puzzle, solvePebbleJars(puzzle.jars)[0]);
  return puzzle;
}

it('moves the whole top run into an empty jar', () => {
  expect(movePebbles(createPuzzle([[4, 0, 1], []]), FIRST_TO_SECOND).jars).toEqual([[4], [1, 0]]);
});

it('moves only as many pebbles as fit', () => {
  const puzzle = createPuzzle([
    [0, 1],
    [4, 5, 2],
  ]);
  expect(movePebbles(puzzle, FIRST_TO_SECOND).jars).toEqual([[0], [4, 5, 2, 1]]);
});

it.each([
  ['onto another colour', [[0], [4]]],
  ['into a full jar', [[0], [4, 5, 6, 1]]],
  ['out of an empty jar', [[], []]],
  ['out of a sorted jar', [[0, 1, 2, 3], []]],
])('refuses a move %s', (_, jars) => {
  const puzzle = createPuzzle(jars);
  expect(movePebbles(puzzle, FIRST_TO_SECOND)).toBe(puzzle);
});

it('restores the previous arrangement on undo', () => {
  const puzzle = createPuzzle([[4, 0, 1], [2]]);
  expect(undoPebbleMove(movePebbles(puzzle, FIRST_TO_SECOND))).toEqual(puzzle);
});

it('keeps the last 200 moves for undo', () => {
  const moves = Array.from({ length: 300 }, (_, index) => ({
    fromIndex: index % 2,
    toIndex: (index + 1) % 2,
  }));
  expect(moves.reduce(movePebbles, createPuzzle([[0], []])).history).toHaveLength(200);
});

it('finds no solution for an arrangement without a legal move', () => {
  expect(
    solvePebbleJars([
      [0, 4, 1, 5],
      [6, 2, 7, 3],
    ]),
  ).toBeNull();
});

it('grows from 5 jars to 10', () => {
  expect([1, 2, 14, 500].map((level) => createPebblePuzzle(1, level).jars.length)).toEqual([
    5, 6, 10, 10,
  ]);
});

it('generates 1,000 levels that legal moves solve', () => {
  for (let seed = 0; seed < 1_000; seed += 1) {
    const puzzle = createPebblePuzzle(seed, 1 + (seed % 20));
    const solvedPuzzle = solvePebbleJars(puzzle.jars).reduce(movePebbles, puzzle);
    expect(isLevelComplete(getPebbleProgress(solvedPuzzle)), `seed ${seed}`).toBe(true);
  }
});

it('solves a level by following one new hint after each move', () => {
  for (let seed = 0; seed < 30; seed += 1) {
    const puzzle = followHints(createPebblePuzzle(seed, 20));
    expect(getPebbleProgress(puzzle).completedCount, `seed ${seed}`).toBe(8);
  }
});

it('solves by hints an arrangement that requires splitting a run', () => {
  const puzzle = createPuzzle([
    [11, 16, 1, 21],
    [12, 27, 2, 8],
    [5, 10, 3],
    [20, 14, 31],
    [9, 4, 28, 30],
    [6, 25, 15, 23],
    [22, 19, 29, 24],
    [0, 17, 18, 13],
    [7],
    [26],
  ]);
  expect(getPebbleProgress(followHints(puzzle)).completedCount).toBe(8);
});

it('holds each pebble exactly once after 10,000 random inputs', () => {
  const pebbleIds = applyRandomInputs(10_000).jars.flat();
  expect(pebbleIds.sort((first, second) => first - second)).toEqual([...Array(32).keys()]);
});

it('stays under 10 kB after 10,000 random inputs', () => {
  expect(JSON.stringify(applyRandomInputs(10_000)).length).toBeLessThan(10_000);
});

it('returns to a solvable arrangement by undo after 10,000 random inputs', () => {
  const puzzle = applyRandomInputs(10_000);
  expect(solvePebbleJars(puzzle.history.reduce(undoPebbleMove, puzzle).jars)).not.toBeNull();
});
