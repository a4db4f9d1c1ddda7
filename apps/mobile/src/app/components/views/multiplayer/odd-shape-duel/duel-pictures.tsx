import { Circle, Path } from 'react-native-svg';
import { artColors } from '../../../../theme/arcade-colors';
import { oddShapeColors } from '../../../../theme/two-player-colors';
import { Backdrop, SCREEN_CANVAS, TILE_CANVAS } from '../../arcade/art/Backdrop';
import { Figure } from '../../arcade/art/Figure';
import { Glow } from '../../arcade/art/Glow';
import { Stroke } from '../../arcade/art/Stroke';
import { createSpecklePath } from '../../arcade/art/svg-paths';
import { DuelShape } from './DuelShape';

const SPOTLIGHT_PATHS = ['M-20 0H20L420 800H120Z', 'M420 0H380L-20 800H280Z'];
const DUST_PATH = createSpecklePath(11, 70, SCREEN_CANVAS);

const TILE_SHAPE_CENTERS = [56, 112].flatMap((y) => [44, 100, 156].map((x) => ({ x, y })));
const TILE_ODD_SHAPE_INDEX = 4;

export function DuelBackdrop() {
  const { background, spotlight } = oddShapeColors;
  return (
    <Backdrop colors={background}>
      {SPOTLIGHT_PATHS.map((path) => (
        <Path key={path} d={path} fill={spotlight} fillOpacity={0.06} />
      ))}
      <Glow x={200} y={420} radius={320} color={spotlight} opacity={0.16} />
      <Stroke d={DUST_PATH} color={spotlight} width={2} opacity={0.3} />
    </Backdrop>
  );
}

export function DuelTileArt() {
  return (
    <Backdrop canvas={TILE_CANVAS} colors={oddShapeColors.background}>
      {TILE_SHAPE_CENTERS.map((center, index) => {
        const isOdd = index === TILE_ODD_SHAPE_INDEX;
        return (
          <Figure key={index} {...center} radius={20}>
            {isOdd && <Glow radius={150} color={oddShapeColors.shapes.flower[1]} opacity={0.55} />}
            {isOdd && <Circle r={68} fill="none" stroke={artColors.light} strokeWidth={6} />}
            <DuelShape family="flower" variantIndex={isOdd ? 1 : 0} />
          </Figure>
        );
      })}
    </Backdrop>
  );
}
