// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ScannedRoomScreen() {
  return <Screen title="ScannedRoom">{null}</Screen>;
}
