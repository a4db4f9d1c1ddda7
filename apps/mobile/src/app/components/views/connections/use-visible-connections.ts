import { excludeBlockedConnections, type Connection } from '@wellmet/core';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/use-records';

/** Every connection except blocked people, in no particular order. */
export function useVisibleConnections(): readonly Connection[] {
  const connections = useRecords('connections');
  const blocks = useRecords('blocks');
  return useMemo(() => excludeBlockedConnections(connections, blocks), [connections, blocks]);
}
