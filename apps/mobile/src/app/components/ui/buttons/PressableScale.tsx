import { useMemo, useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.5;

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress(): void;
}

/** The base of every control: a button that shrinks and dims while it is pressed. */
export function PressableScale({ style, onPress, ...pressableProps }: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();
  const [pressProgress] = useState(() => new Animated.Value(0));

  function animatePress(toValue: number) {
    Animated.timing(pressProgress, {
      toValue,
      duration: motion.pressDurationMs,
      useNativeDriver: true,
    }).start();
  }

  const restOpacity = pressableProps.disabled ? DISABLED_OPACITY : 1;
  // A new interpolation would make Animated rebuild its native nodes on every render.
  const pressStyle = useMemo(() => {
    const interpolatePress = (restValue: number, pressedValue: number) =>
      pressProgress.interpolate({ inputRange: [0, 1], outputRange: [restValue, pressedValue] });
    return {
      opacity: interpolatePress(restOpacity, PRESSED_OPACITY),
      transform: [{ scale: interpolatePress(1, isMotionReduced ? 1 : motion.pressScale) }],
    };
  }, [pressProgress, restOpacity, isMotionReduced]);

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
    />
  );
}
