import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { ShadedPath } from './ShadedPath';

export const SCREEN_CANVAS = { width: 400, height: 800 };
export const TILE_CANVAS = { width: 200, height: 160 };

interface BackdropProps {
  /** A vertical gradient. */
  colors: readonly string[];
  canvas?: { width: number; height: number };
  children?: ReactNode;
}

/** A picture that fills its parent, cropped at the edges where the proportions differ. */
export function Backdrop({
  colors,
  canvas: { width, height } = SCREEN_CANVAS,
  children,
}: BackdropProps) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <ShadedPath d={`M0 0H${width}V${height}H0Z`} colors={colors} isVertical />
      {children}
    </Svg>
  );
}
