// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ImportScreen() {
  return <Screen title="Import">{null}</Screen>;
}
