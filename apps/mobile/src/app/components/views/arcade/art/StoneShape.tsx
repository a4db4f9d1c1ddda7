import { createGameRandom, getPointOnCircle, type FieldPoint } from '@wellmet/core';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { artColors } from '../../../../theme/arcade-colors';
import { ShadedPath } from './ShadedPath';
import { Stroke } from './Stroke';
import { createPolygonPath } from './svg-paths';

const CORNER_COUNT = 8;
const CORNER_RADIANS = (2 * Math.PI) / CORNER_COUNT;
const LIGHT_RADIANS = -0.7 * Math.PI;

const getTopCorner = ({ x, y }: FieldPoint) => ({ x: x * 0.56 - 5, y: y * 0.52 - 8 });

/** A faceted rock, seen from above. Each `seed` gives another outline. */
export const StoneShape = memo(function StoneShape({ seed }: { seed: number }) {
  const random = createGameRandom(seed, CORNER_COUNT);
  const corners = Array.from({ length: CORNER_COUNT }, (_, index) =>
    getPointOnCircle(
      { x: 0, y: 0 },
      random.getInteger(41, 52),
      (index + random.getInteger(-25, 25) / 100) * CORNER_RADIANS,
    ),
  );
  const outline = createPolygonPath(corners);

  return (
    <>
      <Path d={outline} transform="translate(7 10)" fill={artColors.shadow} fillOpacity={0.28} />
      <Path d={outline} fill={artColors.stone} />
      {corners.map((corner, index) => {
        const next = corners[(index + 1) % CORNER_COUNT] ?? corner;
        const brightness = Math.cos((index + 0.5) * CORNER_RADIANS - LIGHT_RADIANS);
        return (
          <Path
            key={index}
            d={createPolygonPath([corner, next, getTopCorner(next), getTopCorner(corner)])}
            fill={brightness > 0 ? artColors.light : artColors.shadow}
            fillOpacity={0.45 * Math.abs(brightness)}
          />
        );
      })}
      <ShadedPath d={createPolygonPath(corners.map(getTopCorner))} colors={artColors.stoneTop} />
      <Stroke
        d="M-18 -14l11 4l5 9l10 2M-7 -10l7 -8"
        color={artColors.shadow}
        width={1.2}
        opacity={0.18}
      />
    </>
  );
});
