import type { Connection } from '../connections/connection';

/** A peer supplies its own user id, and an id that is no valid path would fail a whole upload. */
const CLOUD_USER_ID_PATTERN = /^[A-Za-z0-9][\w-]{0,127}$/;

/** The user with whom cards are shared through the cloud, if `connection` has one. */
export function getCardPeerUserId(connection: Connection | undefined): string | undefined {
  if (!connection?.peerUserId || connection.blocked) return undefined;
  return CLOUD_USER_ID_PATTERN.test(connection.peerUserId) ? connection.peerUserId : undefined;
}
