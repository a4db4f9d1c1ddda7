import type { FieldPoint } from '@wellmet/core';

// All sizes are in board units.
export const JAR_CELL = { width: 70, height: 222 };
export const JAR_RADIUS = 74;
export const PEBBLE_RADIUS = 23.5;
export const SHELF_ROW_COUNT = 2;

const MIN_BOARD_WIDTH = 280;
const SHELF_OVERHANG = 9;
/** Leaves room above a jar for a lifted pebble. */
const JAR_CENTER_OFFSET = 120;
const BOTTOM_PEBBLE_OFFSET = 53;
const PEBBLE_SPACING = 29.5;
/** The slot above a jar's mouth, where a lifted pebble waits. */
export const LIFTED_SLOT_INDEX = 5;

const getColumnCount = (jarCount: number) => Math.ceil(jarCount / SHELF_ROW_COUNT);

export function getShelfBoardSize(jarCount: number) {
  return {
    width: Math.max(
      MIN_BOARD_WIDTH,
      getColumnCount(jarCount) * JAR_CELL.width + 2 * SHELF_OVERHANG,
    ),
    height: SHELF_ROW_COUNT * JAR_CELL.height,
  };
}

export function getShelfY(rowIndex: number): number {
  return rowIndex * JAR_CELL.height + JAR_CENTER_OFFSET + JAR_RADIUS;
}

/** The top left corner of a jar's touch target. */
export function getJarCellOrigin(jarIndex: number, jarCount: number): FieldPoint {
  const columnCount = getColumnCount(jarCount);
  const rowIndex = Math.floor(jarIndex / columnCount);
  const rowJarCount = Math.min(columnCount, jarCount - rowIndex * columnCount);
  const rowLeft = (getShelfBoardSize(jarCount).width - rowJarCount * JAR_CELL.width) / 2;
  return { x: rowLeft + (jarIndex % columnCount) * JAR_CELL.width, y: rowIndex * JAR_CELL.height };
}

/** Relative to the jar's cell. */
export const JAR_CENTER = { x: JAR_CELL.width / 2, y: JAR_CENTER_OFFSET };
export const JAR_MOUTH = { x: JAR_CENTER.x, y: JAR_CENTER.y - 70.6, radius: 23.7 };

/** `slotIndex` 0 is the bottom of the jar. */
export function getPebblePosition(
  jarIndex: number,
  jarCount: number,
  slotIndex: number,
): FieldPoint {
  const origin = getJarCellOrigin(jarIndex, jarCount);
  return {
    x: origin.x + JAR_CENTER.x,
    y: origin.y + JAR_CENTER.y + BOTTOM_PEBBLE_OFFSET - slotIndex * PEBBLE_SPACING,
  };
}
