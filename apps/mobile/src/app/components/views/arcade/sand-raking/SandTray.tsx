import { GAME_FIELD } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { applyOpacity } from '../../../../theme';
import { artColors } from '../../../../theme/arcade-colors';
import { sandColors } from '../../../../theme/sand-raking-colors';
import { BoardLayer } from '../art/BoardLayer';
import { ShadedPath } from '../art/ShadedPath';
import { Stroke } from '../art/Stroke';
import { useBoardScale } from '../frame/GameBoard';
import type { GameSounds } from '../frame/use-game-sounds';
import { FinishedFurrow, LiveFurrow, LiveStroke } from './Furrow';
import { SandGrains } from './sand-shapes';
import { FallenLeafSprite, RakeSprite, StoneRingsSprite, StoneSprite } from './sand-sprites';
import { useRakeGesture } from './use-rake-gesture';
import type { LiveSandGarden } from './use-sand-garden';

const RIM_WIDTH = 9;
export const SAND_TRAY_SIZE = {
  width: GAME_FIELD.width + 2 * RIM_WIDTH,
  height: GAME_FIELD.height + 2 * RIM_WIDTH,
};

const FIELD_PATH = `M0 0H${GAME_FIELD.width}V${GAME_FIELD.height}H0Z`;
const WIND_LINE_SPACING = 9;
const WIND_LINES_PATH = Array.from(
  { length: GAME_FIELD.height / WIND_LINE_SPACING + 1 },
  (_, index) => `M0 ${index * WIND_LINE_SPACING}q90 -10 180 0t180 0`,
).join('');

interface SandTrayProps {
  garden: LiveSandGarden;
  leafColors: readonly string[];
  sounds: GameSounds;
}

export function SandTray({ garden, leafColors, sounds }: SandTrayProps) {
  const scale = useBoardScale();
  const rakeGesture = useRakeGesture(garden, sounds, RIM_WIDTH);
  const { furrows, stones, leaves } = garden.snapshot;

  return (
    <GestureDetector gesture={rakeGesture}>
      <View
        accessible
        role="img"
        aria-label="Sand garden"
        style={[styles.rim, { padding: RIM_WIDTH * scale }]}
      >
        <View style={styles.sand}>
          <BoardLayer {...GAME_FIELD}>
            <ShadedPath d={FIELD_PATH} colors={sandColors.sand} />
            <Stroke d={WIND_LINES_PATH} color={sandColors.grooveShadow} width={2} opacity={0.13} />
            {furrows.map((furrow) => (
              <FinishedFurrow key={furrow.id} points={furrow.points} />
            ))}
          </BoardLayer>
          {/* A change to one path redraws its whole <Svg>, so each live path has its own layer. */}
          <BoardLayer {...GAME_FIELD}>
            <LiveFurrow path={garden.furrowPath} />
          </BoardLayer>
          {stones.map((stone, index) => (
            <StoneRingsSprite key={index} stone={stone} />
          ))}
          <BoardLayer {...GAME_FIELD}>
            <SandGrains />
          </BoardLayer>
          <BoardLayer {...GAME_FIELD}>
            <LiveStroke path={garden.markersPath} stroke={sandColors.marker} strokeWidth={5} />
          </BoardLayer>
          <View style={[StyleSheet.absoluteFill, styles.rimShadow]} />
          {stones.map((stone, index) => (
            <StoneSprite key={index} stone={stone} />
          ))}
          {leaves.map((leaf, index) => (
            <FallenLeafSprite key={index} leaf={leaf} colors={leafColors} />
          ))}
          <RakeSprite pose={garden.rakePose} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  rim: {
    flex: 1,
    borderRadius: 20,
    backgroundColor: sandColors.rim,
    boxShadow: `inset 1px 2px 1px ${sandColors.rimEdge}, 0 8px 20px ${applyOpacity(artColors.shadow, 0.5)}`,
  },
  sand: { flex: 1, borderRadius: 12, overflow: 'hidden' },
  rimShadow: {
    borderRadius: 12,
    boxShadow: `inset 3px 5px 12px ${applyOpacity(sandColors.rake, 0.55)}`,
    pointerEvents: 'none',
  },
});
