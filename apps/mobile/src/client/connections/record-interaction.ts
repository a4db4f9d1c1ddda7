import { toIsoDateTime, type Connection } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/** Returns `connection` itself when it already has a later `lastInteractionAt`. */
export function applyInteraction(connection: Connection, interactionAt: string): Connection {
  return interactionAt > connection.lastInteractionAt
    ? { ...connection, lastInteractionAt: interactionAt }
    : connection;
}

/** Sets `lastInteractionAt`, unless the connection already has a later one. */
export function recordInteraction(
  account: AccountContext,
  connectionId: string,
  interactionAt = toIsoDateTime(account.services.clock.getNowMs()),
): Promise<void> {
  return account.records.connections.update(connectionId, (connection) =>
    applyInteraction(connection, interactionAt),
  );
}
