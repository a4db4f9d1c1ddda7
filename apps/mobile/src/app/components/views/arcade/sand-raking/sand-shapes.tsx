import { GAME_FIELD, getPointOnCircle } from '@wellmet/core';
import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { artColors } from '../../../../theme/arcade-colors';
import { sandColors } from '../../../../theme/sand-raking-colors';
import { ShadedPath } from '../art/ShadedPath';
import { Stroke } from '../art/Stroke';
import {
  createCirclePath,
  createDotsPath,
  createPetalPath,
  createSpecklePath,
} from '../art/svg-paths';

const ORIGIN = { x: 0, y: 0 };

const MAPLE_LOBES = [-118, -76, -38, 0, 38, 76, 118].map((angleDegrees) => ({
  angleDegrees,
  length: 62 - Math.abs(angleDegrees) * 0.26,
  width: 15 - Math.abs(angleDegrees) * 0.05,
}));
const MAPLE_PATH = MAPLE_LOBES.map(createPetalPath).join('');
const MAPLE_VEINS_PATH = MAPLE_LOBES.map((lobe) =>
  createPetalPath({ ...lobe, length: lobe.length * 0.7, width: 0 }),
).join('');

const MOSS_PATH = [20, 14, 18, 12, 17, 21, 13, 16, 12, 19, 15]
  .map((radius, index, radii) =>
    createCirclePath(radius, getPointOnCircle(ORIGIN, 37, (2 * Math.PI * index) / radii.length)),
  )
  .join('');
const MOSS_FLOWERS_PATH = createDotsPath(
  [0, 0.2, 1.1, 2.3, 2.8, 3, 4, 5.1, 5.3].map((angleRadians, index) =>
    getPointOnCircle(ORIGIN, 47 + 3 * (index % 2), angleRadians),
  ),
);

const RAKE_PATH = 'M-34 0H34M-26 0v13M-9 0v13M9 0v13M26 0v13M0 0V-56M-16 0L0 -20L16 0';
const DARK_GRAINS_PATH = createSpecklePath(1, 900, GAME_FIELD);
const LIGHT_GRAINS_PATH = createSpecklePath(2, 600, GAME_FIELD);

export function MapleLeafShape({ colors }: { colors: readonly string[] }) {
  return (
    <G transform="translate(0 8)">
      <Path d={MAPLE_PATH} transform="translate(4 6)" fill={artColors.shadow} fillOpacity={0.18} />
      <ShadedPath d={MAPLE_PATH} colors={colors} />
      <Stroke d={MAPLE_VEINS_PATH} color={sandColors.leafVein} width={1.5} opacity={0.5} />
      <Stroke d="M0 0Q-2 20 6 36" color={sandColors.leafVein} width={3.5} />
    </G>
  );
}

export function MossShape() {
  return (
    <>
      <ShadedPath d={MOSS_PATH} colors={sandColors.moss} />
      <Stroke d={MOSS_FLOWERS_PATH} color={sandColors.mossFlower} width={4} />
    </>
  );
}

/** Its handle points up, in the direction of travel. */
export function RakeShape() {
  return (
    <>
      <Stroke d={RAKE_PATH} color={artColors.shadow} width={14} opacity={0.12} />
      <Stroke d={RAKE_PATH} color={sandColors.rake} width={8} />
      <Stroke d={RAKE_PATH} color={sandColors.rakeHighlight} width={3.5} />
    </>
  );
}

/** Covers the whole field. */
export const SandGrains = memo(function SandGrains() {
  return (
    <>
      <Stroke d={DARK_GRAINS_PATH} color={sandColors.grain} width={1.2} opacity={0.35} />
      <Stroke d={LIGHT_GRAINS_PATH} color={artColors.light} width={1.4} opacity={0.6} />
    </>
  );
});
