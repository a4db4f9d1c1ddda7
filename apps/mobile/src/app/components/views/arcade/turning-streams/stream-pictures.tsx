import { memo } from 'react';
import { G } from 'react-native-svg';
import { streamColors } from '../../../../theme/turning-streams-colors';
import { Backdrop, SCREEN_CANVAS, TILE_CANVAS } from '../art/Backdrop';
import { Figure } from '../art/Figure';
import { FrondShape } from '../art/FrondShape';
import { Glow } from '../art/Glow';
import { Stroke } from '../art/Stroke';
import { createSpecklePath } from '../art/svg-paths';
import {
  BudShape,
  DryChannelShape,
  FlowerShape,
  LawnShape,
  SpringShape,
  WaterShape,
} from './stream-shapes';

const DAPPLES_PATH = createSpecklePath(6, 46, SCREEN_CANVAS);
const FERNS = [
  { x: -14, y: 130, radius: 130, angleDegrees: 95 },
  { x: 416, y: 150, radius: 140, angleDegrees: -85 },
  { x: -20, y: 400, radius: 100, angleDegrees: 90 },
  { x: 420, y: 420, radius: 100, angleDegrees: -90 },
  { x: -12, y: 660, radius: 130, angleDegrees: 65 },
  { x: 414, y: 670, radius: 120, angleDegrees: -65 },
];
const TILE_ART_CELLS = [
  { x: 50, y: 50, sides: [1, 2], isWet: true },
  { x: 150, y: 50, sides: [3, 2], isWet: true },
  { x: 250, y: 50, sides: [0], isWet: false },
  { x: 50, y: 150, sides: [0], isWet: true },
  { x: 150, y: 150, sides: [0, 1], isWet: true },
  { x: 250, y: 150, sides: [3], isWet: true },
];

export const StreamBackdrop = memo(function StreamBackdrop() {
  return (
    <Backdrop colors={streamColors.hedge}>
      <Glow x={200} y={380} radius={360} color={streamColors.sunlight} opacity={0.3} />
      <Stroke d={DAPPLES_PATH} color={streamColors.sunlight} width={30} opacity={0.025} />
      {FERNS.map((fern) => (
        <Figure key={fern.y} {...fern}>
          <FrondShape colors={streamColors.fern} bladeWidth={9} />
        </Figure>
      ))}
    </Backdrop>
  );
});

export function StreamTileArt() {
  return (
    <Backdrop canvas={TILE_CANVAS} colors={[streamColors.lawn, streamColors.lawn]}>
      <G transform="translate(4 16) scale(0.64)">
        <G transform="translate(-100 -100)">
          <LawnShape columnCount={5} rowCount={4} />
        </G>
        {TILE_ART_CELLS.map(({ x, y, sides, isWet }, index) => (
          <Figure key={index} x={x} y={y} radius={50}>
            <DryChannelShape sides={sides} />
            {isWet ? <WaterShape sides={sides} /> : <BudShape variantIndex={index} />}
          </Figure>
        ))}
        <Figure x={50} y={50} radius={50}>
          <SpringShape />
        </Figure>
        {[50, 250].map((x, index) => (
          <Figure key={x} x={x} y={150} radius={40}>
            <FlowerShape variantIndex={index} />
          </Figure>
        ))}
      </G>
    </Backdrop>
  );
}
