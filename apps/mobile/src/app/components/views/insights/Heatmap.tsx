import { getHeatmapBucket, HEATMAP_BUCKETS, type HeatmapDay } from '@wellmet/core';
import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { useCardTheme } from '../../../providers/contexts';
import { spacing, textVariants } from '../../../theme';
import { getHeatmapColors } from '../../../theme/heatmap-colors';
import { AppText } from '../../ui/elements/AppText';
import { CELL_RADIUS, HeatmapCell } from './HeatmapCell';

/** The width of a month's label. */
const LABEL_WEEK_COUNT = 3;

interface HeatmapProps {
  weeks: readonly HeatmapDay[][];
  selectedDay: HeatmapDay | undefined;
  nowMs: number;
  onSelectDay(startMs: number): void;
}

export function Heatmap({ weeks, selectedDay, nowMs, onSelectDay }: HeatmapProps) {
  const bucketColors = getHeatmapColors(useCardTheme().accent);

  function renderDay(day: HeatmapDay) {
    return (
      <HeatmapCell
        key={day.startMs}
        startMs={day.startMs}
        newConnectionCount={day.newConnectionCount}
        meetupCount={day.meetupCount}
        color={bucketColors[getHeatmapBucket(day)]}
        isSelected={day === selectedDay}
        onSelect={onSelectDay}
      />
    );
  }

  return (
    <View style={styles.heatmap}>
      <MonthLabels weeks={weeks} nowMs={nowMs} />
      <View style={styles.grid}>
        {weeks.map((days, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {days.filter((day) => day.startMs <= nowMs).map(renderDay)}
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        {HEATMAP_BUCKETS.map((bucket) => (
          <View key={bucket} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: bucketColors[bucket] }]} />
            <AppText variant="caption" tone="muted">
              {bucket}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Each label starts at the week that holds the first of its month, or as near as it fits. */
function MonthLabels({ weeks, nowMs }: Pick<HeatmapProps, 'weeks' | 'nowMs'>) {
  return (
    <View style={styles.months}>
      {weeks.map((days, weekIndex) => {
        const firstDay = days.find(({ startMs }) => new Date(startMs).getDate() === 1);
        if (!firstDay || firstDay.startMs > nowMs) return null;
        const isWithinGrid = weekIndex + LABEL_WEEK_COUNT <= weeks.length;
        return (
          <AppText
            key={weekIndex}
            variant="caption"
            tone="muted"
            allowFontScaling={false}
            style={[
              styles.month,
              isWithinGrid ? { left: `${(100 * weekIndex) / weeks.length}%` } : { right: 0 },
            ]}
          >
            {format(firstDay.startMs, 'MMM')}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  heatmap: { gap: spacing.xs },
  months: { height: textVariants.caption.lineHeight },
  month: { position: 'absolute' },
  grid: { flexDirection: 'row' },
  week: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: CELL_RADIUS },
});
