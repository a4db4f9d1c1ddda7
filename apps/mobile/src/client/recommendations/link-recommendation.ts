import type { AccountContext } from '../account/account-context';

/** Overrides matching by card. An undefined `subjectConnectionId` detaches the recommendation. */
export function linkRecommendation(
  account: AccountContext,
  recommendationId: string,
  subjectConnectionId: string | undefined,
): Promise<void> {
  return account.records.recommendations.update(recommendationId, (recommendation) => ({
    ...recommendation,
    subjectConnectionId,
    isLinkManual: true,
  }));
}
