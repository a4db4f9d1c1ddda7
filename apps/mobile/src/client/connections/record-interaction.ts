import { toIsoDateTime } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/** Sets `lastInteractionAt`, unless the connection already has a later one. */
export function recordInteraction(
  account: AccountContext,
  connectionId: string,
  interactionAt = toIsoDateTime(account.services.clock.getNowMs()),
): Promise<void> {
  return account.records.connections.update(connectionId, (connection) =>
    interactionAt > connection.lastInteractionAt
      ? { ...connection, lastInteractionAt: interactionAt }
      : connection,
  );
}
