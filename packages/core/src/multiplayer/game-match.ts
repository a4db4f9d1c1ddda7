import { createBoxClaim, drawBoxLine, type BoxClaim } from './box-claim';
import type { MatchAction, TwoPlayerGameId } from './game-messages';
import { createOddShapeDuel, reportDuelTap, type OddShapeDuel } from './odd-shape-duel';
import {
  addPoint,
  getLeadingPlayer,
  ZERO_SCORES,
  type PlayerRole,
  type PlayerScores,
} from './players';

type TwoPlayerGame = BoxClaim | OddShapeDuel;

/** A game and its rematches. Each phone holds a copy, and applies both players' actions to it. */
export interface GameMatch {
  seed: number;
  /** 0 for the first game; each rematch adds 1. */
  gameIndex: number;
  game: TwoPlayerGame;
  winCounts: PlayerScores;
  rematchRequester: PlayerRole | null;
}

function createGame(gameId: TwoPlayerGameId, seed: number, gameIndex: number): TwoPlayerGame {
  if (gameId === 'oddShapeDuel') return createOddShapeDuel(seed + gameIndex);
  return createBoxClaim(gameIndex % 2 === 0 ? 'guest' : 'host');
}

export function createGameMatch(gameId: TwoPlayerGameId, seed: number): GameMatch {
  return {
    seed,
    gameIndex: 0,
    game: createGame(gameId, seed, 0),
    winCounts: ZERO_SCORES,
    rematchRequester: null,
  };
}

function requestRematch(match: GameMatch, player: PlayerRole): GameMatch | null {
  if (!match.game.isFinished || match.rematchRequester === player) return null;
  if (match.rematchRequester === null) return { ...match, rematchRequester: player };

  const gameIndex = match.gameIndex + 1;
  const game = createGame(match.game.gameId, match.seed, gameIndex);
  return { ...match, gameIndex, game, rematchRequester: null };
}

function applyMove(game: TwoPlayerGame, player: PlayerRole, action: MatchAction) {
  if (game.gameId === 'boxClaim' && action.type === 'drawLine') {
    return drawBoxLine(game, player, action.lineIndex);
  }
  if (game.gameId === 'oddShapeDuel' && action.type === 'reportTap') {
    return reportDuelTap(game, player, action);
  }
  return null;
}

/** Null if the rules do not allow `player` to take `action` now. */
export function applyMatchAction(
  match: GameMatch,
  player: PlayerRole,
  action: MatchAction,
): GameMatch | null {
  if (action.type === 'requestRematch') return requestRematch(match, player);

  const game = applyMove(match.game, player, action);
  if (!game) return null;
  const winner = game.isFinished ? getLeadingPlayer(game.scores) : null;
  return { ...match, game, winCounts: addPoint(match.winCounts, winner) };
}
