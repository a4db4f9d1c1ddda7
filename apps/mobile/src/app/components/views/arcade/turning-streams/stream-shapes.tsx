import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { streamColors } from '../../../../theme/turning-streams-colors';
import { BlossomShape } from '../art/BlossomShape';
import { getVariant } from '../art/get-variant';
import { ShadedPath } from '../art/ShadedPath';
import { Stroke } from '../art/Stroke';
import { createCirclePath, createPetalRingPath } from '../art/svg-paths';

/** A tile's side in the units of its shapes. */
export const TILE_SIZE = 100;

/** How far each layer extends from the centre. Overlapping the next tile hides the seam. */
const BANK_EXTENT = 50.4;
const BED_EXTENT = 51.2;
const WATER_EXTENT = 51.9;
/** Glints on either side of a channel's centre line. */
const GLINTS = [
  { transform: 'translate(5 -5)', strokeDasharray: '0 17 12 22 6 50' },
  { transform: 'translate(-5 5)', strokeDasharray: '0 33 7 25 14 50' },
];
const BUD_LEAVES_PATH = createPetalRingPath(5, { length: 24, width: 10, angleDegrees: 0 });
const SPRAY_PATH = createPetalRingPath(8, {
  length: 16,
  width: 5,
  angleDegrees: 0,
  isRounded: true,
});

const getFlowerColors = (variantIndex: number) => getVariant(streamColors.flowers, variantIndex);

/** Two openings are joined by a curve; any other number meet in the centre. */
function createChannelPath(sides: readonly number[], extent: number): string {
  const sidePoints = [`0 ${-extent}`, `${extent} 0`, `0 ${extent}`, `${-extent} 0`];
  const points = sides.map((side) => sidePoints[side]);
  if (points.length === 2) return `M${points[0]}Q0 0 ${points[1]}`;
  return points.map((point) => `M0 0L${point}`).join('');
}

interface ChannelProps {
  sides: readonly number[];
}

export const DryChannelShape = memo(function DryChannelShape({ sides }: ChannelProps) {
  const channel = { d: createChannelPath(sides, BANK_EXTENT), strokeLinecap: 'butt' } as const;
  const hasBasin = sides.length === 1;
  return (
    <>
      {hasBasin && <Circle r={38} fill={streamColors.bankShadow} />}
      <Stroke {...channel} color={streamColors.bankShadow} width={47} />
      <Stroke {...channel} color={streamColors.bank} width={41} />
      <Stroke {...channel} color={streamColors.bankJoint} width={41} strokeDasharray="1.2 15.6" />
      {hasBasin && (
        <Circle r={31} fill={streamColors.dryBed} stroke={streamColors.bank} strokeWidth={8} />
      )}
      <Stroke
        {...channel}
        d={createChannelPath(sides, BED_EXTENT)}
        color={streamColors.dryBed}
        width={26}
      />
    </>
  );
});

export const WaterShape = memo(function WaterShape({ sides }: ChannelProps) {
  const channel = { d: createChannelPath(sides, WATER_EXTENT), strokeLinecap: 'butt' } as const;
  return (
    <>
      {sides.length === 1 && <Circle r={27.5} fill={streamColors.water} />}
      <Stroke {...channel} color={streamColors.water} width={27} />
      <Stroke {...channel} color={streamColors.waterShallow} width={20} />
      {GLINTS.map(({ transform, strokeDasharray }) => (
        <G key={transform} transform={transform}>
          <Stroke
            {...channel}
            color={streamColors.foam}
            width={1.8}
            opacity={0.7}
            strokeDasharray={strokeDasharray}
          />
        </G>
      ))}
    </>
  );
});

export function SpringShape() {
  return (
    <>
      <Circle r={38} fill={streamColors.bankShadow} fillOpacity={0.5} />
      <ShadedPath
        d={createCirclePath(31)}
        colors={[streamColors.waterShallow, streamColors.water]}
        stroke={streamColors.bank}
        strokeWidth={9}
      />
      <Stroke
        d={createCirclePath(31)}
        color={streamColors.bankJoint}
        width={9}
        strokeDasharray="1.2 15"
        strokeLinecap="butt"
      />
      <Stroke
        d={createCirclePath(22)}
        color={streamColors.foam}
        width={3}
        strokeDasharray="0.1 9.7"
      />
      <Path d={SPRAY_PATH} fill={streamColors.foam} />
    </>
  );
}

export function BudShape({ variantIndex }: { variantIndex: number }) {
  return (
    <>
      <ShadedPath d={BUD_LEAVES_PATH} colors={streamColors.budLeaves} />
      <ShadedPath d={createCirclePath(9)} colors={[...getFlowerColors(variantIndex)].reverse()} />
    </>
  );
}

export function FlowerShape({ variantIndex }: { variantIndex: number }) {
  return <BlossomShape colors={getFlowerColors(variantIndex)} isRounded />;
}

/** A mown checkerboard with a tuft of grass on each tile. */
export const LawnShape = memo(function LawnShape({
  columnCount,
  rowCount,
}: {
  columnCount: number;
  rowCount: number;
}) {
  const cells = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    return {
      origin: `M${column * TILE_SIZE} ${row * TILE_SIZE}`,
      isStriped: (column + row) % 2 === 0,
    };
  });
  const stripesPath = cells
    .filter((cell) => cell.isStriped)
    .map((cell) => `${cell.origin}h${TILE_SIZE}v${TILE_SIZE}h${-TILE_SIZE}Z`)
    .join('');
  const tuftsPath = cells
    .map((cell) => `${cell.origin}${cell.isStriped ? 'm13 20' : 'm83 90'}l-3 -6m6 6v-9m3 9l3 -6`)
    .join('');

  return (
    <>
      <Path d={stripesPath} fill={streamColors.lawnStripe} />
      <Stroke d={tuftsPath} color={streamColors.grass} width={1.8} />
    </>
  );
});
