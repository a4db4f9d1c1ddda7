import { z } from 'zod';
import { endlessGameSchema } from './endless-game';

/** A side of a tile is an index into this list, which runs clockwise from the top. */
const SIDE_OFFSETS = [
  { column: 0, row: -1 },
  { column: 1, row: 0 },
  { column: 0, row: 1 },
  { column: -1, row: 0 },
];

export const TILE_SIDE_COUNT = SIDE_OFFSETS.length;

const tileSchema = z.object({
  /** The sides that are open when `quarterTurns` is 0. */
  sides: z.array(z.int()),
  /** Clockwise, from 0 to 3. */
  quarterTurns: z.int(),
});

export const streamPuzzleSchema = endlessGameSchema.extend({
  columnCount: z.int().positive(),
  rowCount: z.int().positive(),
  springIndex: z.int(),
  /** Row by row. */
  tiles: z.array(tileSchema),
});

export type StreamPuzzle = z.infer<typeof streamPuzzleSchema>;
export type StreamTile = z.infer<typeof tileSchema>;
export type StreamGridSize = Pick<StreamPuzzle, 'columnCount' | 'rowCount'>;

export function getOppositeSide(side: number): number {
  return (side + 2) % TILE_SIDE_COUNT;
}

export function getOpenTileSides({ sides, quarterTurns }: StreamTile): number[] {
  return sides.map((side) => (side + quarterTurns) % TILE_SIDE_COUNT);
}

/** Null at the edge of the grid. */
export function getNeighborIndex(
  { columnCount, rowCount }: StreamGridSize,
  tileIndex: number,
  side: number,
): number | null {
  const offset = SIDE_OFFSETS[side];
  if (!offset) return null;
  const column = (tileIndex % columnCount) + offset.column;
  const row = Math.floor(tileIndex / columnCount) + offset.row;
  const isInside = column >= 0 && column < columnCount && row >= 0 && row < rowCount;
  return isInside ? row * columnCount + column : null;
}

/** Maps the index of each tile that the water reaches to its distance in tiles from the spring. */
export function getWaterDistances(puzzle: StreamPuzzle): Map<number, number> {
  const openSides = puzzle.tiles.map(getOpenTileSides);
  const distances = new Map([[puzzle.springIndex, 0]]);
  // Breadth-first: forEach also visits the entries that are added during the iteration.
  distances.forEach((distance, tileIndex) => {
    for (const side of openSides[tileIndex] ?? []) {
      const neighborIndex = getNeighborIndex(puzzle, tileIndex, side);
      if (neighborIndex === null || distances.has(neighborIndex)) continue;
      if (openSides[neighborIndex]?.includes(getOppositeSide(side)))
        distances.set(neighborIndex, distance + 1);
    }
  });
  return distances;
}
