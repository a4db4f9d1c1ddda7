// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ScannedExchangeScreen() {
  return <Screen title="ScannedExchange">{null}</Screen>;
}
