// SCAFFOLD
import type { BluetoothCentral } from '@wellmet/mobile/src/client/services/bluetooth-central';
import type { BluetoothPeripheral } from '@wellmet/mobile/src/client/services/bluetooth-peripheral';
import type { Radio } from './radio';

export function createSimulatedBluetooth(_radio: Radio) {
  return { central: {} as BluetoothCentral, peripheral: {} as BluetoothPeripheral };
}
