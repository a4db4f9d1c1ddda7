import { computePhotoId, getCardPeerUserId, parseJson, receivedProfileSchema } from '@wellmet/core';
import { applyNewerCard } from '../exchange/apply-newer-card';
import { hasConnectionPhoto, saveConnectionPhoto } from '../exchange/connection-photo';
import type { SyncRun } from './sync-run';
import { getSyncState, updateSyncState } from './sync-state';

/** Each check costs two reads: the card, and the rules' lookup of the reader. */
const MAX_CARD_CHECKS_PER_SYNC = 20;

/** Applies the connection's published card if it is newer than the saved one. */
export async function refreshCloudCard(run: SyncRun, connectionId: string): Promise<void> {
  const { account } = run;
  const { connections } = account.records;
  const peerUserId = getCardPeerUserId(connections.get(connectionId));
  if (!peerUserId) return;
  const card = await run.getCloud().fetchCard(peerUserId);
  const profile = card && receivedProfileSchema.safeParse(parseJson(card.json)).data;
  if (!profile) return;

  const { photoId } = card;
  await applyNewerCard(account, connectionId, { profile, photoId });
  const connection = connections.get(connectionId);
  if (!photoId || connection?.cardSnapshot.version !== profile.version) return;
  if (hasConnectionPhoto(account, connection, photoId)) return;

  const photoBytes = await run.getCloud().fetchCardPhoto(peerUserId);
  if (photoBytes && computePhotoId(photoBytes) === photoId) {
    await saveConnectionPhoto(account, connectionId, photoBytes);
  }
}

/** Checks the next few connections in id order, so that successive syncs cover all of them. */
export async function refreshNextCloudCards(run: SyncRun): Promise<void> {
  const { account } = run;
  const { cardCursor = '' } = getSyncState(account);
  const allIds = account.records.connections
    .getAll()
    .flatMap((connection) => (getCardPeerUserId(connection) ? connection.id : []))
    .sort();
  const nextIds = [
    ...allIds.filter((id) => id > cardCursor),
    ...allIds.filter((id) => id <= cardCursor),
  ].slice(0, MAX_CARD_CHECKS_PER_SYNC);

  await Promise.all(nextIds.map((id) => refreshCloudCard(run, id)));
  await updateSyncState(account, { cardCursor: nextIds.at(-1) });
}
