import { CodedError, mergeEdit, toIsoDateTime, type CardFields } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/**
 * For a person without the app. Keeps what sync has changed since the editor loaded `initial`.
 * Rejects with `connectionDeleted` if sync has deleted the record.
 */
export async function editConnectionCard(
  account: AccountContext,
  connectionId: string,
  card: CardFields,
  initial?: CardFields,
): Promise<void> {
  const { connections } = account.records;
  await connections.update(connectionId, (connection) => ({
    ...connection,
    cardSnapshot: {
      ...connection.cardSnapshot,
      ...mergeEdit({ initial, edited: card, current: connection.cardSnapshot }),
      version: connection.cardSnapshot.version + 1,
      updatedAt: toIsoDateTime(account.services.clock.getNowMs()),
    },
  }));
  if (!connections.get(connectionId)) {
    throw new CodedError('connectionDeleted', `connectionId ${connectionId} does not exist`);
  }
}
