import { filterConnectionsByEvent, type Connection } from '@wellmet/core';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/use-records';
import { useVisibleConnections } from '../connections/use-visible-connections';

/** The event's directory, in no particular order. */
export function useEventConnections(eventId: string): readonly Connection[] {
  const connections = useVisibleConnections();
  const meetups = useRecords('meetups');
  return useMemo(
    () => filterConnectionsByEvent(connections, meetups, eventId),
    [connections, meetups, eventId],
  );
}
