import { getEventStatus, sortEvents } from '@wellmet/core';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ScreenProps } from '../../../navigation/route-params';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import { RowList } from '../../ui/layout/RowList';
import { Screen } from '../../ui/layout/Screen';
import { useProGate } from '../billing/use-pro-gate';
import { EventRow } from './EventRow';
import { useEventTime } from './use-event-time';

export function EventsScreen({ navigation }: ScreenProps<'Events'>) {
  const runWithPro = useProGate();
  const { events, activeEvent, nowMs } = useEventTime();

  return (
    <Screen
      title="Event Mode"
      isScrollable={events.length === 0}
      footer={
        <>
          <Button
            icon={Plus}
            label="New event"
            onPress={() => runWithPro('events', () => navigation.navigate('EventEditor'))}
          />
          <Button
            variant="secondary"
            icon={RadioTower}
            label="Join with a room code"
            onPress={() => runWithPro('events', () => navigation.navigate('RoomCodeEntry'))}
          />
        </>
      }
    >
      {events.length === 0 ? (
        <EmptyState
          icon={CalendarRange}
          title="Going to an event?"
          message="While an event is on, everyone you meet is tagged with its name and added to your private directory."
        />
      ) : (
        <RowList
          data={sortEvents(events, nowMs)}
          keyExtractor={(event) => event.id}
          renderItem={({ item }) => (
            <EventRow
              event={item}
              status={getEventStatus(item, activeEvent, nowMs)}
              nowMs={nowMs}
            />
          )}
        />
      )}
    </Screen>
  );
}
