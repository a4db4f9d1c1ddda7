// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function SandRakingScreen() {
  return <Screen title="SandRaking">{null}</Screen>;
}
