import { BOX_GRID, type BoxGridLine } from '@wellmet/core';
import { Pressable, StyleSheet } from 'react-native';
import { colors, radii } from '../../../../theme';
import { useBoardScale } from '../../arcade/frame/GameBoard';
import { BOX_SIZE, getCenteredStyle, getLineCenter } from './box-layout';

const TARGET_SIZE = BOX_SIZE / Math.SQRT2;

interface LineButtonProps {
  line: BoxGridLine;
  isDrawn: boolean;
  isOwnTurn: boolean;
  onPress(): void;
}

/** A square with the line as its diagonal. These tile the board, so a tap picks the nearest line. */
export function LineButton({ line, isDrawn, isOwnTurn, onPress }: LineButtonProps) {
  const position = getCenteredStyle(getLineCenter(line), TARGET_SIZE, TARGET_SIZE, useBoardScale());
  return (
    <Pressable
      role="button"
      aria-label={`${describeLine(line)}: ${isDrawn ? 'drawn' : 'free'}`}
      android_disableSound
      disabled={isDrawn || !isOwnTurn}
      onPress={onPress}
      style={({ pressed }) => [position, styles.target, pressed && styles.pressed]}
    />
  );
}

function describeLine({ row, column, isHorizontal }: BoxGridLine): string {
  if (row === BOX_GRID.rowCount) return `Row ${row}, column ${column + 1}, bottom line`;
  if (column === BOX_GRID.columnCount) return `Row ${row + 1}, column ${column}, right line`;
  return `Row ${row + 1}, column ${column + 1}, ${isHorizontal ? 'top' : 'left'} line`;
}

const styles = StyleSheet.create({
  target: { transform: [{ rotate: '45deg' }] },
  pressed: { borderRadius: radii.small, backgroundColor: colors.borderStrong },
});
