import { isJarSorted } from '@wellmet/core';
import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { pebbleColors } from '../../../../theme/pebble-sorting-colors';
import { Backdrop, TILE_CANVAS } from '../art/Backdrop';
import { Figure } from '../art/Figure';
import { Glow } from '../art/Glow';
import { ShadedPath } from '../art/ShadedPath';
import { Stroke } from '../art/Stroke';
import { createSpecklePath } from '../art/svg-paths';
import { CorkShape, JarShape, PebbleShape, ShelfPlank } from './pebble-shapes';

const STARS_PATH = createSpecklePath(5, 40, { width: 400, height: 230 });
const TILE_JARS = [
  { x: 46, pebbleIds: [8, 0, 9] },
  { x: 100, pebbleIds: [1, 2] },
  { x: 154, pebbleIds: [4, 5, 6, 7] },
];

export const PebbleBackdrop = memo(function PebbleBackdrop() {
  return (
    <Backdrop colors={pebbleColors.sea}>
      <ShadedPath d="M0 0H400V440H0Z" colors={pebbleColors.sky} isVertical />
      <Stroke d={STARS_PATH} color={pebbleColors.glass} width={1.5} opacity={0.35} />
      <Glow x={322} y={432} radius={190} color={pebbleColors.sun} opacity={0.55} />
      <Circle cx={322} cy={436} r={28} fill={pebbleColors.sun} />
      <Stroke
        d="M-10 250H70M30 263H120M300 190H410M340 203H420M250 330H380"
        color={pebbleColors.cloud}
        width={13}
        opacity={0.13}
      />
      <Path d="M0 396Q30 388 56 410T130 432L160 441H0Z" fill={pebbleColors.headland} />
      <ShadedPath d="M0 440H400V800H0Z" colors={pebbleColors.sea} isVertical />
      <Stroke
        d="M290 447h64M302 458h46M296 471h36M318 486h30M308 504h20M322 526h14"
        color={pebbleColors.sun}
        width={2.5}
        opacity={0.45}
      />
      <Stroke
        d="M14 480h40M60 520h56M-4 570h48M350 580h50M170 470h44M110 690h70M280 664h60"
        color={pebbleColors.cloud}
        width={1.5}
        opacity={0.13}
      />
    </Backdrop>
  );
});

export function PebbleTileArt() {
  return (
    <Backdrop canvas={TILE_CANVAS} colors={pebbleColors.sky.slice(1)}>
      <Glow x={100} y={150} radius={110} color={pebbleColors.sun} opacity={0.5} />
      <ShelfPlank y={147} width={TILE_CANVAS.width} />
      {TILE_JARS.map(({ x, pebbleIds }) => (
        <Figure key={x} x={x} y={91} radius={56}>
          <JarShape />
          {pebbleIds.map((pebbleId, slotIndex) => (
            <Figure key={pebbleId} x={0} y={36 - slotIndex * 20} radius={16}>
              <PebbleShape pebbleId={pebbleId} />
            </Figure>
          ))}
          {isJarSorted(pebbleIds) && (
            <Figure x={0} y={-47.7} radius={16}>
              <CorkShape />
            </Figure>
          )}
        </Figure>
      ))}
      <Figure x={94} y={20} radius={18} angleDegrees={-14}>
        <PebbleShape pebbleId={3} />
      </Figure>
    </Backdrop>
  );
}
