import { memo, useEffect, useRef } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Sprite } from '../art/Sprite';
import { useBoardScale } from '../frame/GameBoard';
import { PebbleShape } from './pebble-shapes';
import { getPebblePosition, LIFTED_SLOT_INDEX, PEBBLE_RADIUS } from './shelf-layout';

const LIFT_TIMING = { duration: 160, easing: Easing.out(Easing.cubic) };
const RISE_TIMING = { duration: 50 };
const FLIGHT_TIMING = { duration: 160 };
const DROP_TIMING = { duration: 320, easing: Easing.bounce };
/** The interval between the pebbles of one move. */
const STAGGER_MS = 70;

interface PebbleSpriteProps {
  pebbleId: number;
  jarIndex: number;
  jarCount: number;
  slotIndex: number;
  /** How many pebbles lie above this one. */
  depth: number;
}

/** Slides within its jar, and flies out of the mouth and into the next when its jar changes. */
export const PebbleSprite = memo(function PebbleSprite({
  pebbleId,
  jarIndex,
  jarCount,
  slotIndex,
  depth,
}: PebbleSpriteProps) {
  const scale = useBoardScale();
  const position = getPebblePosition(jarIndex, jarCount, slotIndex);
  const x = useSharedValue(position.x);
  const y = useSharedValue(position.y);
  const previousRef = useRef({ jarIndex, depth });

  useEffect(() => {
    const previous = previousRef.current;
    if (previous.jarIndex === jarIndex) {
      y.set(withTiming(position.y, LIFT_TIMING));
      return;
    }
    const getMouthY = (index: number) => getPebblePosition(index, jarCount, LIFTED_SLOT_INDEX).y;
    const delayMs = previous.depth * STAGGER_MS;
    x.set(withDelay(delayMs + RISE_TIMING.duration, withTiming(position.x, FLIGHT_TIMING)));
    y.set(
      withSequence(
        withTiming(getMouthY(previous.jarIndex), { duration: delayMs + RISE_TIMING.duration }),
        withTiming(getMouthY(jarIndex), FLIGHT_TIMING),
        withTiming(position.y, DROP_TIMING),
      ),
    );
  }, [x, y, position.x, position.y, jarIndex, jarCount]);

  useEffect(() => {
    previousRef.current = { jarIndex, depth };
  }, [jarIndex, depth]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() * scale }, { translateY: y.get() * scale }],
  }));
  return (
    <Sprite radius={PEBBLE_RADIUS} style={positionStyle}>
      <PebbleShape pebbleId={pebbleId} />
    </Sprite>
  );
});
