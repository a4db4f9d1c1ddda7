import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useOwnProfile } from '../../../hooks/use-records';
import { useServices } from '../../../providers/contexts';
import { motion } from '../../../theme';
import { ProfileCard } from '../../ui/elements/ProfileCard';

/** The screen slides in, the own card leaves, and the other card arrives: one step each. */
const STEP_MS = motion.transitionDurationMs;
const TRAVEL_DISTANCE = 240;

/** After an exchange, the user's own card leaves upward and `children` arrives in its position. */
export function CardArrival({
  isAnimated,
  children,
}: {
  isAnimated: boolean;
  children: ReactNode;
}) {
  const isMotionReduced = useReducedMotion();
  return isAnimated && !isMotionReduced ? <CardSwap>{children}</CardSwap> : children;
}

function CardSwap({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const ownProfile = useOwnProfile();
  const [hasOwnCardLeft, setHasOwnCardLeft] = useState(false);
  const departure = useSharedValue(0);
  const arrival = useSharedValue(0);

  useEffect(() => {
    const departureTiming = { duration: STEP_MS, easing: Easing.in(Easing.cubic) };
    const arrivalTiming = { duration: STEP_MS, easing: Easing.out(Easing.cubic) };
    departure.set(withDelay(STEP_MS, withTiming(1, departureTiming)));
    arrival.set(withDelay(2 * STEP_MS, withTiming(1, arrivalTiming)));
    return clock.scheduleTimeout(() => setHasOwnCardLeft(true), 3 * STEP_MS);
  }, [arrival, clock, departure]);

  const departureStyle = useAnimatedStyle(() => getCardStyle(1 - departure.get()));
  const arrivalStyle = useAnimatedStyle(() => getCardStyle(arrival.get()));

  return (
    <View>
      <Animated.View style={arrivalStyle}>{children}</Animated.View>
      {!hasOwnCardLeft && (
        <Animated.View aria-hidden style={[styles.ownCard, departureStyle]}>
          <ProfileCard card={ownProfile} isCompact />
        </Animated.View>
      )}
    </View>
  );
}

/** `presence` is 1 for a card at rest, and 0 for one above the screen. */
function getCardStyle(presence: number) {
  'worklet';
  return {
    opacity: presence,
    transform: [
      { translateY: interpolate(presence, [0, 1], [-TRAVEL_DISTANCE, 0]) },
      { scale: interpolate(presence, [0, 1], [0.85, 1]) },
    ],
  };
}

const styles = StyleSheet.create({
  ownCard: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
