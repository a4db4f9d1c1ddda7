import { GAME_FIELD, isStoneCircled, type SandGarden, type SandStone } from '@wellmet/core';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';
import { sandColors } from '../../../../theme/sand-raking-colors';
import { SHAPE_RADIUS } from '../art/Figure';
import { Sprite } from '../art/Sprite';
import { StoneShape } from '../art/StoneShape';
import { createCirclePath } from '../art/svg-paths';
import { useBloomStyle, useTransitionProgress } from '../art/use-transition-progress';
import { useBoardScale } from '../frame/GameBoard';
import { FurrowShape } from './Furrow';
import { MapleLeafShape, MossShape, RakeShape } from './sand-shapes';
import type { RakePose } from './use-sand-garden';

const RING_WIDTH = 42;

/** The even rings that spread from a stone once it is circled. */
export function StoneRingsSprite({ stone }: { stone: SandStone }) {
  const bloomStyle = useBloomStyle(isStoneCircled(stone), { durationMs: 1_100 });
  const radius = stone.radius + RING_WIDTH;
  return (
    <Sprite x={stone.x} y={stone.y} radius={radius} style={bloomStyle}>
      <G transform={`scale(${SHAPE_RADIUS / radius})`}>
        <Circle r={radius} fill={sandColors.ridge} />
        <FurrowShape path={createCirclePath(radius - RING_WIDTH / 2 + 2)} />
      </G>
    </Sprite>
  );
}

export function StoneSprite({ stone }: { stone: SandStone }) {
  const mossStyle = useBloomStyle(isStoneCircled(stone), { durationMs: 1_400, delayMs: 200 });
  const { x, y, radius } = stone;
  return (
    <>
      <Sprite x={x} y={y} radius={radius * 1.12} style={mossStyle}>
        <MossShape />
      </Sprite>
      <Sprite x={x} y={y} radius={radius}>
        <StoneShape seed={x + y} />
      </Sprite>
    </>
  );
}

interface FallenLeafSpriteProps {
  leaf: SandGarden['leaves'][number];
  colors: readonly string[];
}

/** Once swept, it blows out over the nearer side of the garden. */
export function FallenLeafSprite({ leaf, colors }: FallenLeafSpriteProps) {
  const scale = useBoardScale();
  const progress = useTransitionProgress(leaf.isSwept, { durationMs: 1_400 });
  const restDegrees = (leaf.x * leaf.y) % 360;
  const direction = leaf.x < GAME_FIELD.width / 2 ? -1 : 1;
  const flightStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [
      { translateX: direction * 150 * scale * progress.get() ** 2 },
      { translateY: -90 * scale * progress.get() },
      { rotate: `${restDegrees + direction * 300 * progress.get()}deg` },
      { scale: 1 + 0.7 * progress.get() },
    ],
  }));
  return (
    <Sprite x={leaf.x} y={leaf.y} radius={leaf.radius * 1.2} style={flightStyle}>
      <MapleLeafShape colors={colors} />
    </Sprite>
  );
}

export function RakeSprite({ pose }: { pose: SharedValue<RakePose | null> }) {
  const scale = useBoardScale();
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, angleRadians } = pose.get() ?? { x: 0, y: 0, angleRadians: 0 };
    return {
      opacity: pose.get() ? 1 : 0,
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { rotate: `${angleRadians}rad` },
      ],
    };
  });
  return (
    <Sprite radius={30} style={poseStyle}>
      <RakeShape />
    </Sprite>
  );
}
