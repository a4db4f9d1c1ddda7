import { CodedError, toIsoDateTime, type CardFields } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/** For a person without the app. Rejects with `connectionDeleted` if sync has deleted the record. */
export async function editConnectionCard(
  account: AccountContext,
  connectionId: string,
  card: CardFields,
): Promise<void> {
  const { connections } = account.records;
  if (!connections.get(connectionId)) {
    throw new CodedError('connectionDeleted', `connectionId ${connectionId} does not exist`);
  }
  await connections.update(connectionId, (connection) => ({
    ...connection,
    cardSnapshot: {
      ...connection.cardSnapshot,
      ...card,
      version: connection.cardSnapshot.version + 1,
      updatedAt: toIsoDateTime(account.services.clock.getNowMs()),
    },
  }));
}
