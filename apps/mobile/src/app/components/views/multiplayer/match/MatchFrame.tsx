import { getLeadingPlayer, getOtherPlayer, type PlayerRole } from '@wellmet/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { MatchSession } from '../../../../../client/multiplayer/match-session';
import { useAnnouncement } from '../../../../hooks/use-announcement';
import { useOwnProfile } from '../../../../hooks/use-records';
import { colors, spacing } from '../../../../theme';
import { playerColors } from '../../../../theme/two-player-colors';
import { AppText } from '../../../ui/elements/AppText';
import { Celebration } from '../../arcade/frame/Celebration';
import { playHaptic } from '../../arcade/frame/game-haptics';
import { GameFrame } from '../../arcade/frame/GameFrame';
import type { GameSounds } from '../../arcade/frame/use-game-sounds';
import { useOnIncrease } from '../../arcade/frame/use-on-increase';
import { TWO_PLAYER_GAMES } from '../game-descriptions';
import { getShortName } from '../short-name';
import { describeResult, describeWinCounts } from './describe-result';
import { PlayerScore } from './PlayerScore';
import { RematchButton } from './RematchButton';
import { ResultCard } from './ResultCard';
import { useLeaveGuard } from './use-leave-guard';

interface MatchFrameProps {
  session: MatchSession;
  /** Must include `matchWon`. */
  sounds: GameSounds;
  backdrop: ReactNode;
  /** These four describe the game in progress. The result replaces them. */
  status: string;
  hint: string;
  headline: string;
  highlightedPlayer?: PlayerRole;
  renderScoreDetail(player: PlayerRole): ReactNode;
  children: ReactNode;
}

/** Adds what the two-player games share: scores, the result, the rematch and leaving. */
export function MatchFrame({
  session,
  sounds,
  backdrop,
  status,
  hint,
  headline,
  highlightedPlayer,
  renderScoreDetail,
  children,
}: MatchFrameProps) {
  const { ownRole, opponent } = session;
  const profile = useOwnProfile();
  const state = useStore(session.store);
  const { game, winCounts } = state.match;
  const result = describeResult(state, session);
  const winner = game.isFinished ? getLeadingPlayer(game.scores) : null;
  const headlineColor =
    highlightedPlayer === ownRole ? playerColors[ownRole].solid : colors.textMuted;

  useLeaveGuard(result === undefined);
  useAnnouncement(result ? `${result.title} ${result.message} ${result.hint}` : headline);
  useOnIncrease(winCounts[ownRole], () => {
    sounds.playEffect('matchWon');
    playHaptic('success');
  });

  const players = [
    { player: ownRole, name: 'You', avatar: { person: profile } },
    {
      player: getOtherPlayer(ownRole),
      name: getShortName(opponent),
      avatar: { person: opponent, dataUri: opponent.thumbnailDataUri },
    },
  ];

  return (
    <GameFrame
      title={TWO_PLAYER_GAMES[game.gameId].title}
      status={game.isFinished ? describeWinCounts(state.match, session) : status}
      hint={result?.hint ?? hint}
      backdrop={backdrop}
      toolbar={
        result ? (
          <RematchButton session={session} />
        ) : (
          <Headline text={headline} color={headlineColor} />
        )
      }
    >
      <View style={styles.scores}>
        {players.map(({ player, ...identity }) => (
          <PlayerScore
            {...identity}
            key={player}
            player={player}
            score={game.scores[player]}
            isHighlighted={player === (result ? winner : highlightedPlayer)}
          >
            {renderScoreDetail(player)}
          </PlayerScore>
        ))}
      </View>
      <View style={styles.fill}>
        <View collapsable={false} aria-hidden={result !== undefined} style={styles.fill}>
          {children}
        </View>
        {result?.isWin && (
          <Celebration colors={[...playerColors[ownRole].gradient, colors.light]} />
        )}
        {result && <ResultCard {...result} isGameFinished={game.isFinished} />}
      </View>
    </GameFrame>
  );
}

function Headline({ text, color }: { text: string; color: string }) {
  return (
    <AppText
      variant="heading"
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.fill, { color }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
