import {
  getCorrectReactionMs,
  getDuelRoundWinner,
  getOtherPlayer,
  SECOND_MS,
  type DuelRound,
  type PlayerRole,
} from '@wellmet/core';
import type { DuelRoundState } from '../../../../../client/multiplayer/duel-rounds';
import type { MatchSession } from '../../../../../client/multiplayer/match-session';
import { getShortName } from '../short-name';

const RULE_HINT = 'Tap the odd shape. You get one try.';

interface RoundDescription {
  headline: string;
  hint: string;
  highlightedPlayer?: PlayerRole;
}

export function describeRound(
  { phase, round }: DuelRoundState,
  session: MatchSession,
): RoundDescription {
  if (phase === 'countdown') return { headline: 'Get ready', hint: RULE_HINT };
  if (phase === 'search') return { headline: 'Which one is different?', hint: RULE_HINT };
  if (phase !== 'wait') return describeScoredRound(round, session);
  return {
    headline: describeOwnTap(round, session.ownRole),
    hint: `Waiting for ${getShortName(session.opponent)} to tap.`,
  };
}

function describeOwnTap(round: DuelRound, ownRole: PlayerRole): string {
  if (!round.taps[ownRole]) return 'Time’s up';
  return getCorrectReactionMs(round, ownRole) === null ? 'Not that one' : 'Found it!';
}

function describeScoredRound(
  round: DuelRound,
  { ownRole, opponent }: MatchSession,
): RoundDescription {
  const opponentName = getShortName(opponent);
  const hint = [
    formatReaction('You', getCorrectReactionMs(round, ownRole)),
    formatReaction(opponentName, getCorrectReactionMs(round, getOtherPlayer(ownRole))),
  ]
    .filter(Boolean)
    .join(' · ');
  if (hint === '') return { headline: 'No point', hint: 'Nobody found it.' };

  const winner = getDuelRoundWinner(round);
  if (!winner) return { headline: 'Too close to call', hint };
  const headline = winner === ownRole ? 'Your point!' : `${opponentName}’s point`;
  return { headline, hint, highlightedPlayer: winner };
}

function formatReaction(name: string, reactionMs: number | null): string | null {
  return reactionMs === null ? null : `${name} took ${(reactionMs / SECOND_MS).toFixed(2)} s`;
}
