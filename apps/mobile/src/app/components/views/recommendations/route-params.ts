import type { QrPayload } from '@wellmet/core';

export type RecommendationsParams = {
  Recommendations: undefined;
  ScannedRecommendation: { payload: Extract<QrPayload, { type: 'recommendation' }> };
};
