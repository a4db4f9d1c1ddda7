// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function GamePairingScreen() {
  return <Screen title="GamePairing">{null}</Screen>;
}
