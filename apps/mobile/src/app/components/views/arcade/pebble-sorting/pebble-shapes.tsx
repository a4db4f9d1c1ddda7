import { memo } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { artColors } from '../../../../theme/arcade-colors';
import { pebbleColors } from '../../../../theme/pebble-sorting-colors';
import { getVariant } from '../art/get-variant';
import { ShadedPath } from '../art/ShadedPath';
import { Stroke } from '../art/Stroke';
import { getPebbleKind } from './pebble-kinds';

const PEBBLE_PATHS = [
  'M-49 4C-50 -20 -24 -33 2 -33C30 -33 50 -18 49 4C48 24 26 33 -2 33C-28 33 -48 24 -49 4Z',
  'M-48 -2C-44 -26 -16 -34 10 -32C36 -29 52 -10 48 10C44 30 16 33 -10 32C-36 31 -51 18 -48 -2Z',
  'M-49 8C-51 -14 -32 -33 -6 -33C20 -33 46 -24 49 -2C51 20 30 33 2 33C-24 33 -47 28 -49 8Z',
] as const;
const TILT_DEGREES = [-5, 3, -2, 6, 0] as const;
const JAR_PATH =
  'M-16 -46V-43Q-20 -41 -20 -35V41Q-20 50 -11 50H11Q20 50 20 41V-35Q20 -41 16 -43V-46Z';

export const PebbleShape = memo(function PebbleShape({ pebbleId }: { pebbleId: number }) {
  const { colorName, markPath } = getPebbleKind(pebbleId);
  const { body, mark } = pebbleColors.pebbles[colorName];
  const outline = getVariant(PEBBLE_PATHS, pebbleId);
  return (
    <G transform={`rotate(${getVariant(TILT_DEGREES, pebbleId)})`}>
      <Path d={outline} transform="translate(1 4)" fill={artColors.shadow} fillOpacity={0.3} />
      <ShadedPath d={outline} colors={body} />
      <Stroke d="M-38 -8Q-33 -22 -16 -25" color={artColors.light} width={5} opacity={0.5} />
      <Stroke
        d="M30 12h0.1M36 -4h0.1M-30 16h0.1M22 22h0.1"
        color={artColors.shadow}
        width={3}
        opacity={0.14}
      />
      <Stroke d={markPath} color={mark} width={5} opacity={0.9} />
    </G>
  );
});

export function JarShape({ isHighlighted }: { isHighlighted?: boolean }) {
  const edgeColor = isHighlighted ? pebbleColors.selection : pebbleColors.glass;
  return (
    <>
      <Ellipse cy={50} rx={22} ry={2.2} fill={artColors.shadow} fillOpacity={0.35} />
      {isHighlighted && <Stroke d={JAR_PATH} color={edgeColor} width={5} opacity={0.3} />}
      <Path d={JAR_PATH} fill={pebbleColors.glassTint} fillOpacity={0.5} />
      <ShadedPath
        d={JAR_PATH}
        colors={[pebbleColors.glass, pebbleColors.glassTint]}
        fillOpacity={0.16}
      />
      <Stroke d={JAR_PATH} color={edgeColor} width={1.1} opacity={isHighlighted ? 1 : 0.65} />
      <Stroke
        d="M-17 -33V14M-17 20V25M-11 47.6H11"
        color={pebbleColors.glass}
        width={1.8}
        opacity={0.35}
      />
      <Rect
        x={-18.5}
        y={-50}
        width={37}
        height={4.5}
        rx={2.2}
        fill={edgeColor}
        fillOpacity={0.85}
      />
    </>
  );
}

/** The gap in the middle is where the jar's lip covers it. */
export function CorkShape() {
  return (
    <>
      <ShadedPath
        d="M-50 -26Q-50 -35 -41 -35H41Q50 -35 50 -26L47 -7H-47ZM-46 7H46L44 27H-44Z"
        colors={pebbleColors.cork}
      />
      <Stroke
        d="M-28 -23h6M6 -16h9M28 -26h3M-16 18h6M19 15h6"
        color={pebbleColors.shelfEdge}
        width={3}
        opacity={0.5}
      />
    </>
  );
}

export function ShelfPlank({ y, width }: { y: number; width: number }) {
  return (
    <G transform={`translate(0 ${y})`}>
      <Path d={`M8 -4H${width - 8}L${width} 3H0Z`} fill={pebbleColors.shelf[0]} />
      <ShadedPath
        d={`M0 3H${width}v7q0 3 -3 3H3q-3 0 -3 -3Z`}
        colors={[pebbleColors.shelf[1], pebbleColors.shelfEdge]}
        isVertical
      />
      <Stroke
        d={`M12 7H${width - 12}`}
        color={pebbleColors.shelf[0]}
        width={0.8}
        opacity={0.4}
        strokeDasharray="60 18 24 30"
      />
    </G>
  );
}
