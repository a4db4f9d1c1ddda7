import {
  filterConnectionsByEvent,
  filterConnectionsByTag,
  sortConnections,
  type Connection,
  type ConnectionSortOrder,
  type EventRecord,
} from '@wellmet/core';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/use-records';

export interface ConnectionFilter {
  tag?: string;
  event?: Pick<EventRecord, 'id' | 'name'>;
}

export function useFilteredConnections(
  connections: readonly Connection[],
  { tag, event }: ConnectionFilter,
  sortOrder: ConnectionSortOrder,
): readonly Connection[] {
  const meetups = useRecords('meetups');
  const sorted = useMemo(() => sortConnections(connections, sortOrder), [connections, sortOrder]);
  return useMemo(() => {
    const tagged = tag ? filterConnectionsByTag(sorted, tag) : sorted;
    return event ? filterConnectionsByEvent(tagged, meetups, event.id) : tagged;
  }, [sorted, meetups, tag, event]);
}
