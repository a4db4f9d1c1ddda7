import { ShadedPath } from './ShadedPath';
import { createPetalPath } from './svg-paths';

const BLADE_ANGLES_DEGREES = [-62, -40, -19, 0, 22, 43, 66];

interface FrondShapeProps {
  colors: readonly string[];
  bladeWidth: number;
}

/** A fan of leaves that grows upward from the origin: reeds, bamboo or a fern. */
export function FrondShape({ colors, bladeWidth }: FrondShapeProps) {
  const path = BLADE_ANGLES_DEGREES.map((angleDegrees, index) =>
    createPetalPath({ angleDegrees, width: bladeWidth, length: index % 2 === 0 ? 39 : 50 }),
  ).join('');
  return <ShadedPath d={path} colors={colors} />;
}
