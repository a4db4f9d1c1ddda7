import { createConnectionSearch, indexConnections, type Connection } from '@wellmet/core';
import { useEffect, useMemo, useState } from 'react';
import { processInBatches } from '../../../../client/connections/process-in-batches';
import { useServices } from '../../../providers/contexts';

/**
 * Pass `query` and `setQuery` to a <SearchField>, and `results` and `resultsQuery` to a
 * <ConnectionList>. `connections` must keep its identity between renders.
 */
export function useConnectionSearch(connections: readonly Connection[]) {
  const { clock } = useServices();
  const [query, setQuery] = useState('');
  const [resultsQuery, setResultsQuery] = useState('');
  const getMatches = useMemo(() => createConnectionSearch(connections), [connections]);
  const results = useMemo(() => getMatches(resultsQuery), [getMatches, resultsQuery]);

  // The rows follow the field by one task, so queued keystrokes share one render. Not
  // useDeferredValue: FlashList mutates its layout during render, so it must not be interrupted.
  useEffect(() => clock.scheduleTimeout(() => setResultsQuery(query), 0), [clock, query]);
  useEffect(() => processInBatches(clock, connections, indexConnections), [clock, connections]);

  return { query, setQuery, results, resultsQuery };
}
