import { createGameRandom } from '../games/game-random';

const SHAPE_FAMILIES = ['flower', 'star', 'gem', 'gear', 'pinwheel'] as const;

export type ShapeFamily = (typeof SHAPE_FAMILIES)[number];

export interface ShapeCell {
  /** Each family has two variants, which differ in outline and never in colour. */
  variantIndex: 0 | 1;
  angleDegrees: number;
}

export interface ShapeGrid {
  family: ShapeFamily;
  columnCount: number;
  rowCount: number;
  /** In reading order. */
  cells: readonly ShapeCell[];
  oddCellIndex: number;
}

function getDifficulty(roundIndex: number) {
  if (roundIndex < 2) return { columnCount: 3, rowCount: 4, maxAngleDegrees: 0 };
  if (roundIndex < 4) return { columnCount: 4, rowCount: 5, maxAngleDegrees: 12 };
  if (roundIndex < 7) return { columnCount: 4, rowCount: 5, maxAngleDegrees: 180 };
  return { columnCount: 5, rowCount: 6, maxAngleDegrees: 180 };
}

/** Cycles through the families in a seeded order, so that consecutive rounds differ. */
function getFamily(seed: number, roundIndex: number): ShapeFamily {
  const families = createGameRandom(seed, 0).shuffleItems(SHAPE_FAMILIES);
  return families[roundIndex % families.length] ?? SHAPE_FAMILIES[0];
}

/** Both phones derive the grid, so a change to this function is a change to the protocol. */
export function createShapeGrid(seed: number, roundIndex: number): ShapeGrid {
  const { columnCount, rowCount, maxAngleDegrees } = getDifficulty(roundIndex);
  const random = createGameRandom(seed, roundIndex + 1);
  const cellCount = columnCount * rowCount;
  const oddCellIndex = random.getInteger(0, cellCount - 1);
  const oddVariantIndex = random.getInteger(0, 1) === 0 ? 0 : 1;
  const commonVariantIndex = oddVariantIndex === 0 ? 1 : 0;

  return {
    family: getFamily(seed, roundIndex),
    columnCount,
    rowCount,
    oddCellIndex,
    cells: Array.from({ length: cellCount }, (_, index) => ({
      variantIndex: index === oddCellIndex ? oddVariantIndex : commonVariantIndex,
      angleDegrees: random.getInteger(-maxAngleDegrees, maxAngleDegrees),
    })),
  };
}
