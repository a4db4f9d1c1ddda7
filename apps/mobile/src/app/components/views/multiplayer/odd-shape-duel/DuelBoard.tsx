import { getCorrectReactionMs, getDuelRoundWinner, type PlayerRole } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import type { DuelRoundState } from '../../../../../client/multiplayer/duel-rounds';
import { colors } from '../../../../theme';
import { playerColors } from '../../../../theme/two-player-colors';
import { useBoardScale } from '../../arcade/frame/GameBoard';
import { DuelCountdown } from './DuelCountdown';
import { SHAPE_VARIANTS } from './shape-variants';
import { ShapeButton } from './ShapeButton';

export const DUEL_BOARD_SIZE = { width: 300, height: 370 };

interface DuelBoardProps extends DuelRoundState {
  ownRole: PlayerRole;
  onTapCell(cellIndex: number): void;
}

export function DuelBoard({
  phase,
  round,
  remainingTickCount,
  ownRole,
  onTapCell,
}: DuelBoardProps) {
  const scale = useBoardScale();
  const { family, columnCount, rowCount, cells, oddCellIndex } = round.grid;
  const width = (DUEL_BOARD_SIZE.width * scale) / columnCount;
  const height = (DUEL_BOARD_SIZE.height * scale) / rowCount;

  const isCountdown = phase === 'countdown';
  const isScored = phase === 'reveal' || phase === 'finished';
  const isOddShapeRevealed = isScored || getCorrectReactionMs(round, ownRole) !== null;
  const winner = isScored ? getDuelRoundWinner(round) : null;
  const highlightColor = winner ? playerColors[winner].solid : colors.light;

  return (
    <>
      {/* Mounted during the countdown, so that mounting it is no part of the reaction time. */}
      <View
        // Flattening this view at opacity 1 would reattach every shape, which Android then redraws.
        collapsable={false}
        aria-hidden={isCountdown}
        style={[StyleSheet.absoluteFill, isCountdown && styles.hidden]}
      >
        {cells.map((cell, index) => {
          const row = Math.floor(index / columnCount);
          const column = index % columnCount;
          const { description } = SHAPE_VARIANTS[family][cell.variantIndex];
          const isHighlighted = isOddShapeRevealed && index === oddCellIndex;
          return (
            <ShapeButton
              key={index}
              family={family}
              cell={cell}
              label={`Row ${row + 1}, column ${column + 1}: ${description}`}
              frame={{ left: column * width, top: row * height, width, height }}
              highlightColor={isHighlighted ? highlightColor : undefined}
              isDimmed={(isScored || phase === 'wait') && !isHighlighted}
              isWrongTap={index === round.taps[ownRole]?.cellIndex && index !== oddCellIndex}
              isDisabled={phase !== 'search'}
              onTap={() => onTapCell(index)}
            />
          );
        })}
      </View>
      {isCountdown && <DuelCountdown remainingTickCount={remainingTickCount} />}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
