import { createConnectionSearch, indexConnections, type Connection } from '@wellmet/core';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { processInBatches } from '../../../../client/connections/process-in-batches';
import { useServices } from '../../../providers/contexts';

/**
 * Pass `query` and `setQuery` to a <SearchField>, and `results` and `resultsQuery` to a
 * <ConnectionList>. `connections` must keep its identity between renders.
 */
export function useConnectionSearch(connections: readonly Connection[]) {
  const { clock } = useServices();
  const [query, setQuery] = useState('');
  // The field shows a keystroke first; the rows follow in a render that the next one can interrupt.
  const resultsQuery = useDeferredValue(query);
  const getMatches = useMemo(() => createConnectionSearch(connections), [connections]);
  const results = useMemo(() => getMatches(resultsQuery), [getMatches, resultsQuery]);

  useEffect(() => processInBatches(clock, connections, indexConnections), [clock, connections]);

  return { query, setQuery, results, resultsQuery };
}
