import {
  CodedError,
  createRecommendation,
  toIsoDateTime,
  type RecommendationPayload,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { isUserBlocked } from '../blocking/is-user-blocked';

type RecommendationRefusal = 'senderBlocked' | 'wrongTarget';

/** Returns undefined when the user may see and keep `payload`. */
export function findRecommendationRefusal(
  account: AccountContext,
  { fromUserId, toUserId }: RecommendationPayload,
): RecommendationRefusal | undefined {
  if (isUserBlocked(account, fromUserId)) return 'senderBlocked';
  return toUserId === account.userId ? undefined : 'wrongTarget';
}

/** Writes no connection, and nothing for a repeated code. Rejects with a RecommendationRefusal. */
export async function receiveRecommendation(
  account: AccountContext,
  payload: RecommendationPayload,
): Promise<void> {
  const refusal = findRecommendationRefusal(account, payload);
  if (refusal) {
    const { fromUserId, toUserId } = payload;
    throw new CodedError(refusal, `refused fromUserId ${fromUserId}, toUserId ${toUserId}`);
  }
  const { recommendations } = account.records;
  const createdAt = toIsoDateTime(account.services.clock.getNowMs());
  const recommendation = createRecommendation(payload, { direction: 'received', createdAt });
  if (!recommendations.get(recommendation.id)) await recommendations.save(recommendation);
}
