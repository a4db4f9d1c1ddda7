import type { BleError, Device, ScanMode } from 'react-native-ble-plx';
import type { Advertisement, BluetoothCentral } from '../../client/services/bluetooth-central';
import type { Clock } from '../../client/services/clock';
import type { Unsubscribe } from '../../client/services/subscription';
import { translateBleError } from './ble-plx-errors';
import type { BlePlxManager } from './ble-plx-manager';
import { SERVICE_UUID } from './gatt-profile';
import { parseAdvertisement } from './parse-advertisement';

const LOW_LATENCY: ScanMode.LowLatency = 2;
/** Android refuses a sixth scan start within 30 s. The extra second is a margin. */
const MAX_STARTS_PER_WINDOW = 5;
const THROTTLE_WINDOW_MS = 31_000;

interface ScanSubscriber {
  onAdvertisement(advertisement: Advertisement): void;
  onError(error: Error): void;
}

/**
 * Returns a `startScan` whose callers share ble-plx's single scan. That scan outlives its last
 * caller for as long as Android would refuse to start another.
 */
export function createBlePlxScanner(
  getManager: () => BlePlxManager,
  clock: Clock,
): BluetoothCentral['startScan'] {
  const subscribers = new Set<ScanSubscriber>();
  let recentStartTimesMs: number[] = [];
  let isScanning = false;
  let cancelDeferredStop: Unsubscribe | undefined;

  function startDeviceScan() {
    isScanning = true;
    recentStartTimesMs = [clock.getNowMs(), ...recentStartTimesMs].slice(0, MAX_STARTS_PER_WINDOW);
    const options = { scanMode: LOW_LATENCY, allowDuplicates: true };
    getManager().startDeviceScan([SERVICE_UUID], options, handleScanResult).catch(handleScanError);
  }

  function stopDeviceScan() {
    isScanning = false;
    // It rejects only for a destroyed manager, which has no scan to stop.
    getManager()
      .stopDeviceScan()
      .catch(() => undefined);
  }

  function stopWhenRestartable() {
    const oldestStartMs = recentStartTimesMs[MAX_STARTS_PER_WINDOW - 1] ?? -Infinity;
    const delayMs = oldestStartMs + THROTTLE_WINDOW_MS - clock.getNowMs();
    if (delayMs > 0) cancelDeferredStop = clock.scheduleTimeout(stopDeviceScan, delayMs);
    else stopDeviceScan();
  }

  function handleScanResult(error: BleError | null, device: Device | null) {
    if (error) return handleScanError(error);
    const advertisement = device && parseAdvertisement(device);
    if (!advertisement) return;
    [...subscribers].forEach(({ onAdvertisement }) => onAdvertisement(advertisement));
  }

  function handleScanError(error: unknown) {
    // After an error ble-plx keeps the listener registered until stopDeviceScan.
    stopDeviceScan();
    const failedSubscribers = [...subscribers];
    subscribers.clear();
    failedSubscribers.forEach(({ onError }) => onError(translateBleError(error, 'scanFailed')));
  }

  return function startScan(onAdvertisement, onError) {
    const subscriber = { onAdvertisement, onError };
    subscribers.add(subscriber);
    cancelDeferredStop?.();
    if (!isScanning) startDeviceScan();
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) stopWhenRestartable();
    };
  };
}
