import { createBleManagerDouble } from '@wellmet/dev/radio/doubles/ble-manager-double';
import type { DoubleOptions } from '@wellmet/dev/radio/doubles/double-options';
import { createGattServerDouble } from '@wellmet/dev/radio/doubles/gatt-server-double';
import { createBlePlxCentral } from '@wellmet/mobile/src/platform/bluetooth/ble-plx-central';
import { createGattServerPeripheral } from '@wellmet/mobile/src/platform/bluetooth/gatt-server-peripheral';

/** The production adapters of one simulated phone, over doubles of the two native libraries. */
export function createBluetoothAdapters(options: DoubleOptions) {
  const { radio, bluetooth } = options;
  const manager = createBleManagerDouble(options);
  const gattServer = createGattServerDouble(options);
  return {
    manager,
    gattServer,
    central: createBlePlxCentral(() => manager, bluetooth.central, radio.clock),
    peripheral: createGattServerPeripheral(gattServer, radio.clock),
  };
}
