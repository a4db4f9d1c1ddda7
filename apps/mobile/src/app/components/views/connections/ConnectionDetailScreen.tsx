// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ConnectionDetailScreen() {
  return <Screen title="ConnectionDetail">{null}</Screen>;
}
