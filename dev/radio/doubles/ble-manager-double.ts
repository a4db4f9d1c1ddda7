import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type {
  BluetoothLink,
  PendingLink,
} from '@wellmet/mobile/src/client/services/bluetooth-central';
import { waitForDelay } from '@wellmet/mobile/src/client/async/timeout';
import type { BlePlxManager } from '@wellmet/mobile/src/platform/bluetooth/ble-plx-manager';
import {
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from '@wellmet/mobile/src/platform/bluetooth/gatt-profile';
import type { BleError, Characteristic } from 'react-native-ble-plx';
import { createEmitter } from '../../fakes/emitter';
import { createScanningMethods } from './ble-manager-scanning';
import {
  BLE_ERROR_CODES,
  createBleError,
  createDevice,
  MINIMUM_MTU,
  toBleError,
} from './ble-plx-values';
import type { DoubleOptions } from './double-options';

/** On iOS cancelDeviceConnection waits for the disconnect: one connection interval. */
const IOS_DISCONNECT_MS = 30;

interface Connection {
  link: BluetoothLink;
  mtu: number;
  isDiscovered: boolean;
}

/**
 * BleManager on the simulator, after the source of react-native-ble-plx 3.5.1 and, for iOS,
 * MultiplatformBleAdapter 0.2.0. The time of service discovery is spent in `connectToDevice`.
 */
export function createBleManagerDouble(options: DoubleOptions): BlePlxManager {
  const { radio, bluetooth, platform } = options;
  const pendingLinks = new Map<string, PendingLink>();
  const connections = new Map<string, Connection>();
  const disconnections = createEmitter<string>();

  function getConnection(deviceId: string): Connection {
    const connection = connections.get(deviceId);
    if (!connection) throw createBleError(BLE_ERROR_CODES.DeviceNotConnected);
    return connection;
  }

  function getServiceConnection(deviceId: string, serviceUuid: string): Connection {
    const connection = getConnection(deviceId);
    if (connection.isDiscovered && serviceUuid === SERVICE_UUID) return connection;
    throw createBleError(BLE_ERROR_CODES.ServiceNotFound);
  }

  function handleDisconnect(deviceId: string) {
    connections.delete(deviceId);
    disconnections.emit(deviceId);
  }

  async function openLink(deviceId: string): Promise<BluetoothLink> {
    const pendingLink = bluetooth.central.connect(deviceId);
    pendingLinks.set(deviceId, pendingLink);
    try {
      return await pendingLink.link;
    } catch (error) {
      handleDisconnect(deviceId);
      throw toBleError(error, platform);
    } finally {
      pendingLinks.delete(deviceId);
    }
  }

  return {
    ...createScanningMethods(options),

    async connectToDevice(deviceId, connectOptions) {
      // On Android BleManager.js awaits isDeviceConnected before it starts the native connect.
      if (platform === 'android') await waitForDelay(radio.clock, 0);
      if (connections.has(deviceId) || pendingLinks.has(deviceId)) {
        throw createBleError(BLE_ERROR_CODES.DeviceAlreadyConnected);
      }
      const link = await openLink(deviceId);
      const isMtuExchanged = platform === 'ios' || connectOptions?.requestMTU !== undefined;
      const mtu = isMtuExchanged ? radio.settings.mtu : MINIMUM_MTU;
      connections.set(deviceId, { link, mtu, isDiscovered: false });
      link.onClose(() => handleDisconnect(deviceId));
      return createDevice(deviceId, { mtu: platform === 'android' ? mtu : MINIMUM_MTU });
    },

    async cancelDeviceConnection(deviceId) {
      const pendingLink = pendingLinks.get(deviceId);
      if (pendingLink) {
        pendingLink.cancel();
        if (platform === 'ios') throw createBleError(BLE_ERROR_CODES.OperationCancelled);
      } else {
        const { link } = getConnection(deviceId);
        if (platform === 'ios') await waitForDelay(radio.clock, IOS_DISCONNECT_MS);
        link.close();
      }
      return createDevice(deviceId);
    },

    onDeviceDisconnected: (deviceId, listener) => ({
      remove: disconnections.subscribe((disconnectedId) => {
        if (disconnectedId === deviceId) listener(null, createDevice(deviceId));
      }),
    }),

    async discoverAllServicesAndCharacteristicsForDevice(deviceId) {
      const connection = getConnection(deviceId);
      connection.isDiscovered = true;
      return createDevice(deviceId, { mtu: connection.mtu, serviceUUIDs: [SERVICE_UUID] });
    },

    readRSSIForDevice: async (deviceId) =>
      createDevice(deviceId, { mtu: getConnection(deviceId).mtu, rssi: -59 }),

    monitorCharacteristicForDevice(deviceId, serviceUuid, uuid, listener) {
      const reportError = (error: BleError) =>
        void Promise.resolve().then(() => listener(error, null));
      try {
        const { link } = getServiceConnection(deviceId, serviceUuid);
        if (uuid !== NOTIFY_UUID) throw createBleError(BLE_ERROR_CODES.CharacteristicNotFound);
        const unsubscribe = link.onFrame((frame) =>
          listener(null, { uuid, value: toBase64(frame) } as Characteristic),
        );
        return {
          remove() {
            unsubscribe();
            reportError(createBleError(BLE_ERROR_CODES.OperationCancelled));
          },
        };
      } catch (error) {
        reportError(error as BleError);
        return { remove: () => undefined };
      }
    },

    async writeCharacteristicWithoutResponseForDevice(deviceId, serviceUuid, uuid, value) {
      const { link, mtu } = getServiceConnection(deviceId, serviceUuid);
      if (uuid !== WRITE_UUID) throw createBleError(BLE_ERROR_CODES.CharacteristicNotFound);
      // A write without response is silently truncated to the MTU.
      await link.sendFrame(fromBase64(value).subarray(0, mtu - 3)).catch((error: unknown) => {
        throw toBleError(error, platform);
      });
      return { uuid, value } as Characteristic;
    },
  };
}
