import { RecommendationsScreen } from './RecommendationsScreen';
import { ScannedRecommendationScreen } from './ScannedRecommendationScreen';

export const RECOMMENDATIONS_SCREENS = {
  Recommendations: RecommendationsScreen,
  ScannedRecommendation: ScannedRecommendationScreen,
};
