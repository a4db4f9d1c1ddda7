import { expect, it } from 'vitest';
import { isLevelComplete } from './endless-game';
import { createGameRandom } from './game-random';
import { getWaterDistances, type StreamPuzzle } from './stream-grid';
import { createStreamPuzzle, getStreamProgress, turnStreamTile } from './turning-streams';

const [UP, RIGHT, DOWN, LEFT] = [0, 1, 2, 3];

/** The spring is the first tile. */
function createPuzzle(columnCount: number, sidesByTile: number[][]): StreamPuzzle {
  const tiles = sidesByTile.map((sides) => ({ sides, quarterTurns: 0 }));
  return {
    seed: 1,
    level: 1,
    columnCount,
    rowCount: tiles.length / columnCount,
    springIndex: 0,
    tiles,
  };
}

const isSolved = (puzzle: StreamPuzzle) => isLevelComplete(getStreamProgress(puzzle));

function resetTileRotations(puzzle: StreamPuzzle) {
  const tileIndexes = puzzle.tiles.flatMap((tile, index) =>
    Array((4 - tile.quarterTurns) % 4).fill(index),
  );
  return tileIndexes.reduce(turnStreamTile, puzzle);
}

function applyRandomInputs(inputCount: number) {
  const random = createGameRandom(4, 0);
  const tileIndexes = Array.from({ length: inputCount }, () => random.getInteger(-1, 48));
  return tileIndexes.reduce(turnStreamTile, createStreamPuzzle(4, 20));
}

it('carries water through channels that face each other', () => {
  const puzzle = createPuzzle(3, [[RIGHT], [LEFT, RIGHT], [LEFT]]);
  expect([...getWaterDistances(puzzle).values()]).toEqual([0, 1, 2]);
});

it('stops water at a tile that is closed toward it', () => {
  const puzzle = createPuzzle(3, [[RIGHT], [UP, DOWN], [LEFT]]);
  expect([...getWaterDistances(puzzle).keys()]).toEqual([0]);
});

it('does not carry water from the end of a row to the start of the next', () => {
  const puzzle = createPuzzle(2, [[RIGHT], [LEFT, RIGHT], [LEFT], [LEFT]]);
  expect([...getWaterDistances(puzzle).keys()]).toEqual([0, 1]);
});

it('turns a tile clockwise', () => {
  expect(isSolved(turnStreamTile(createPuzzle(2, [[UP], [LEFT]]), 0))).toBe(true);
});

it('ignores a turn once every flower has water', () => {
  const puzzle = createPuzzle(2, [[RIGHT], [LEFT]]);
  expect(turnStreamTile(puzzle, 0)).toBe(puzzle);
});

it('grows from 12 tiles to 48', () => {
  expect([1, 2, 11, 500].map((level) => createStreamPuzzle(1, level).tiles.length)).toEqual([
    12, 20, 48, 48,
  ]);
});

it('generates no level that starts solved', () => {
  const puzzles = Array.from({ length: 1_000 }, (_, seed) => createStreamPuzzle(seed, 1));
  expect(puzzles.filter(isSolved)).toEqual([]);
});

it('generates 1,000 levels that turns solve', () => {
  for (let seed = 0; seed < 1_000; seed += 1) {
    const puzzle = createStreamPuzzle(seed, 1 + (seed % 12));
    expect(isSolved(resetTileRotations(puzzle)), `seed ${seed}`).toBe(true);
  }
});

it('stays solvable after 10,000 random inputs', () => {
  expect(isSolved(resetTileRotations(applyRandomInputs(10_000)))).toBe(true);
});

it('stays under 2 kB after 10,000 random inputs', () => {
  expect(JSON.stringify(applyRandomInputs(10_000)).length).toBeLessThan(2_000);
});
