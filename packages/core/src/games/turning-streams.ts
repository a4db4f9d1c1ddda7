import {
  getCountForLevel,
  getLevelProgress,
  isLevelComplete,
  type LevelProgress,
} from './endless-game';
import { createGameRandom, type GameRandom } from './game-random';
import {
  getNeighborIndex,
  getOppositeSide,
  getWaterDistances,
  TILE_SIDE_COUNT,
  type StreamGridSize,
  type StreamPuzzle,
} from './stream-grid';

/** Six columns keep a tile 44 points wide on a 320-point screen. */
const COLUMN_RAMP = { initialCount: 3, maxCount: 6, levelsPerIncrement: 4 };
const ROW_RAMP = { initialCount: 4, maxCount: 8, levelsPerIncrement: 3 };
/** How often the tree extends its newest branch. A higher value gives longer streams. */
const EXTEND_BRANCH_PERCENT = 65;

/** The open sides of each tile in a random spanning tree (the growing-tree algorithm). */
function createSpanningTree(
  random: GameRandom,
  size: StreamGridSize,
  rootIndex: number,
): number[][] {
  const sidesByTile = Array.from({ length: size.columnCount * size.rowCount }, (): number[] => []);
  const listEdges = (tileIndex: number) =>
    random.shuffleItems(
      Array.from({ length: TILE_SIDE_COUNT }, (_, side) => ({ tileIndex, side })),
    );
  const frontier = listEdges(rootIndex);

  function takeEdge() {
    if (frontier.length === 0 || random.getInteger(1, 100) <= EXTEND_BRANCH_PERCENT)
      return frontier.pop();
    return frontier.splice(random.getInteger(0, frontier.length - 1), 1)[0];
  }

  for (let edge = takeEdge(); edge; edge = takeEdge()) {
    const neighborIndex = getNeighborIndex(size, edge.tileIndex, edge.side);
    if (neighborIndex === null || sidesByTile[neighborIndex]?.length !== 0) continue;
    sidesByTile[edge.tileIndex]?.push(edge.side);
    sidesByTile[neighborIndex] = [getOppositeSide(edge.side)];
    frontier.push(...listEdges(neighborIndex));
  }
  return sidesByTile;
}

/** Every stream ends in a flower. */
export function isFlowerTile(puzzle: StreamPuzzle, tileIndex: number): boolean {
  return tileIndex !== puzzle.springIndex && puzzle.tiles[tileIndex]?.sides.length === 1;
}

export function getStreamProgress(puzzle: StreamPuzzle): LevelProgress {
  const distances = getWaterDistances(puzzle);
  const flowerIndexes = puzzle.tiles
    .map((_, index) => index)
    .filter((index) => isFlowerTile(puzzle, index));
  return getLevelProgress(flowerIndexes.map((index) => distances.has(index)));
}

/** Solvable by construction: with every `quarterTurns` at 0, the tiles form one tree. */
export function createStreamPuzzle(seed: number, level: number): StreamPuzzle {
  const random = createGameRandom(seed, level);
  const columnCount = getCountForLevel(level, COLUMN_RAMP);
  const rowCount = getCountForLevel(level, ROW_RAMP);
  const springIndex =
    random.getInteger(1, rowCount - 2) * columnCount + random.getInteger(1, columnCount - 2);
  const sidesByTile = createSpanningTree(random, { columnCount, rowCount }, springIndex);

  let puzzle: StreamPuzzle;
  do {
    const tiles = sidesByTile.map((sides) => ({
      sides,
      quarterTurns: random.getInteger(0, TILE_SIDE_COUNT - 1),
    }));
    puzzle = { seed, level, columnCount, rowCount, springIndex, tiles };
  } while (getStreamProgress(puzzle).completedCount > 0);
  return puzzle;
}

/** Turns a tile clockwise. A solved puzzle is returned unchanged, so a stray tap cannot undo it. */
export function turnStreamTile(puzzle: StreamPuzzle, tileIndex: number): StreamPuzzle {
  if (isLevelComplete(getStreamProgress(puzzle))) return puzzle;
  return {
    ...puzzle,
    tiles: puzzle.tiles.map((tile, index) =>
      index === tileIndex
        ? { ...tile, quarterTurns: (tile.quarterTurns + 1) % TILE_SIDE_COUNT }
        : tile,
    ),
  };
}
