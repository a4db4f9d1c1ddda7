import { buildRoomEvent, findActiveEvent, hasEventEnded } from '@wellmet/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { saveRoomEvent, setJoinedRoom } from '../../../../client/events/room-membership';
import { useAsyncAction } from '../../../hooks/use-async-action';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { useProGate } from '../billing/use-pro-gate';
import { formatEventRange } from './describe-event';
import { useEventTime } from './use-event-time';
import { useIsInRoom } from './use-room';
import { VisibilityNotice } from './VisibilityNotice';

export function ScannedRoomScreen({ navigation, route }: ScreenProps<'ScannedRoom'>) {
  const room = route.params.payload;
  const account = useAccount();
  const runWithPro = useProGate();
  const { events, activeEvent, nowMs } = useEventTime();
  const isInRoom = useIsInRoom(room.roomId);
  const event = buildRoomEvent(events, room, nowMs);
  const pausedEvent =
    findActiveEvent([event], nowMs) && activeEvent?.id !== event.id ? activeEvent : undefined;

  const accept = useAsyncAction(async ({ isJoining }: { isJoining: boolean }) => {
    const eventId = await saveRoomEvent(account, room);
    if (isJoining) await setJoinedRoom(account, room.roomId);
    navigation.popTo('EventDetail', { eventId, tab: isJoining ? 'room' : 'directory' });
  });

  if (hasEventEnded(event, nowMs)) {
    return (
      <Screen title="Live room">
        <EmptyState
          icon={CalendarX}
          title={`${room.name} has ended`}
          message="Its room is closed. If the event is still on, ask for a new code."
        >
          <Button label="Scan another code" onPress={() => navigation.replace('Scanner')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Live room"
      footer={
        <>
          <Button
            label={isInRoom ? 'Open room' : 'Join room'}
            isLoading={accept.isRunning}
            onPress={() => runWithPro('events', () => accept.run({ isJoining: true }))}
          />
          {!isInRoom && (
            <Button
              variant="plain"
              label="Add event without joining"
              onPress={() => runWithPro('events', () => accept.run({ isJoining: false }))}
            />
          )}
        </>
      }
    >
      <EmptyState icon={RadioTower} title={room.name} message={formatEventRange(room, nowMs)} />
      <VisibilityNotice roomId={room.roomId} />
      {pausedEvent && (
        <AppText variant="caption" tone="muted" isCentered>
          {pausedEvent.name} pauses while this event is on.
        </AppText>
      )}
    </Screen>
  );
}
