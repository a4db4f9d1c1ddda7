// SCAFFOLD
import type { BluetoothCentral } from '../../client/services/bluetooth-central';

export function createBluetoothCentral(): BluetoothCentral {
  return {} as BluetoothCentral;
}
