/** The host sent the invitation, and the guest accepted it. */
export type PlayerRole = 'host' | 'guest';

export type PlayerScores = Record<PlayerRole, number>;

export const ZERO_SCORES: PlayerScores = { host: 0, guest: 0 };

export function getOtherPlayer(player: PlayerRole): PlayerRole {
  return player === 'host' ? 'guest' : 'host';
}

/** Adds nothing when `player` is null. */
export function addPoint(scores: PlayerScores, player: PlayerRole | null): PlayerScores {
  return player ? { ...scores, [player]: scores[player] + 1 } : scores;
}

/** Null when the scores are equal. */
export function getLeadingPlayer({ host, guest }: PlayerScores): PlayerRole | null {
  if (host === guest) return null;
  return host > guest ? 'host' : 'guest';
}
