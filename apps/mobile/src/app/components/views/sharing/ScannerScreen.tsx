// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ScannerScreen() {
  return <Screen title="Scanner">{null}</Screen>;
}
