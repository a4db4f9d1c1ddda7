import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

interface TransitionTiming {
  durationMs: number;
  delayMs?: number;
}

/** Animates to 1 when `isOn` turns true, and back to 0. A restored game mounts without animation. */
export function useTransitionProgress(
  isOn: boolean,
  { durationMs, delayMs = 0 }: TransitionTiming,
): SharedValue<number> {
  const target = isOn ? 1 : 0;
  const progress = useSharedValue(target);
  useEffect(() => {
    progress.set(
      withDelay(
        delayMs,
        withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }),
      ),
    );
  }, [progress, target, durationMs, delayMs]);
  return progress;
}

/** Grows and turns a sprite into view, as a flower opens. */
export function useBloomStyle(isOpen: boolean, timing: TransitionTiming) {
  const progress = useTransitionProgress(isOpen, timing);
  return useAnimatedStyle(() => ({
    opacity: Math.min(1, 4 * progress.get()),
    transform: [
      { scale: 0.3 + 0.7 * progress.get() },
      { rotate: `${60 * (progress.get() - 1)}deg` },
    ],
  }));
}
