import { BleManager } from 'react-native-ble-plx';
import { requireGattServer } from '../../../modules/gatt-server';
import type { BluetoothCentral } from '../../client/services/bluetooth-central';
import type { Permission } from '../../client/services/permission';
import { toPermissionStatus } from '../expo-permission';
import { createSystemClock } from '../system-clock';
import { createBlePlxCentral } from './ble-plx-central';

export function createBluetoothCentral(): BluetoothCentral {
  // ble-plx has no permission API, so the gatt-server module provides it for both roles.
  const gattServer = requireGattServer();
  const permission: Permission = {
    getPermission: async () => toPermissionStatus(await gattServer.getPermission()),
    requestPermission: async () => toPermissionStatus(await gattServer.requestPermission()),
  };
  return createBlePlxCentral(() => new BleManager(), permission, createSystemClock());
}
