import type { BleManager } from 'react-native-ble-plx';

/**
 * The methods that the adapter calls. The ble-plx-* files import only types from the library, so
 * they also run in Node, over a test double.
 */
export type BlePlxManager = Pick<
  BleManager,
  | 'onStateChange'
  | 'startDeviceScan'
  | 'stopDeviceScan'
  | 'connectToDevice'
  | 'cancelDeviceConnection'
  | 'onDeviceDisconnected'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'monitorCharacteristicForDevice'
  | 'writeCharacteristicWithoutResponseForDevice'
  | 'readRSSIForDevice'
>;
