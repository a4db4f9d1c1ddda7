import { z } from 'zod';
import {
  addPoint,
  getOtherPlayer,
  ZERO_SCORES,
  type PlayerRole,
  type PlayerScores,
} from './players';
import { createShapeGrid, type ShapeGrid } from './shape-grid';

export const DUEL_WINNING_SCORE = 7;
const ROUND_TIMEOUT_MS = 15_000;
const TIE_MARGIN_MS = 30;

export const duelTapSchema = z.object({
  cellIndex: z.int().nonnegative(),
  /** From the grid's appearance to the tap, both on the clock of the player's own phone. */
  reactionMs: z.int().min(0).max(ROUND_TIMEOUT_MS),
});
export type DuelTap = z.infer<typeof duelTapSchema>;

export interface DuelRound {
  index: number;
  grid: ShapeGrid;
  /** Absent until the player has reported; null for a player who did not tap. */
  taps: Partial<Record<PlayerRole, DuelTap | null>>;
}

export interface OddShapeDuel {
  gameId: 'oddShapeDuel';
  seed: number;
  round: DuelRound;
  /** The latest round that both players have reported. */
  previousRound: DuelRound | null;
  scores: PlayerScores;
  isFinished: boolean;
}

function createRound(seed: number, index: number): DuelRound {
  return { index, grid: createShapeGrid(seed, index), taps: {} };
}

export function createOddShapeDuel(seed: number): OddShapeDuel {
  return {
    gameId: 'oddShapeDuel',
    seed,
    round: createRound(seed, 0),
    previousRound: null,
    scores: ZERO_SCORES,
    isFinished: false,
  };
}

/** Clamps `elapsedMs`, because a timer can fire late and the system clock can be set back. */
export function createDuelTap(cellIndex: number, elapsedMs: number): DuelTap {
  return { cellIndex, reactionMs: Math.min(Math.max(Math.round(elapsedMs), 0), ROUND_TIMEOUT_MS) };
}

/** Null unless `player` tapped the odd shape. */
export function getCorrectReactionMs(round: DuelRound, player: PlayerRole): number | null {
  const tap = round.taps[player];
  return tap?.cellIndex === round.grid.oddCellIndex ? tap.reactionMs : null;
}

/** Null for a tie, and when neither player tapped the odd shape. */
export function getDuelRoundWinner(round: DuelRound): PlayerRole | null {
  const hostMs = getCorrectReactionMs(round, 'host');
  const guestMs = getCorrectReactionMs(round, 'guest');
  if (hostMs === null) return guestMs === null ? null : 'guest';
  if (guestMs === null) return 'host';
  if (Math.abs(hostMs - guestMs) <= TIE_MARGIN_MS) return null;
  return hostMs < guestMs ? 'host' : 'guest';
}

/** The reaction time from which `player` can neither win nor tie the round. */
export function getDuelDeadlineMs(round: DuelRound, player: PlayerRole): number {
  const opponentMs = getCorrectReactionMs(round, getOtherPlayer(player));
  return opponentMs === null ? ROUND_TIMEOUT_MS : opponentMs + TIE_MARGIN_MS + 1;
}

/**
 * Null unless this is `player`'s first report for the current round. The second report scores the
 * round, with the same result in either order.
 */
export function reportDuelTap(
  duel: OddShapeDuel,
  player: PlayerRole,
  { roundIndex, tap }: { roundIndex: number; tap: DuelTap | null },
): OddShapeDuel | null {
  const { index, grid, taps } = duel.round;
  if (duel.isFinished || roundIndex !== index || player in taps) return null;
  if (tap && tap.cellIndex >= grid.cells.length) return null;

  const round = { index, grid, taps: { ...taps, [player]: tap } };
  if (!(getOtherPlayer(player) in taps)) return { ...duel, round };

  const scores = addPoint(duel.scores, getDuelRoundWinner(round));
  return {
    ...duel,
    round: createRound(duel.seed, index + 1),
    previousRound: round,
    scores,
    isFinished: Math.max(scores.host, scores.guest) === DUEL_WINNING_SCORE,
  };
}
