import type { Connection } from '@wellmet/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { MergePair } from '../../../../client/connections/merge-connections';
import { DECLINED_MERGES, findMergePairs } from '../../../../client/connections/merge-offers';
import { useLocalValue } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';

/** The first merge with `connection` that the user has neither made nor declined. */
export function useMergeOffer({ id, cardSnapshot, blocked }: Connection): MergePair | undefined {
  const account = useAccount();
  const { connections } = account.records;
  const declinedPairs = useLocalValue(DECLINED_MERGES);
  const [pairs, setPairs] = useState<MergePair[]>([]);

  // Depends on the card and not on the record, so that saving a note does not repeat the search.
  useEffect(() => {
    const connection = connections.get(id);
    if (!connection) return;
    const cancelSearch = findMergePairs(account, connection, (pair) =>
      setPairs((foundPairs) => [...foundPairs, pair]),
    );
    return () => {
      cancelSearch();
      setPairs([]);
    };
  }, [account, connections, id, cardSnapshot, blocked]);

  return useStore(connections.store, () =>
    pairs.find(
      ({ targetId, sourceId }) =>
        connections.get(targetId) &&
        connections.get(sourceId) &&
        !declinedPairs.some((pair) => pair.targetId === targetId && pair.sourceId === sourceId),
    ),
  );
}
