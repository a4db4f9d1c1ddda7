// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ScannedRecommendationScreen() {
  return <Screen title="ScannedRecommendation">{null}</Screen>;
}
