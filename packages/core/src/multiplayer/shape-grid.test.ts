import { expect, it } from 'vitest';
import { createShapeGrid } from './shape-grid';

it('has exactly one odd shape, in each of 1,000 grids', () => {
  for (let seed = 0; seed < 1_000; seed += 1) {
    const { cells, oddCellIndex } = createShapeGrid(seed, seed % 13);
    const oddVariantIndex = cells[oddCellIndex]?.variantIndex;
    expect(cells.filter((cell) => cell.variantIndex === oddVariantIndex)).toHaveLength(1);
  }
});

it('uses all five families in five consecutive rounds', () => {
  const families = [3, 4, 5, 6, 7].map((roundIndex) => createShapeGrid(1, roundIndex).family);
  expect(new Set(families).size).toBe(5);
});

it('grows from 12 to 30 shapes', () => {
  const cellCounts = [0, 2, 7, 100].map(
    (roundIndex) => createShapeGrid(1, roundIndex).cells.length,
  );
  expect(cellCounts).toEqual([12, 20, 30, 30]);
});

it('keeps the grids of a seed stable, so that different app versions agree', () => {
  const indexes = [0, 1, 2, 3, 4, 5, 6, 7].map(
    (roundIndex) => createShapeGrid(1, roundIndex).oddCellIndex,
  );
  expect(indexes).toEqual([2, 11, 13, 11, 16, 5, 15, 24]);
});
