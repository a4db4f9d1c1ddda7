import { fromBase64, toBase64url } from '@exodus/bytes/base64.js';
import type { Device } from 'react-native-ble-plx';
import type { Advertisement } from '../../client/services/bluetooth-central';
import { ADVERTISEMENT_ID_PATTERN, SERVICE_UUID } from './gatt-profile';

const RSSI_UNAVAILABLE = 127;

type ScanResult = Pick<Device, 'id' | 'rssi' | 'localName' | 'serviceData'>;

/**
 * An Android peer sends its id as service data, and an iPhone as `localName` (`name` is cached by
 * the system). Returns undefined for an incomplete result, such as one without the scan response.
 */
export function parseAdvertisement(scanResult: ScanResult): Advertisement | undefined {
  const { id: deviceId, rssi, localName, serviceData } = scanResult;
  const base64Id = serviceData?.[SERVICE_UUID];
  const advertisementId = base64Id ? toBase64url(fromBase64(base64Id)) : localName;
  if (!advertisementId || !ADVERTISEMENT_ID_PATTERN.test(advertisementId)) return undefined;
  if (rssi === null || rssi === RSSI_UNAVAILABLE) return undefined;
  return { deviceId, advertisementId, rssi };
}
