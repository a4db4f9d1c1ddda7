// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function PaywallScreen() {
  return <Screen title="Paywall">{null}</Screen>;
}
