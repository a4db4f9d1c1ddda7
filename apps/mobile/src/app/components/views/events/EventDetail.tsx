import { getEventStatus, sortConnections, toRoomDetails, type EventRecord } from '@wellmet/core';
import { useMemo, useState } from 'react';
import { useIsOnline } from '../../../hooks/use-is-online';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { getSelectionScreenProps } from '../connections/selection-screen-props';
import { useConnectionSearch } from '../connections/use-connection-search';
import { useConnectionSelection } from '../connections/use-connection-selection';
import { DirectoryActions } from './DirectoryActions';
import { EventDirectory } from './EventDirectory';
import { EventMenu } from './EventMenu';
import { EventSummary } from './EventSummary';
import { RoomAttendees } from './RoomAttendees';
import { RoomJoinPrompt } from './RoomJoinPrompt';
import { RoomOfflineNotice } from './RoomOfflineNotice';
import type { EventTab } from './route-params';
import { useEventConnections } from './use-event-connections';
import { useEventTime } from './use-event-time';
import { useIsInRoom, useRoomState } from './use-room';

const TAB_OPTIONS = [
  { value: 'directory', label: 'Directory' },
  { value: 'room', label: 'Live room' },
] as const;

export function EventDetail({ event, initialTab }: { event: EventRecord; initialTab: EventTab }) {
  const { activeEvent, nowMs } = useEventTime();
  const status = getEventStatus(event, activeEvent, nowMs);
  const hasEnded = status === 'ended';

  const eventConnections = useEventConnections(event.id);
  const connections = useMemo(
    () => sortConnections(eventConnections, 'recent'),
    [eventConnections],
  );
  const search = useConnectionSearch(connections);
  const selection = useConnectionSelection(connections);
  const selectionProps = getSelectionScreenProps(selection, search.results);
  // A search or a selection gets the height of the summary and the tabs.
  const isBrowsing = !selectionProps && search.query === '';

  const [tab, setTab] = useState(initialTab);
  const isRoomTab = tab === 'room' && !hasEnded;
  const isOnline = useIsOnline();
  const isInRoom = useIsInRoom(event.roomId);
  // A selection made in the offline directory keeps the room from replacing that directory.
  const isRoomShown = isRoomTab && !selectionProps;
  const roomState = useRoomState(isRoomShown && isInRoom ? event.roomId : undefined);

  function renderContent() {
    if (!isRoomShown || !isOnline || roomState?.status === 'offline') {
      return (
        <EventDirectory
          event={event}
          hasEnded={hasEnded}
          connections={connections}
          search={search}
          selection={selection}
          notice={isRoomTab && <RoomOfflineNotice />}
        />
      );
    }
    if (!event.roomId || !isInRoom) return <RoomJoinPrompt event={event} />;
    if (!roomState) return <EmptyState isLoading title="Opening the room" />;
    return (
      <RoomAttendees
        room={toRoomDetails(event.roomId, event)}
        entries={roomState.entries}
        query={search.query}
        onQueryChange={search.setQuery}
      />
    );
  }

  return (
    <Screen
      title="Event"
      headerRight={<EventMenu event={event} hasEnded={hasEnded} />}
      {...selectionProps}
      footer={selectionProps && <DirectoryActions selection={selection} />}
      isScrollable={false}
    >
      {isBrowsing && <EventSummary event={event} status={status} nowMs={nowMs} />}
      {isBrowsing && !hasEnded && (
        <SegmentedControl<EventTab> options={TAB_OPTIONS} value={tab} onChange={setTab} />
      )}
      {renderContent()}
    </Screen>
  );
}
