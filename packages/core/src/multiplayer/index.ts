export * from './box-claim';
export * from './game-match';
export * from './game-messages';
export {
  createDuelTap,
  DUEL_WINNING_SCORE,
  getCorrectReactionMs,
  getDuelDeadlineMs,
  getDuelRoundWinner,
  type DuelRound,
  type DuelTap,
  type OddShapeDuel,
} from './odd-shape-duel';
export { getLeadingPlayer, getOtherPlayer, type PlayerRole } from './players';
export type { ShapeCell, ShapeFamily, ShapeGrid } from './shape-grid';
