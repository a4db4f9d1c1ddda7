import { BOX_GRID_BOXES, BOX_GRID_DOTS, BOX_GRID_LINES, type BoxClaim } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii } from '../../../../theme';
import { boxClaimColors, playerColors } from '../../../../theme/two-player-colors';
import { BoardLayer } from '../../arcade/art/BoardLayer';
import { Stroke } from '../../arcade/art/Stroke';
import { createDotsPath } from '../../arcade/art/svg-paths';
import { BOX_BOARD_SIZE, BOX_SIZE, getDotPosition } from './box-layout';
import { ClaimedBox, DrawnLine } from './box-sprites';
import { LineButton } from './LineButton';

const DOTS_PATH = createDotsPath(BOX_GRID_DOTS.map(getDotPosition));
const GUIDES_PATH = BOX_GRID_LINES.map((line) => {
  const { x, y } = getDotPosition(line);
  return `M${x} ${y}${line.isHorizontal ? 'h' : 'v'}${BOX_SIZE}`;
}).join('');

interface BoxClaimBoardProps {
  game: BoxClaim;
  isOwnTurn: boolean;
  onDrawLine(lineIndex: number): void;
}

export function BoxClaimBoard({ game, isOwnTurn, onDrawLine }: BoxClaimBoardProps) {
  const turnColor = applyOpacity(playerColors[game.currentPlayer].solid, 0.55);
  return (
    <>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.panel,
          isOwnTurn && { borderColor: turnColor, boxShadow: `0 0 18px ${turnColor}` },
        ]}
      />
      <BoardLayer {...BOX_BOARD_SIZE}>
        <Stroke
          d={GUIDES_PATH}
          color={boxClaimColors.draftingLine}
          width={1.6}
          opacity={isOwnTurn ? 0.6 : 0.25}
          strokeDasharray="1 5"
        />
      </BoardLayer>
      {BOX_GRID_BOXES.map((box, index) => {
        const owner = game.boxOwners[index];
        return owner && <ClaimedBox key={index} box={box} owner={owner} />;
      })}
      {BOX_GRID_LINES.map((line, index) => {
        const owner = game.lineOwners[index];
        const isLatest = index === game.lastLineIndex;
        return owner && <DrawnLine key={index} line={line} owner={owner} isLatest={isLatest} />;
      })}
      <BoardLayer {...BOX_BOARD_SIZE}>
        <Stroke d={DOTS_PATH} color={boxClaimColors.tileMark} width={16} />
        <Stroke d={DOTS_PATH} color={colors.light} width={11} />
      </BoardLayer>
      {BOX_GRID_LINES.map((line, index) => (
        <LineButton
          key={index}
          line={line}
          isDrawn={game.lineOwners[index] !== null}
          isOwnTurn={isOwnTurn}
          onPress={() => onDrawLine(index)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: applyOpacity(boxClaimColors.tileMark, 0.85),
  },
});
