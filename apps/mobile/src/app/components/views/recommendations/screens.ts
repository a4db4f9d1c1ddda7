import { LinkRecommendationScreen } from './LinkRecommendationScreen';
import { RecommendationCodeScreen } from './RecommendationCodeScreen';
import { RecommendationDetailScreen } from './RecommendationDetailScreen';
import { RecommendationsScreen } from './RecommendationsScreen';
import { RecommendPickerScreen } from './RecommendPickerScreen';
import { RecommendScreen } from './RecommendScreen';
import { ScannedRecommendationScreen } from './ScannedRecommendationScreen';

export const RECOMMENDATIONS_SCREENS = {
  Recommendations: RecommendationsScreen,
  RecommendationDetail: RecommendationDetailScreen,
  LinkRecommendation: LinkRecommendationScreen,
  Recommend: RecommendScreen,
  RecommendPicker: RecommendPickerScreen,
  RecommendationCode: RecommendationCodeScreen,
  ScannedRecommendation: ScannedRecommendationScreen,
};
