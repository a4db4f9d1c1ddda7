import { memo } from 'react';
import { Path } from 'react-native-svg';
import { artColors } from '../../../../theme/arcade-colors';
import { ShadedPath } from './ShadedPath';
import { Stroke } from './Stroke';
import { createCirclePath, createPetalRingPath } from './svg-paths';

const PETAL_COUNT = 8;

interface BlossomShapeProps {
  /** One colour for each ring of petals, outermost first. */
  colors: readonly string[];
  isRounded?: boolean;
}

export const BlossomShape = memo(function BlossomShape({ colors, isRounded }: BlossomShapeProps) {
  const createRingPath = (ringIndex: number) =>
    createPetalRingPath(PETAL_COUNT, {
      length: 50 - ringIndex * 11,
      width: 18 - ringIndex * 4,
      angleDegrees: (ringIndex * 180) / PETAL_COUNT,
      isRounded,
    });

  return (
    <>
      <Path
        d={createRingPath(0)}
        transform="translate(3 5)"
        fill={artColors.shadow}
        fillOpacity={0.22}
      />
      {colors.map((color, ringIndex) => (
        <Path
          key={color}
          d={createRingPath(ringIndex)}
          fill={color}
          stroke={colors[0]}
          strokeWidth={0.9}
        />
      ))}
      <ShadedPath d={createCirclePath(11)} colors={artColors.blossomCenter} />
      <Stroke
        d={createCirclePath(6)}
        color={artColors.light}
        width={2.4}
        strokeDasharray="0.1 5.3"
      />
    </>
  );
});
