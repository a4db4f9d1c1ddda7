import { fromBase64url, toBase64 } from '@exodus/bytes/base64.js';
import { getErrorCode } from '@wellmet/core';
import type { Advertisement } from '@wellmet/mobile/src/client/services/bluetooth-central';
import { SERVICE_UUID } from '@wellmet/mobile/src/platform/bluetooth/gatt-profile';
import type { BleError, Device } from 'react-native-ble-plx';

export type PhonePlatform = 'android' | 'ios';

/** The members of ble-plx's BleErrorCode that the double reports. */
export const BLE_ERROR_CODES = {
  OperationCancelled: 2,
  OperationTimedOut: 3,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  DeviceConnectionFailed: 200,
  DeviceDisconnected: 201,
  DeviceAlreadyConnected: 203,
  DeviceNotConnected: 205,
  ServiceNotFound: 302,
  CharacteristicNotFound: 404,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
} as const;

export const MINIMUM_MTU = 23;

export function createBleError(errorCode: number): BleError {
  return Object.assign(new Error(`BleErrorCode ${errorCode}`), {
    name: 'BleError',
    errorCode,
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    reason: null,
  });
}

/** Converts a failure of the simulator to the error that ble-plx reports for it on `platform`. */
export function toBleError(error: unknown, platform: PhonePlatform): BleError {
  const isAndroid = platform === 'android';
  const namesByCode: Record<string, keyof typeof BLE_ERROR_CODES> = {
    cancelled: 'OperationCancelled',
    // BleModule.java rejects in `doFinally`, which runs before the timeout's own error arrives.
    timeout: isAndroid ? 'OperationCancelled' : 'OperationTimedOut',
    connectFailed: isAndroid ? 'DeviceDisconnected' : 'DeviceConnectionFailed',
    disconnected: 'DeviceDisconnected',
    unauthorized: 'BluetoothUnauthorized',
    poweredOff: 'BluetoothPoweredOff',
    locationServicesOff: 'LocationServicesDisabled',
  };
  const name = namesByCode[getErrorCode(error) ?? ''];
  if (!name) throw error;
  return createBleError(BLE_ERROR_CODES[name]);
}

/** Has a Device's fields, and none of its methods. */
export function createDevice(id: string, fields: Partial<Device> = {}): Device {
  const defaults = { rssi: null, localName: null, serviceData: null, serviceUUIDs: null };
  return { ...defaults, id, name: 'Cached name', mtu: MINIMUM_MTU, ...fields } as Device;
}

export function createScanResult(advertisement: Advertisement, advertiser: PhonePlatform): Device {
  const { deviceId, advertisementId, rssi } = advertisement;
  if (advertiser === 'ios') return createDevice(deviceId, { rssi, localName: advertisementId });
  const serviceData = { [SERVICE_UUID]: toBase64(fromBase64url(advertisementId)) };
  return createDevice(deviceId, { rssi, serviceData });
}
