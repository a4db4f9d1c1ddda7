import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { EventDetail } from './EventDetail';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { eventId, tab = 'directory' } = route.params;
  const event = useRecord('events', eventId);
  if (event) return <EventDetail key={eventId} event={event} initialTab={tab} />;

  return (
    <Screen title="Event">
      <EmptyState
        icon={CalendarX}
        title="This event was deleted"
        message="The people you met are still in Connections."
      />
    </Screen>
  );
}
