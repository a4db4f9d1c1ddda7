import { Circle, G, Path } from 'react-native-svg';
import { artColors, duelTileColors } from '../../../theme/arcade-colors';
import { Backdrop, TILE_CANVAS } from './art/Backdrop';
import { Figure } from './art/Figure';
import { Glow } from './art/Glow';
import { ShadedPath } from './art/ShadedPath';
import { Stroke } from './art/Stroke';
import { createDotsPath, createPetalRingPath } from './art/svg-paths';

const createGrid = (xs: number[], ys: number[]) => ys.flatMap((y) => xs.map((x) => ({ x, y })));

const DOTS_PATH = createDotsPath(createGrid([0, 48, 96, 144], [0, 48, 96]));
const BOX_PATH = 'h26q4 0 4 4v26q0 4 -4 4h-26q-4 0 -4 -4v-26q0 -4 4 -4Z';
const PLAYERS = [
  {
    color: duelTileColors.firstPlayer,
    linesPath: 'M0 48V0H48V48M48 96H96M96 0V48',
    boxesPath: `M11 7${BOX_PATH}`,
  },
  {
    color: duelTileColors.secondPlayer,
    linesPath: 'M0 48H96V96M48 48V96M96 96H144',
    boxesPath: `M59 55${BOX_PATH}`,
  },
];

const SHAPE_CENTERS = createGrid([46, 100, 154], [60, 116]);
const ODD_SHAPE_INDEX = 4;
const createRosettePath = (petalCount: number) =>
  createPetalRingPath(petalCount, {
    length: 50,
    width: 150 / petalCount,
    angleDegrees: 0,
    isRounded: true,
  });

export function BoxClaimTileArt() {
  return (
    <Backdrop canvas={TILE_CANVAS} colors={duelTileColors.boxBackground}>
      <Glow x={100} y={100} radius={110} color={duelTileColors.secondPlayer} opacity={0.2} />
      <G transform="translate(28 36)">
        {PLAYERS.map(({ color, linesPath, boxesPath }) => (
          <G key={color}>
            <Path d={boxesPath} fill={color} fillOpacity={0.75} />
            <Stroke d={linesPath} color={color} width={11} opacity={0.18} />
            <Stroke d={linesPath} color={color} width={4.5} />
          </G>
        ))}
        <Stroke
          d="M96 48H144"
          color={artColors.light}
          width={2.5}
          opacity={0.6}
          strokeDasharray="2 6"
        />
        <Stroke d={DOTS_PATH} color={artColors.light} width={10} />
      </G>
    </Backdrop>
  );
}

export function OddShapeTileArt() {
  return (
    <Backdrop canvas={TILE_CANVAS} colors={duelTileColors.shapeBackground}>
      {SHAPE_CENTERS.map((center, index) => {
        const isOdd = index === ODD_SHAPE_INDEX;
        return (
          <Figure key={index} {...center} radius={19}>
            {isOdd && <Glow radius={150} color={duelTileColors.shape[1]} opacity={0.55} />}
            {isOdd && <Circle r={70} fill="none" stroke={artColors.light} strokeWidth={7} />}
            <ShadedPath d={createRosettePath(isOdd ? 5 : 4)} colors={duelTileColors.shape} />
            <Circle r={10} fill={duelTileColors.shapeBackground[1]} />
          </Figure>
        );
      })}
    </Backdrop>
  );
}
