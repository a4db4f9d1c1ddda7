import { createGameRandom } from '@wellmet/core';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const PETAL_COUNT = 28;
const DURATION_MS = 2_800;

const PETALS = Array.from({ length: PETAL_COUNT }, (_, index) => {
  const random = createGameRandom(index, PETAL_COUNT);
  return {
    leftPercent: (100 * index) / PETAL_COUNT,
    topPercent: random.getInteger(0, 45),
    fallDistance: random.getInteger(140, 300),
    swayRadians: random.getInteger(4, 9),
    spinDegrees: random.getInteger(-400, 400),
    scale: random.getInteger(7, 13) / 10,
  };
});

/** Petals that fall once over the parent view. With reduced motion, nothing shows. */
export function Celebration({ colors }: { colors: readonly string[] }) {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })),
    [progress],
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {PETALS.map((petal, index) => (
        <FallingPetal
          key={index}
          petal={petal}
          color={colors[index % colors.length]}
          progress={progress}
        />
      ))}
    </View>
  );
}

interface FallingPetalProps {
  petal: (typeof PETALS)[number];
  color: string | undefined;
  progress: SharedValue<number>;
}

function FallingPetal({ petal, color, progress }: FallingPetalProps) {
  const fallStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.12, 0.7, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: 18 * Math.sin(petal.swayRadians * progress.get()) },
      { translateY: petal.fallDistance * progress.get() },
      { rotate: `${petal.spinDegrees * (progress.get() + 1)}deg` },
      { scale: petal.scale },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.petal,
        { left: `${petal.leftPercent}%`, top: `${petal.topPercent}%`, backgroundColor: color },
        fallStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  petal: {
    position: 'absolute',
    width: 12,
    height: 12,
    borderTopLeftRadius: 11,
    borderBottomRightRadius: 11,
  },
});
