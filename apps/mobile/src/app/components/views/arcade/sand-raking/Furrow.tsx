import { memo } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { FieldPoint } from '@wellmet/core';
import { sandColors } from '../../../../theme/sand-raking-colors';
import { ROUND_STROKE } from '../art/Stroke';
import { createCurvePath } from '../art/svg-paths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Stroking one path with these, widest first, leaves the four grooves of the rake's tines. */
const FURROW_STROKES = [
  { strokeWidth: 41, stroke: sandColors.ridge },
  { strokeWidth: 33, stroke: sandColors.groove },
  { strokeWidth: 27, stroke: sandColors.grooveShadow },
  { strokeWidth: 23, stroke: sandColors.ridge },
  { strokeWidth: 14, stroke: sandColors.groove },
  { strokeWidth: 8, stroke: sandColors.grooveShadow },
  { strokeWidth: 4, stroke: sandColors.ridge },
];

export function FurrowShape({ path }: { path: string }) {
  return FURROW_STROKES.map((stroke) => (
    <Path key={stroke.strokeWidth} d={path} {...ROUND_STROKE} {...stroke} />
  ));
}

export const FinishedFurrow = memo(function FinishedFurrow({ points }: { points: FieldPoint[] }) {
  return <FurrowShape path={createCurvePath(points)} />;
});

interface LiveStrokeProps {
  path: SharedValue<string>;
  stroke: string;
  strokeWidth: number;
}

/** Follows `path` without a React render. */
export function LiveStroke({ path, ...strokeProps }: LiveStrokeProps) {
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));
  return <AnimatedPath animatedProps={animatedProps} {...ROUND_STROKE} {...strokeProps} />;
}

export function LiveFurrow({ path }: { path: SharedValue<string> }) {
  return FURROW_STROKES.map((stroke) => (
    <LiveStroke key={stroke.strokeWidth} path={path} {...stroke} />
  ));
}
