import type { BoxGridDot, BoxGridLine, PlayerRole } from '@wellmet/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { StretchInX, StretchInY, ZoomIn } from 'react-native-reanimated';
import { applyOpacity, colors, radii } from '../../../../theme';
import { playerColors } from '../../../../theme/two-player-colors';
import { useBoardScale } from '../../arcade/frame/GameBoard';
import { BOX_SIZE, getBoxCenter, getCenteredStyle, getLineCenter } from './box-layout';
import { PlayerTile } from './PlayerTile';

const LINE_WIDTH = 6;
const TILE_SIZE = 46;
const LINE_DURATION_MS = 160;
const TILE_DURATION_MS = 260;

interface DrawnLineProps {
  line: BoxGridLine;
  owner: PlayerRole;
  /** The latest line is white, so that a player who looked away can find it. */
  isLatest: boolean;
}

export const DrawnLine = memo(function DrawnLine({ line, owner, isLatest }: DrawnLineProps) {
  const scale = useBoardScale();
  const color = playerColors[owner].solid;
  const [width, height] = line.isHorizontal ? [BOX_SIZE, LINE_WIDTH] : [LINE_WIDTH, BOX_SIZE];
  return (
    <Animated.View
      entering={(line.isHorizontal ? StretchInX : StretchInY).duration(LINE_DURATION_MS)}
      style={[
        styles.line,
        getCenteredStyle(getLineCenter(line), width, height, scale),
        isLatest
          ? { backgroundColor: colors.light, boxShadow: `0 0 10px 3px ${color}` }
          : { backgroundColor: color, boxShadow: `0 0 8px ${applyOpacity(color, 0.6)}` },
      ]}
    />
  );
});

export const ClaimedBox = memo(function ClaimedBox({
  box,
  owner,
}: {
  box: BoxGridDot;
  owner: PlayerRole;
}) {
  const scale = useBoardScale();
  return (
    <Animated.View
      entering={ZoomIn.duration(TILE_DURATION_MS)}
      style={getCenteredStyle(getBoxCenter(box), TILE_SIZE, TILE_SIZE, scale)}
    >
      <PlayerTile player={owner} size={TILE_SIZE * scale} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({ line: { borderRadius: radii.pill } });
