import { useNavigation } from '@react-navigation/native';
import type { EventRecord } from '@wellmet/core';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../../../theme';
import { PressableScale } from '../../ui/buttons/PressableScale';
import { AppText } from '../../ui/elements/AppText';
import { describeEventTime } from './describe-event';
import { useEventConnections } from './use-event-connections';
import { useEventTime } from './use-event-time';
import { useIsInRoom } from './use-room';

/** Shown on Home while an event is running. */
export function EventBanner() {
  const { activeEvent, nowMs } = useEventTime();
  return activeEvent ? <ActiveEventBanner event={activeEvent} nowMs={nowMs} /> : null;
}

function ActiveEventBanner({ event, nowMs }: { event: EventRecord; nowMs: number }) {
  const navigation = useNavigation();
  const metCount = useEventConnections(event.id).length;
  const isInRoom = useIsInRoom(event.roomId);
  const StatusIcon = isInRoom ? RadioTower : CalendarRange;
  const statusText = isInRoom ? 'In the live room' : describeEventTime(event, 'running', nowMs);
  const summary = metCount > 0 ? `${statusText} · ${metCount} met` : statusText;

  return (
    <PressableScale
      aria-label={`Event Mode is on: ${event.name}`}
      accessibilityHint={summary}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.banner}
    >
      <StatusIcon size={sizes.icon} color={colors.textSuccess} />
      <View style={styles.text}>
        <AppText variant="smallStrong" numberOfLines={1}>
          {event.name}
        </AppText>
        <AppText variant="caption" tone="success">
          {summary}
        </AppText>
      </View>
      <ChevronRight size={sizes.icon} color={colors.textMuted} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  // Shorter than a <ListRow>, to leave Home's height to the bubbles.
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    marginBottom: -spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: applyOpacity(colors.textSuccess, 0.4),
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
});
