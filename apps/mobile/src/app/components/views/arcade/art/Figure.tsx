import type { FieldCircle } from '@wellmet/core';
import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

/** Every shape is drawn around the origin with this radius. */
export const SHAPE_RADIUS = 50;

interface FigureProps extends FieldCircle {
  angleDegrees?: number;
  children: ReactNode;
}

/** Positions and scales a shape inside a still picture. */
export function Figure({ x, y, radius, angleDegrees = 0, children }: FigureProps) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angleDegrees}) scale(${radius / SHAPE_RADIUS})`}>
      {children}
    </G>
  );
}
