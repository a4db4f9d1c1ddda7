import { requireGattServer } from '../../../modules/gatt-server';
import type { BluetoothPeripheral } from '../../client/services/bluetooth-peripheral';
import { createSystemClock } from '../system-clock';
import { createGattServerPeripheral } from './gatt-server-peripheral';

export function createBluetoothPeripheral(): BluetoothPeripheral {
  return createGattServerPeripheral(requireGattServer(), createSystemClock());
}
