import { getConnectionId, toIsoDateTime } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

// The block record is what the app enforces, so it is written first and deleted last.

/** Keeps the connection, if there is one, with its card and notes. */
export async function blockUser(
  account: AccountContext,
  { peerUserId, displayName }: { peerUserId: string; displayName: string },
): Promise<void> {
  const id = getConnectionId(peerUserId);
  const createdAt = toIsoDateTime(account.services.clock.getNowMs());
  await account.records.blocks.save({ id, peerUserId, displayName, createdAt });
  await setConnectionBlocked(account, id, true);
}

export async function unblockUser(account: AccountContext, peerUserId: string): Promise<void> {
  const id = getConnectionId(peerUserId);
  await setConnectionBlocked(account, id, false);
  await account.records.blocks.delete(id);
}

function setConnectionBlocked(account: AccountContext, connectionId: string, blocked: boolean) {
  return account.records.connections.update(connectionId, (connection) =>
    connection.blocked === blocked ? connection : { ...connection, blocked },
  );
}
