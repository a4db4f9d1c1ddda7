import { useNavigation } from '@react-navigation/native';
import type { EventRecord, EventStatus } from '@wellmet/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Pause from 'lucide-react-native/icons/pause';
import { AppText } from '../../ui/elements/AppText';
import { IconBadge } from '../../ui/elements/IconBadge';
import { ListRow } from '../../ui/elements/ListRow';
import { describeEventTime, formatPeopleCount } from './describe-event';
import { useEventConnections } from './use-event-connections';

const STATUS_ICONS = {
  running: CalendarRange,
  paused: Pause,
  upcoming: CalendarClock,
  ended: CalendarCheck,
};

interface EventRowProps {
  event: EventRecord;
  status: EventStatus;
  nowMs: number;
}

export function EventRow({ event, status, nowMs }: EventRowProps) {
  const navigation = useNavigation();
  const metCount = useEventConnections(event.id).length;
  const timeText = describeEventTime(event, status, nowMs);
  const metText = `${formatPeopleCount(metCount)} met`;
  const tone = status === 'running' ? 'success' : 'muted';

  return (
    <ListRow
      aria-label={event.name}
      accessibilityHint={`${timeText}. ${metText}`}
      leading={<IconBadge icon={STATUS_ICONS[status]} tone={tone} />}
      title={event.name}
      maxLineCount={2}
      hasChevron
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <AppText variant="small" tone={tone}>
        {timeText}
      </AppText>
      {metCount > 0 && (
        <AppText variant="caption" tone="muted">
          {metText}
        </AppText>
      )}
    </ListRow>
  );
}
