import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useCardTheme } from '../../../providers/contexts';
import { applyOpacity, colors, radii, spacing } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { useLoopProgress } from './use-loop-progress';

const PULSE_PERIOD_MS = 4_800;
const RING_PHASES = [0.1, 0.35, 0.6, 0.85];
const MIN_SIZE = 132;
const MAX_SIZE = 360;
/** The height of Home's other content. */
const RESERVED_HEIGHT = 450;
const CENTER_FRACTION = 0.4;

interface RadarProps {
  title: string;
  message: string;
  isSearching: boolean;
  renderCenter(size: number): ReactNode;
}

/** Rings around a person, which spread outward while the phone searches. Fills the free height. */
export function Radar({ title, message, isSearching, renderCenter }: RadarProps) {
  const { width, height } = useWindowDimensions();
  const progress = useLoopProgress(PULSE_PERIOD_MS, isSearching);
  const size = Math.max(
    MIN_SIZE,
    Math.min(MAX_SIZE, width - spacing.xxl, height - RESERVED_HEIGHT),
  );

  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.rings, { width: size, height: size }]}>
        {RING_PHASES.map((phase) => (
          <RadarRing key={phase} phase={phase} progress={progress} isSearching={isSearching} />
        ))}
        {renderCenter(Math.round(size * CENTER_FRACTION))}
      </View>
      <View aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="small" tone="muted" isCentered>
          {message}
        </AppText>
      </View>
    </View>
  );
}

interface RadarRingProps {
  phase: number;
  progress: SharedValue<number>;
  isSearching: boolean;
}

function RadarRing({ phase, progress, isSearching }: RadarRingProps) {
  const { accent } = useCardTheme();
  const pulseStyle = useAnimatedStyle(() => {
    const fraction = (progress.get() + phase) % 1;
    return {
      opacity: 1 - fraction,
      transform: [{ scale: interpolate(fraction, [0, 1], [CENTER_FRACTION, 1.05]) }],
    };
  });
  const backgroundColor = isSearching ? applyOpacity(accent, 0.45) : colors.transparent;
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor }, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  rings: { alignItems: 'center', justifyContent: 'center' },
  ring: { borderRadius: radii.pill, borderWidth: 1.5, borderColor: colors.borderFocused },
  text: { gap: spacing.xs, maxWidth: 320 },
});
