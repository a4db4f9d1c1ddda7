// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ScanConfirmScreen() {
  return <Screen title="ScanConfirm">{null}</Screen>;
}
