import { getHeatmapBucket, type HeatmapDay } from '@wellmet/core';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatDate } from '../../../formatting/dates';
import { colors } from '../../../theme';
import { describeActivity } from './describe-activity';

export const CELL_RADIUS = 2;
const CELL_MARGIN = 1;

interface HeatmapCellProps extends Omit<HeatmapDay, 'connections'> {
  color: string;
  isSelected: boolean;
  onSelect(startMs: number): void;
}

export const HeatmapCell = memo(function HeatmapCell({
  color,
  isSelected,
  onSelect,
  ...day
}: HeatmapCellProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${formatDate(day.startMs)}: ${describeActivity([day])}`}
      // Otherwise a screen reader would stop at up to 182 empty days.
      aria-hidden={getHeatmapBucket(day) === '0'}
      onPress={() => onSelect(day.startMs)}
      hitSlop={CELL_MARGIN}
      style={[styles.cell, { backgroundColor: color }]}
    >
      {isSelected && <View style={styles.selectionRing} />}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { aspectRatio: 0.75, margin: CELL_MARGIN, borderRadius: CELL_RADIUS },
  selectionRing: {
    position: 'absolute',
    inset: -2.5,
    borderRadius: 2 * CELL_RADIUS,
    borderWidth: 1.5,
    borderColor: colors.light,
  },
});
