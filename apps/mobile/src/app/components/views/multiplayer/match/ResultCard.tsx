import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { colors, motion, radii, spacing } from '../../../../theme';
import { AppText } from '../../../ui/elements/AppText';
import { IconBadge } from '../../../ui/elements/IconBadge';
import type { MatchResultText } from './describe-result';

/** Lets the players see the last move before the card covers it. */
const LAST_MOVE_DELAY_MS = 600;

interface ResultCardProps extends MatchResultText {
  isGameFinished: boolean;
}

export function ResultCard({ icon, title, message, isWin, isGameFinished }: ResultCardProps) {
  const delayMs = isGameFinished ? LAST_MOVE_DELAY_MS : 0;
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Animated.View
        entering={FadeIn.delay(delayMs).duration(motion.transitionDurationMs)}
        style={styles.card}
      >
        <IconBadge icon={icon} size={56} tone={isWin ? 'warning' : 'default'} />
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText variant="small" tone="muted" isCentered>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: '70%',
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderFocused,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 12px 40px 8px ${colors.surface}`,
  },
});
