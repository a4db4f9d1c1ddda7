import {
  GAME_FIELD,
  getFieldDistance,
  POND_LEAF_RADIUS,
  RIPPLE_DURATION_SECONDS,
  RIPPLE_MAX_RADIUS,
  type FieldCircle,
  type Pond,
  type PondLeaf,
} from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { radii } from '../../../../theme';
import { pondColors } from '../../../../theme/pond-rings-colors';
import { BlossomShape } from '../art/BlossomShape';
import { Glow } from '../art/Glow';
import { Sprite } from '../art/Sprite';
import { useBloomStyle, useTransitionProgress } from '../art/use-transition-progress';
import { useBoardScale } from '../frame/GameBoard';
import { GoldenLeafShape, KoiShape, LilyPadShape } from './pond-shapes';

const RIPPLE_RINGS = [
  { inset: '0%', borderWidth: 4, opacity: 0.9 },
  { inset: '1%', borderWidth: 18, opacity: 0.12 },
  { inset: '11%', borderWidth: 3, opacity: 0.5 },
  { inset: '23%', borderWidth: 2, opacity: 0.3 },
] as const;

interface PondSpriteProps {
  livePond: SharedValue<Pond>;
  index: number;
}

export function RippleSprite({ livePond, index }: PondSpriteProps) {
  const scale = useBoardScale();
  const radius = RIPPLE_MAX_RADIUS * scale;
  const spreadStyle = useAnimatedStyle(() => {
    const { x, y, ageSeconds } = livePond.get().ripples[index] ?? {
      x: 0,
      y: 0,
      ageSeconds: RIPPLE_DURATION_SECONDS,
    };
    const ageFraction = ageSeconds / RIPPLE_DURATION_SECONDS;
    return {
      opacity: 1 - ageFraction,
      transform: [
        { translateX: x * scale - radius },
        { translateY: y * scale - radius },
        { scale: Math.max(0.02, ageFraction) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.ripple, { width: 2 * radius, height: 2 * radius }, spreadStyle]}>
      {RIPPLE_RINGS.map((ring) => (
        <View key={ring.inset} style={[styles.ring, ring]} />
      ))}
    </Animated.View>
  );
}

export function DriftingLeafSprite({
  livePond,
  index,
  leaf,
}: PondSpriteProps & { leaf: PondLeaf }) {
  const scale = useBoardScale();
  const fadeProgress = useTransitionProgress(leaf.padIndex !== null, {
    durationMs: 700,
    delayMs: 250,
  });
  const driftStyle = useAnimatedStyle(() => {
    const { x, y, angleRadians } = livePond.get().leaves[index] ?? leaf;
    return {
      opacity: 1 - fadeProgress.get(),
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { rotate: `${angleRadians}rad` },
      ],
    };
  });
  return (
    <Sprite radius={POND_LEAF_RADIUS * 1.35} style={driftStyle}>
      <GoldenLeafShape />
    </Sprite>
  );
}

interface LilyPadSpriteProps extends PondSpriteProps {
  pad: FieldCircle;
  isBloomed: boolean;
  lotusColors: readonly string[];
}

/** Sways in the current, and rises as a ripple passes under it. */
export function LilyPadSprite({
  livePond,
  index,
  pad,
  isBloomed,
  lotusColors,
}: LilyPadSpriteProps) {
  const amplitude = useReducedMotion() ? 0 : 1;
  const bloomStyle = useBloomStyle(isBloomed, { durationMs: 1_300, delayMs: 200 });
  const swayStyle = useAnimatedStyle(() => {
    const { elapsedSeconds, ripples } = livePond.get();
    const rippleHeight = ripples.reduce((sum, ripple) => {
      const ageFraction = ripple.ageSeconds / RIPPLE_DURATION_SECONDS;
      const frontDistance = Math.abs(
        getFieldDistance(ripple, pad) - ageFraction * RIPPLE_MAX_RADIUS,
      );
      return sum + Math.max(0, 1 - frontDistance / pad.radius) * (1 - ageFraction);
    }, 0);
    return {
      transform: [
        { rotate: `${amplitude * 7 * Math.sin(elapsedSeconds / 2 + index)}deg` },
        { scale: 1 + amplitude * 0.1 * rippleHeight },
      ],
    };
  });
  return (
    <>
      <Sprite {...pad} style={swayStyle}>
        <LilyPadShape angleDegrees={(pad.x * pad.y) % 360} />
      </Sprite>
      <Sprite {...pad} radius={pad.radius * 0.88} style={bloomStyle}>
        <Glow radius={64} color={pondColors.ripple} opacity={0.9} />
        <BlossomShape colors={lotusColors} />
      </Sprite>
    </>
  );
}

/** Decoration: swims a Lissajous curve under the surface. */
export function KoiSprite({ livePond, index }: PondSpriteProps) {
  const scale = useBoardScale();
  const isMotionReduced = useReducedMotion();
  const swimStyle = useAnimatedStyle(() => {
    const seconds = isMotionReduced ? 0 : livePond.get().elapsedSeconds;
    const phaseX = seconds * 0.2 + index * 2.4;
    const phaseY = seconds * 0.1 + index * 4.2 + 0.2;
    const rangeX = GAME_FIELD.width * 0.4;
    const rangeY = GAME_FIELD.height * 0.42;
    const headingRadians = Math.atan2(2 * rangeX * Math.cos(phaseX), -rangeY * Math.cos(phaseY));
    return {
      transform: [
        { translateX: rangeX * Math.sin(phaseX) * scale },
        { translateY: rangeY * Math.sin(phaseY) * scale },
        { rotate: `${headingRadians + 0.08 * Math.sin(seconds * 4 + index)}rad` },
      ],
    };
  });
  return (
    <Sprite
      x={GAME_FIELD.width / 2}
      y={GAME_FIELD.height / 2}
      radius={34 - 5 * index}
      style={[styles.koi, swimStyle]}
    >
      <KoiShape />
    </Sprite>
  );
}

const styles = StyleSheet.create({
  ripple: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  ring: { position: 'absolute', borderRadius: radii.pill, borderColor: pondColors.ripple },
  koi: { opacity: 0.7 },
});
