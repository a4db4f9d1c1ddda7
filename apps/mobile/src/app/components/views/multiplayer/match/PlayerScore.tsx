import type { PlayerRole } from '@wellmet/core';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../../../theme';
import { playerColors } from '../../../../theme/two-player-colors';
import { AppText } from '../../../ui/elements/AppText';
import { Avatar } from '../../../ui/elements/Avatar';

/** Below this window height, the compact card leaves more height for the board. */
const MIN_HEIGHT_FOR_LARGE_CARD = 720;

interface PlayerScoreProps {
  player: PlayerRole;
  name: string;
  avatar: ComponentProps<typeof Avatar>;
  score: number;
  isHighlighted: boolean;
  /** Shown beside the score. */
  children: ReactNode;
}

export function PlayerScore({
  player,
  name,
  avatar,
  score,
  isHighlighted,
  children,
}: PlayerScoreProps) {
  const isLarge = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_CARD;
  const color = playerColors[player].solid;
  return (
    <View
      accessible
      aria-label={`${name}: ${score}`}
      style={[
        styles.card,
        isLarge && styles.largeCard,
        isHighlighted && { borderColor: color, boxShadow: `0 0 12px ${applyOpacity(color, 0.5)}` },
      ]}
    >
      <Avatar {...avatar} size={isLarge ? 44 : 32} />
      <View style={styles.text}>
        <AppText variant={isLarge ? 'smallStrong' : 'captionStrong'} numberOfLines={1}>
          {name}
        </AppText>
        <View style={styles.scoreRow}>
          <AppText
            variant={isLarge ? 'display' : 'heading'}
            style={[!isLarge && styles.compactScore, { color }]}
          >
            {score}
          </AppText>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  largeCard: { marginTop: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  scoreRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compactScore: { lineHeight: 24 },
});
