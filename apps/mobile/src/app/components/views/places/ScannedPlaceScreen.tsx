// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ScannedPlaceScreen() {
  return <Screen title="ScannedPlace">{null}</Screen>;
}
