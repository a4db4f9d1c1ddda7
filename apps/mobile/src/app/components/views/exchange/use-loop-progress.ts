import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/**
 * A value whose fractional part cycles once per `periodMs`, on the UI thread. It is paused while
 * disabled, behind another screen and under reduced motion.
 */
export function useLoopProgress(periodMs: number, isEnabled = true): SharedValue<number> {
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isRunning = isEnabled && isFocused && !isMotionReduced;

  useEffect(() => {
    if (!isRunning) return;
    const cycle = withTiming(progress.get() + 1, { duration: periodMs, easing: Easing.linear });
    progress.set(withRepeat(cycle, -1));
    return () => cancelAnimation(progress);
  }, [isRunning, periodMs, progress]);

  return progress;
}
