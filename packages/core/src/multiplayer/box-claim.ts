import { getOtherPlayer, ZERO_SCORES, type PlayerRole, type PlayerScores } from './players';

/** In boxes. With a fifth column, a line's touch target would be under 44 points on a small phone. */
export const BOX_GRID = { columnCount: 4, rowCount: 5 };

/** A dot, counted from the top left. It also identifies the box below and to the right of it. */
export interface BoxGridDot {
  row: number;
  column: number;
}

/** Runs from its dot to the next one on the right, or to the next one below. */
export interface BoxGridLine extends BoxGridDot {
  isHorizontal: boolean;
}

export interface BoxClaim {
  gameId: 'boxClaim';
  /** By index in BOX_GRID_LINES. */
  lineOwners: readonly (PlayerRole | null)[];
  /** By index in BOX_GRID_BOXES. */
  boxOwners: readonly (PlayerRole | null)[];
  lastLineIndex: number | null;
  currentPlayer: PlayerRole;
  scores: PlayerScores;
  isFinished: boolean;
}

function listDots(rowCount: number, columnCount: number): BoxGridDot[] {
  return Array.from({ length: rowCount * columnCount }, (_, index) => ({
    row: Math.floor(index / columnCount),
    column: index % columnCount,
  }));
}

export const BOX_GRID_BOXES = listDots(BOX_GRID.rowCount, BOX_GRID.columnCount);
export const BOX_GRID_DOTS = listDots(BOX_GRID.rowCount + 1, BOX_GRID.columnCount + 1);

/** The horizontal lines in reading order, then the vertical ones. Part of the wire format. */
export const BOX_GRID_LINES: readonly BoxGridLine[] = [
  ...listDots(BOX_GRID.rowCount + 1, BOX_GRID.columnCount).map((dot) => ({
    ...dot,
    isHorizontal: true,
  })),
  ...listDots(BOX_GRID.rowCount, BOX_GRID.columnCount + 1).map((dot) => ({
    ...dot,
    isHorizontal: false,
  })),
];

function isSideOfBox(line: BoxGridLine, box: BoxGridDot): boolean {
  return line.isHorizontal
    ? line.column === box.column && (line.row === box.row || line.row === box.row + 1)
    : line.row === box.row && (line.column === box.column || line.column === box.column + 1);
}

const LINE_INDEXES_BY_BOX = BOX_GRID_BOXES.map((box) =>
  BOX_GRID_LINES.flatMap((line, lineIndex) => (isSideOfBox(line, box) ? [lineIndex] : [])),
);

export function createBoxClaim(firstPlayer: PlayerRole): BoxClaim {
  return {
    gameId: 'boxClaim',
    lineOwners: BOX_GRID_LINES.map(() => null),
    boxOwners: BOX_GRID_BOXES.map(() => null),
    lastLineIndex: null,
    currentPlayer: firstPlayer,
    scores: ZERO_SCORES,
    isFinished: false,
  };
}

/** Null unless it is `player`'s turn and the line is free. Closing a box earns another turn. */
export function drawBoxLine(
  game: BoxClaim,
  player: PlayerRole,
  lineIndex: number,
): BoxClaim | null {
  if (player !== game.currentPlayer || game.lineOwners[lineIndex] !== null) return null;

  const lineOwners = game.lineOwners.map((owner, index) => (index === lineIndex ? player : owner));
  const boxOwners = LINE_INDEXES_BY_BOX.map((lineIndexes, boxIndex) => {
    const isClosed = lineIndexes.every((index) => lineOwners[index] !== null);
    return game.boxOwners[boxIndex] ?? (isClosed ? player : null);
  });
  const score = boxOwners.filter((owner) => owner === player).length;
  return {
    ...game,
    lineOwners,
    boxOwners,
    lastLineIndex: lineIndex,
    currentPlayer: score > game.scores[player] ? player : getOtherPlayer(player),
    scores: { ...game.scores, [player]: score },
    isFinished: !boxOwners.includes(null),
  };
}
