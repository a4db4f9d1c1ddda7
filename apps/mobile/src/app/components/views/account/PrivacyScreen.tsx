// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function PrivacyScreen() {
  return <Screen title="Privacy">{null}</Screen>;
}
