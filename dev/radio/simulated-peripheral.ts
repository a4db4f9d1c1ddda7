import type { BluetoothPeripheral } from '@wellmet/mobile/src/client/services/bluetooth-peripheral';
import { BluetoothError } from '@wellmet/mobile/src/platform/bluetooth/bluetooth-error';
import { ADVERTISEMENT_ID_PATTERN } from '@wellmet/mobile/src/platform/bluetooth/gatt-profile';
import { getDeviceState, type RadioDevice } from './radio-device';

export function createSimulatedPeripheral(device: RadioDevice): BluetoothPeripheral {
  return {
    onLink: device.incomingLinks.subscribe,
    async startAdvertising(advertisementId) {
      if (!ADVERTISEMENT_ID_PATTERN.test(advertisementId)) {
        throw new RangeError(`advertisementId ${advertisementId} is not 8 base64url characters`);
      }
      const state = getDeviceState(device);
      if (state !== 'poweredOn') throw new BluetoothError(state, `state is ${state}`);
      if (!device.isAdvertisingSupported) {
        throw new BluetoothError('advertisingUnsupported', 'isAdvertisingSupported is false');
      }
      device.advertisementId = advertisementId;
    },
    async stopAdvertising() {
      device.advertisementId = undefined;
    },
    async stop() {
      device.advertisementId = undefined;
      for (const connection of [...device.connections]) {
        if (connection.peripheral === device) connection.disconnect();
      }
    },
  };
}
