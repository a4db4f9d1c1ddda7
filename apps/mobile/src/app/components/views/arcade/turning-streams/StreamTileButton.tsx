import { getOpenTileSides, TILE_SIDE_COUNT, type StreamTile } from '@wellmet/core';
import { memo, useEffect, useRef } from 'react';
import { Pressable } from 'react-native';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Sprite } from '../art/Sprite';
import { useBloomStyle, useTransitionProgress } from '../art/use-transition-progress';
import { useBoardScale } from '../frame/GameBoard';
import {
  BudShape,
  DryChannelShape,
  FlowerShape,
  SpringShape,
  TILE_SIZE,
  WaterShape,
} from './stream-shapes';

const TILE_CIRCLE = { x: TILE_SIZE / 2, y: TILE_SIZE / 2, radius: TILE_SIZE / 2 };
const TURN_TIMING = { duration: 220, easing: Easing.out(Easing.back(1.4)) };
const SIDE_NAMES = ['up', 'right', 'down', 'left'];

export type StreamTileKind = 'spring' | 'flower' | 'channel';

interface TileSpritesProps {
  tile: StreamTile;
  kind: StreamTileKind;
  variantIndex: number;
  isWet: boolean;
  /** How long the water takes to arrive after a turn. */
  flowDelayMs: number;
}

interface StreamTileButtonProps extends Omit<TileSpritesProps, 'variantIndex'> {
  row: number;
  column: number;
  onPress(): void;
}

export function StreamTileButton({ row, column, onPress, ...spriteProps }: StreamTileButtonProps) {
  const size = TILE_SIZE * useBoardScale();
  const { tile, kind, isWet } = spriteProps;
  const openSides = getOpenTileSides(tile);
  const openings = SIDE_NAMES.filter((_, side) => openSides.includes(side)).join(' and ');

  return (
    <Pressable
      role="button"
      aria-label={`Row ${row + 1}, column ${column + 1}: ${isWet ? 'wet' : 'dry'} ${kind}, open ${openings}`}
      android_disableSound
      onPress={onPress}
      style={({ pressed }) => ({
        position: 'absolute',
        left: column * size,
        top: row * size,
        width: size,
        height: size,
        transform: [{ scale: pressed ? 0.92 : 1 }],
      })}
    >
      <TileSprites {...spriteProps} variantIndex={row * 2 + column} />
    </Pressable>
  );
}

/** The tile's angle in degrees. It keeps growing, so the fourth turn does not spin backward. */
function useTileAngle(quarterTurns: number) {
  const totalTurnsRef = useRef(quarterTurns);
  const angleDegrees = useSharedValue(quarterTurns * 90);
  useEffect(() => {
    const addedTurns =
      (quarterTurns - (totalTurnsRef.current % TILE_SIDE_COUNT) + TILE_SIDE_COUNT) %
      TILE_SIDE_COUNT;
    totalTurnsRef.current += addedTurns;
    angleDegrees.set(withTiming(totalTurnsRef.current * 90, TURN_TIMING));
  }, [angleDegrees, quarterTurns]);
  return angleDegrees;
}

const TileSprites = memo(function TileSprites({
  tile,
  kind,
  variantIndex,
  isWet,
  flowDelayMs,
}: TileSpritesProps) {
  const angleDegrees = useTileAngle(tile.quarterTurns);
  const waterLevel = useTransitionProgress(isWet, { durationMs: 260, delayMs: flowDelayMs });
  const channelStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDegrees.get()}deg` }],
  }));
  const waterStyle = useAnimatedStyle(() => ({ opacity: waterLevel.get() }));

  return (
    <>
      <Sprite {...TILE_CIRCLE} style={channelStyle}>
        <DryChannelShape sides={tile.sides} />
        {kind === 'flower' && <BudShape variantIndex={variantIndex} />}
      </Sprite>
      <Sprite {...TILE_CIRCLE} style={[channelStyle, waterStyle]}>
        <WaterShape sides={tile.sides} />
        {kind === 'spring' && <SpringShape />}
      </Sprite>
      {kind === 'flower' && (
        <FlowerSprite variantIndex={variantIndex} isWet={isWet} flowDelayMs={flowDelayMs} />
      )}
    </>
  );
});

function FlowerSprite({
  variantIndex,
  isWet,
  flowDelayMs,
}: Omit<TileSpritesProps, 'tile' | 'kind'>) {
  const bloomStyle = useBloomStyle(isWet, { durationMs: 650, delayMs: flowDelayMs });
  return (
    <Sprite {...TILE_CIRCLE} radius={38} style={bloomStyle}>
      <FlowerShape variantIndex={variantIndex} />
    </Sprite>
  );
}
