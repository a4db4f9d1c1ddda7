// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function InsightsScreen() {
  return <Screen title="Insights">{null}</Screen>;
}
