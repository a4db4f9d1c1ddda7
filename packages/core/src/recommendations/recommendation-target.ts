import type { Connection } from '../connections/connection';

export type RecommendationTarget = Connection & { peerUserId: string };

/** A code names its target by user id, so a person without the app cannot be one. */
export function isRecommendationTarget(
  connection: Connection,
  subjectConnectionId: string | undefined,
): connection is RecommendationTarget {
  return connection.peerUserId !== undefined && connection.id !== subjectConnectionId;
}
