import { memo } from 'react';
import { Path } from 'react-native-svg';
import { pondColors } from '../../../../theme/pond-rings-colors';
import { Backdrop, SCREEN_CANVAS, TILE_CANVAS } from '../art/Backdrop';
import { BlossomShape } from '../art/BlossomShape';
import { Figure } from '../art/Figure';
import { FrondShape } from '../art/FrondShape';
import { Glow } from '../art/Glow';
import { Stroke } from '../art/Stroke';
import { createCirclePath, createSpecklePath } from '../art/svg-paths';
import { GoldenLeafShape, KoiShape, LilyPadShape } from './pond-shapes';

/** Contours of the pond's bed, from the shallow edge to the deep middle. */
const DEPTH_PATHS = [
  'M-30 190C30 70 170 130 260 100S440 130 440 300S470 640 330 690S120 660 40 680S-60 400 -30 190Z',
  'M30 250C60 150 190 200 270 165S390 250 370 360S400 580 300 615S150 570 85 590S0 370 30 250Z',
  'M95 310C120 240 200 275 255 245S320 320 305 390S315 520 250 530S160 490 120 495S70 380 95 310Z',
];
const BED_PEBBLES_PATH = createSpecklePath(3, 70, SCREEN_CANVAS);
const POLLEN_PATH = createSpecklePath(4, 60, SCREEN_CANVAS);
const REEDS = [
  { x: -6, y: 120, radius: 100, angleDegrees: 105 },
  { x: 408, y: 180, radius: 76, angleDegrees: -95 },
  { x: -8, y: 640, radius: 84, angleDegrees: 70 },
  { x: 410, y: 690, radius: 116, angleDegrees: -55 },
];

export const PondBackdrop = memo(function PondBackdrop() {
  return (
    <Backdrop colors={pondColors.water}>
      <Stroke d={BED_PEBBLES_PATH} color={pondColors.bank} width={13} opacity={0.1} />
      {DEPTH_PATHS.map((path) => (
        <Path key={path} d={path} fill={pondColors.sunlight} fillOpacity={0.045} />
      ))}
      <Glow x={130} y={300} radius={260} color={pondColors.sunlight} opacity={0.16} />
      <Stroke d={POLLEN_PATH} color={pondColors.ripple} width={1.8} opacity={0.25} />
      {REEDS.map((reed) => (
        <Figure key={reed.y} {...reed}>
          <FrondShape colors={pondColors.reeds} bladeWidth={3.5} />
        </Figure>
      ))}
    </Backdrop>
  );
});

export function PondTileArt() {
  return (
    <Backdrop canvas={TILE_CANVAS} colors={pondColors.water.slice(1, 4)}>
      <Glow x={60} y={90} radius={130} color={pondColors.sunlight} opacity={0.35} />
      {[10, 24, 41, 62].map((radius) => (
        <Stroke
          key={radius}
          d={createCirclePath(radius, { x: 44, y: 116 })}
          color={pondColors.ripple}
          width={2}
          opacity={0.85 - radius / 100}
        />
      ))}
      <Figure x={44} y={32} radius={25} angleDegrees={65}>
        <KoiShape />
      </Figure>
      <Figure x={184} y={146} radius={26}>
        <LilyPadShape angleDegrees={-60} />
      </Figure>
      <Figure x={140} y={60} radius={42}>
        <LilyPadShape angleDegrees={150} />
      </Figure>
      <Figure x={140} y={58} radius={33}>
        <BlossomShape colors={pondColors.lotuses[0]} />
      </Figure>
      <Figure x={104} y={122} radius={18} angleDegrees={60}>
        <GoldenLeafShape />
      </Figure>
    </Backdrop>
  );
}
