import { BOX_GRID, type BoxGridDot, type BoxGridLine, type FieldPoint } from '@wellmet/core';

/** All in board units. */
export const BOX_SIZE = 66;
const BOARD_PADDING = 12;

export const BOX_BOARD_SIZE = {
  width: BOX_GRID.columnCount * BOX_SIZE + 2 * BOARD_PADDING,
  height: BOX_GRID.rowCount * BOX_SIZE + 2 * BOARD_PADDING,
};

export function getDotPosition({ row, column }: BoxGridDot): FieldPoint {
  return { x: BOARD_PADDING + column * BOX_SIZE, y: BOARD_PADDING + row * BOX_SIZE };
}

export function getBoxCenter({ row, column }: BoxGridDot): FieldPoint {
  return getDotPosition({ row: row + 0.5, column: column + 0.5 });
}

export function getLineCenter({ row, column, isHorizontal }: BoxGridLine): FieldPoint {
  return getDotPosition(isHorizontal ? { row, column: column + 0.5 } : { row: row + 0.5, column });
}

/** The style, in points, of a view of `width` by `height` board units around `center`. */
export function getCenteredStyle(center: FieldPoint, width: number, height: number, scale: number) {
  return {
    position: 'absolute',
    left: (center.x - width / 2) * scale,
    top: (center.y - height / 2) * scale,
    width: width * scale,
    height: height * scale,
  } as const;
}
