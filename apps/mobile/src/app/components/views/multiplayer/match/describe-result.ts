import { getLeadingPlayer, getOtherPlayer, type GameMatch } from '@wellmet/core';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import Trophy from 'lucide-react-native/icons/trophy';
import Unplug from 'lucide-react-native/icons/unplug';
import type { MatchSession, MatchState } from '../../../../../client/multiplayer/match-session';
import type { Icon } from '../../../ui/elements/icon';
import { getShortName } from '../short-name';

export interface MatchResultText {
  icon: Icon;
  title: string;
  message: string;
  hint: string;
  isWin?: boolean;
}

/** Undefined while the game is in progress. A finished game keeps its result when the opponent leaves. */
export function describeResult(
  state: MatchState,
  session: MatchSession,
): MatchResultText | undefined {
  const { scores, isFinished } = state.match.game;
  if (!isFinished && state.status !== 'opponentLeft') return undefined;
  if (!isFinished) {
    return {
      icon: Unplug,
      title: 'Opponent left',
      message: 'Nobody wins or loses.',
      hint: 'Switching apps or walking off ends a game.',
    };
  }

  const winner = getLeadingPlayer(scores);
  const details = {
    message: `${Math.max(scores.host, scores.guest)} to ${Math.min(scores.host, scores.guest)}`,
    hint: describeRematch(state, session),
  };
  if (!winner) return { ...details, icon: Handshake, title: 'It’s a draw' };
  if (winner === session.ownRole)
    return { ...details, icon: Trophy, title: 'You win!', isWin: true };
  return { ...details, icon: Flag, title: `${getShortName(session.opponent)} wins` };
}

function describeRematch(
  { match, status }: MatchState,
  { ownRole, opponent }: MatchSession,
): string {
  if (status === 'opponentLeft') return 'Opponent left';
  if (match.rematchRequester === null) return 'One more?';
  return match.rematchRequester === ownRole
    ? 'You asked for a rematch.'
    : `${getShortName(opponent)} wants a rematch.`;
}

export function describeWinCounts({ winCounts }: GameMatch, { ownRole }: MatchSession): string {
  return `Won ${winCounts[ownRole]} · lost ${winCounts[getOtherPlayer(ownRole)]}`;
}
