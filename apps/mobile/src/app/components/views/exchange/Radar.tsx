import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useCardTheme } from '../../../providers/contexts';
import { applyOpacity, colors, radii, sizes, spacing } from '../../../theme';
import { CenteredHeading } from '../../ui/elements/CenteredHeading';
import { useLoopProgress } from './use-loop-progress';

const PULSE_PERIOD_MS = 4_800;
const RING_PHASES = [0.1, 0.35, 0.6, 0.85];
const MIN_SIZE = 96;
const MAX_SIZE = 300;
const CENTER_FRACTION = 0.5;
/** A ring starts behind the person, and fades out beyond the radar's own area. */
const MIN_RING_SCALE = 0.35;
const MAX_RING_SCALE = 1.5;

interface RadarProps {
  title: string;
  message: string;
  isSearching: boolean;
  renderCenter(size: number): ReactNode;
}

/** Rings around a person, which spread outward while the phone searches. Fills the free height. */
export function Radar({ title, message, isSearching, renderCenter }: RadarProps) {
  const [size, setSize] = useState(0);
  const progress = useLoopProgress(PULSE_PERIOD_MS, isSearching);
  const centerSize = Math.min(sizes.avatarLarge, Math.round(size * CENTER_FRACTION));

  return (
    <View style={styles.container}>
      <View
        testID="radar"
        onLayout={(event) => setSize(event.nativeEvent.layout.height)}
        style={styles.area}
      >
        {size > 0 && (
          <View style={[styles.rings, { width: size, height: size }]}>
            {RING_PHASES.map((phase) => (
              <RadarRing key={phase} phase={phase} progress={progress} isSearching={isSearching} />
            ))}
            {renderCenter(centerSize)}
          </View>
        )}
      </View>
      <View aria-live="polite" style={styles.text}>
        <CenteredHeading title={title} message={message} />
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
      opacity: (1 - fraction) ** 1.5,
      transform: [{ scale: interpolate(fraction, [0, 1], [MIN_RING_SCALE, MAX_RING_SCALE]) }],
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
  area: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: MIN_SIZE,
    maxHeight: MAX_SIZE,
  },
  rings: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  ring: {
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.borderFocused,
    pointerEvents: 'none',
  },
  text: { maxWidth: 320 },
});
