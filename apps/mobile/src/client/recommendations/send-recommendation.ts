import {
  createRecommendation,
  createSubjectCard,
  toIsoDateTime,
  type Connection,
  type Recommendation,
  type RecommendationPayload,
  type RecommendationTarget,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { isUserBlocked } from '../blocking/is-user-blocked';
import { getOwnProfile } from '../profile/own-profile';

interface NewRecommendation {
  subject: Connection;
  target: RecommendationTarget;
  reason: string;
}

/** Lists the recommendation as sent, and returns the payload for the target to scan. */
export async function sendRecommendation(
  account: AccountContext,
  { subject, target, reason }: NewRecommendation,
): Promise<RecommendationPayload> {
  const payload = createOwnPayload(account, {
    toUserId: target.peerUserId,
    subjectUserId: subject.peerUserId,
    subjectCard: createSubjectCard(subject.cardSnapshot),
    reason,
  });
  const createdAt = toIsoDateTime(account.services.clock.getNowMs());
  await account.records.recommendations.save({
    ...createRecommendation(payload, { direction: 'sent', createdAt }),
    subjectConnectionId: subject.id,
    toName: target.cardSnapshot.displayName,
  });
  return payload;
}

/** The payload of a sent recommendation; undefined once its target is deleted or blocked. */
export function getSentPayload(
  account: AccountContext,
  { direction, subjectUserId, subjectCard, reason }: Recommendation,
  target: Connection | undefined,
): RecommendationPayload | undefined {
  const toUserId = target?.peerUserId;
  if (direction !== 'sent' || !subjectCard || !toUserId || isUserBlocked(account, toUserId)) {
    return undefined;
  }
  return createOwnPayload(account, { toUserId, subjectUserId, subjectCard, reason });
}

function createOwnPayload(
  account: AccountContext,
  content: Omit<RecommendationPayload, 'type' | 'fromUserId' | 'fromName'>,
): RecommendationPayload {
  const fromName = getOwnProfile(account)?.displayName;
  if (fromName === undefined) throw new Error(`userId ${account.userId} has no profile`);
  return { type: 'recommendation', fromUserId: account.userId, fromName, ...content };
}
