import type { HeatmapDay } from '@wellmet/core';
import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import { IconButton } from '../../ui/buttons/IconButton';
import { AppText } from '../../ui/elements/AppText';
import { GlassCard } from '../../ui/elements/GlassCard';
import { DayPeople } from './DayPeople';
import { describeActivity } from './describe-activity';
import { Heatmap } from './Heatmap';

/** A heatmap cell is smaller than a fingertip, so two full-size buttons also step between days. */
export function ActivityCard({ weeks, nowMs }: { weeks: readonly HeatmapDay[][]; nowMs: number }) {
  const [selectedStartMs, setSelectedStartMs] = useState<number>();
  const days = weeks.flat();
  const activeDays = days.filter((day) => day.connections.size > 0 && day.startMs <= nowMs);
  const selectedDay = days.find((day) => day.startMs === selectedStartMs) ?? activeDays.at(-1);
  const earlierDay = selectedDay && activeDays.findLast((day) => day.startMs < selectedDay.startMs);
  const laterDay = selectedDay && activeDays.find((day) => day.startMs > selectedDay.startMs);
  const selectDay = (day: HeatmapDay | undefined) => setSelectedStartMs(day?.startMs);

  return (
    <GlassCard style={styles.card}>
      <View>
        <AppText role="heading" variant="subheading">
          Last 6 months
        </AppText>
        <AppText variant="small" tone="muted">
          {activeDays.length > 0
            ? describeActivity(activeDays)
            : 'Each card you swap and meetup you log lights up a day.'}
        </AppText>
      </View>
      <Heatmap
        weeks={weeks}
        selectedDay={selectedDay}
        nowMs={nowMs}
        onSelectDay={setSelectedStartMs}
      />
      {selectedDay && (
        <>
          <View style={styles.stepper}>
            <IconButton
              icon={ChevronLeft}
              label="Previous active day"
              isDisabled={!earlierDay}
              onPress={() => selectDay(earlierDay)}
            />
            <View aria-live="polite" style={styles.daySummary}>
              <AppText variant="smallStrong" isCentered>
                {format(selectedDay.startMs, 'EEE, MMM d')}
              </AppText>
              <AppText variant="caption" tone="muted" isCentered>
                {describeActivity([selectedDay])}
              </AppText>
            </View>
            <IconButton
              icon={ChevronRight}
              label="Next active day"
              isDisabled={!laterDay}
              onPress={() => selectDay(laterDay)}
            />
          </View>
          <DayPeople key={selectedDay.startMs} day={selectedDay} />
        </>
      )}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  daySummary: { flex: 1 },
});
