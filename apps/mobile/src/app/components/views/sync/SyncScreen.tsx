// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function SyncScreen() {
  return <Screen title="Sync">{null}</Screen>;
}
