// SCAFFOLD
import type { BluetoothPeripheral } from '../../client/services/bluetooth-peripheral';

export function createBluetoothPeripheral(): BluetoothPeripheral {
  return {} as BluetoothPeripheral;
}
