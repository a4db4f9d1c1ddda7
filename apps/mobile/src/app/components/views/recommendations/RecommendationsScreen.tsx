// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function RecommendationsScreen() {
  return <Screen title="Recommendations">{null}</Screen>;
}
