// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function MyQrScreen() {
  return <Screen title="MyQr">{null}</Screen>;
}
