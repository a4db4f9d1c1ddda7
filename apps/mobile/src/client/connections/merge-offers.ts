import { createContactMatcher, findMatchCandidates, type Connection } from '@wellmet/core';
import { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import type { Unsubscribe } from '../services/subscription';
import { defineLocalValue } from '../storage/local-values';
import type { MergePair } from './merge-connections';
import { processInBatches } from './process-in-batches';

export const DECLINED_MERGES = defineLocalValue<MergePair[]>(
  'declinedMerges',
  z.array(z.object({ targetId: z.string(), sourceId: z.string() })),
  [],
);

/**
 * Calls `onMatch` for each pair of a person with the app and one without it that includes
 * `connection` and shares an email, phone or profile. The result cancels the search.
 */
export function findMergePairs(
  account: AccountContext,
  connection: Connection,
  onMatch: (pair: MergePair) => void,
): Unsubscribe {
  const hasApp = connection.peerUserId !== undefined;
  const matcher = createContactMatcher([connection]);
  const candidates = account.records.connections
    .getAll()
    .filter(({ peerUserId, blocked }) => (peerUserId !== undefined) !== hasApp && !blocked);

  // A merge into a blocked person would hide the other card from the list.
  return processInBatches(account.services.clock, connection.blocked ? [] : candidates, (batch) => {
    for (const candidate of findMatchCandidates(batch, connection.cardSnapshot)) {
      const [target, source] = hasApp ? [connection, candidate] : [candidate, connection];
      // An empty displayName matches any. A typed name can be a nickname, whereas an import can
      // hold many colleagues with one phone number.
      const card = candidate.cardSnapshot;
      if (
        matcher.findMatch(source.creationSource === 'import' ? card : { ...card, displayName: '' })
      ) {
        onMatch({ targetId: target.id, sourceId: source.id });
      }
    }
  });
}

export function declineMerge(account: AccountContext, pair: MergePair): Promise<void> {
  return account.localValues.update(DECLINED_MERGES, (pairs) => [...pairs, pair]);
}
