import { useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { DeletedRecordScreen } from '../shared-records/DeletedRecordScreen';
import { EventDetail } from './EventDetail';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { eventId, tab = 'directory' } = route.params;
  const event = useRecord('events', eventId);
  if (event) return <EventDetail key={eventId} event={event} initialTab={tab} />;

  return (
    <DeletedRecordScreen
      title="This event was deleted"
      message="The people you met are still in Connections."
    />
  );
}
