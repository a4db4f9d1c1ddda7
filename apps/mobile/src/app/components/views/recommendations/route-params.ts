import type { RecommendationPayload } from '@wellmet/core';

/** The ids of the connections that the user has picked so far. */
export type RecommendSelection = { subjectId?: string; targetId?: string };

export type RecommendationsParams = {
  Recommendations: undefined;
  RecommendationDetail: { recommendationId: string };
  LinkRecommendation: { recommendationId: string };
  Recommend: RecommendSelection;
  RecommendPicker: { field: keyof RecommendSelection; selection: RecommendSelection };
  RecommendationCode: { payload: RecommendationPayload };
  ScannedRecommendation: { payload: RecommendationPayload };
};
