import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { chimeColors } from '../../../../theme/chime-finder-colors';
import { Backdrop } from '../art/Backdrop';
import { Figure } from '../art/Figure';
import { Glow } from '../art/Glow';
import { Stroke } from '../art/Stroke';
import { createSpecklePath } from '../art/svg-paths';
import { ChimeShape, FireflyShape, SoundArcsShape } from './chime-shapes';

const SKY_AREA = { width: 400, height: 600 };
const WIDE_TILE_CANVAS = { width: 400, height: 160 };
const FAINT_STARS_PATH = createSpecklePath(7, 170, SKY_AREA);
const BRIGHT_STARS_PATH = createSpecklePath(8, 26, SKY_AREA);
const PINE_PATH =
  'M0 -50L11 -26H6L17 -4H9L23 20H12L28 44H3V60H-3V44H-28L-12 20H-23L-9 -4H-17L-6 -26H-11Z';
const PINES = [
  { x: 22, y: 58, radius: 62 },
  { x: 62, y: 88, radius: 40 },
  { x: 96, y: 108, radius: 24 },
  { x: 318, y: 104, radius: 28 },
  { x: 352, y: 80, radius: 46 },
  { x: 390, y: 60, radius: 60 },
];

function Stars() {
  return (
    <>
      <Stroke d={FAINT_STARS_PATH} color={chimeColors.star} width={1.1} opacity={0.4} />
      <Stroke d={BRIGHT_STARS_PATH} color={chimeColors.star} width={2} opacity={0.7} />
    </>
  );
}

function MoonShape() {
  return (
    <>
      <Glow radius={200} color={chimeColors.mist} opacity={0.3} />
      <Path d="M8 -49A50 50 0 1 0 47 17A42 42 0 0 1 8 -49Z" fill={chimeColors.moon} />
    </>
  );
}

function Hills({ y }: { y: number }) {
  return (
    <G transform={`translate(0 ${y})`}>
      <Path
        d="M0 40L60 8Q72 2 84 10L150 52L232 4Q244 -2 256 6L330 48L400 20V240H0Z"
        fill={chimeColors.farHills}
      />
      <Path d="M0 76Q70 50 150 82T290 74T400 70V240H0Z" fill={chimeColors.nearHills} />
      <Path d="M0 116Q100 132 200 130T400 114V240H0Z" fill={chimeColors.pines} />
      {PINES.map((pine) => (
        <Figure key={pine.x} {...pine}>
          <Path d={PINE_PATH} fill={chimeColors.pines} />
        </Figure>
      ))}
    </G>
  );
}

export const ChimeBackdrop = memo(function ChimeBackdrop() {
  return (
    <Backdrop colors={chimeColors.sky}>
      <Stars />
      <Figure x={330} y={150} radius={20}>
        <MoonShape />
      </Figure>
      <Glow x={180} y={620} radius={260} color={chimeColors.mist} opacity={0.35} />
      <Hills y={560} />
    </Backdrop>
  );
});

export function ChimeTileArt() {
  return (
    <Backdrop canvas={WIDE_TILE_CANVAS} colors={chimeColors.sky.slice(1)}>
      <Stars />
      <Figure x={52} y={38} radius={15}>
        <MoonShape />
      </Figure>
      <Hills y={88} />
      <Figure x={140} y={92} radius={58} angleDegrees={76}>
        <FireflyShape />
      </Figure>
      <Figure x={250} y={66} radius={62} angleDegrees={-104}>
        <SoundArcsShape />
      </Figure>
      <Figure x={254} y={72} radius={46} angleDegrees={-6}>
        <ChimeShape variantIndex={0} />
      </Figure>
      <Figure x={318} y={88} radius={26} angleDegrees={-8}>
        <ChimeShape variantIndex={1} />
      </Figure>
    </Backdrop>
  );
}
