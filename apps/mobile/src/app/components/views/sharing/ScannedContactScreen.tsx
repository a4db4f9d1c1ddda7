// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ScannedContactScreen() {
  return <Screen title="ScannedContact">{null}</Screen>;
}
