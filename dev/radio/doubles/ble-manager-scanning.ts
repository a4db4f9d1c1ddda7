import type { Unsubscribe } from '@wellmet/mobile/src/client/services/subscription';
import type { BlePlxManager } from '@wellmet/mobile/src/platform/bluetooth/ble-plx-manager';
import { SERVICE_UUID } from '@wellmet/mobile/src/platform/bluetooth/gatt-profile';
import type { State } from 'react-native-ble-plx';
import { BLE_ERROR_CODES, createBleError, createScanResult, toBleError } from './ble-plx-values';
import type { DoubleOptions } from './double-options';

type ScanningMethods = Pick<BlePlxManager, 'onStateChange' | 'startDeviceScan' | 'stopDeviceScan'>;

const ANDROID_MAX_SCAN_STARTS = 5;
const ANDROID_SCAN_WINDOW_MS = 30_000;

export function createScanningMethods(options: DoubleOptions): ScanningMethods {
  const { radio, bluetooth, platform, peerPlatform } = options;
  const startTimesMs: number[] = [];
  let stopScan: Unsubscribe | undefined;

  function isThrottled() {
    const windowStartMs = radio.clock.getNowMs() - ANDROID_SCAN_WINDOW_MS;
    const recentStartCount = startTimesMs.filter((startMs) => startMs > windowStartMs).length;
    return platform === 'android' && recentStartCount >= ANDROID_MAX_SCAN_STARTS;
  }

  return {
    onStateChange(listener, emitCurrentState = false) {
      let shouldEmit = emitCurrentState;
      const remove = bluetooth.central.onStateChange((state) => {
        if (shouldEmit) listener((state.charAt(0).toUpperCase() + state.slice(1)) as State);
        shouldEmit = true;
      });
      return { remove };
    },

    async startDeviceScan(serviceUuids, scanOptions, listener) {
      if (isThrottled()) {
        const error = createBleError(BLE_ERROR_CODES.ScanStartFailed);
        stopScan = radio.clock.scheduleTimeout(() => listener(error, null), 0);
        return;
      }
      startTimesMs.push(radio.clock.getNowMs());
      const matchesFilter = serviceUuids?.includes(SERVICE_UUID) ?? true;
      const reportsDuplicates = platform === 'android' || scanOptions?.allowDuplicates;
      const reportedDeviceIds = new Set<string>();
      stopScan = bluetooth.central.startScan(
        (advertisement) => {
          if (!matchesFilter || reportedDeviceIds.has(advertisement.deviceId)) return;
          if (!reportsDuplicates) reportedDeviceIds.add(advertisement.deviceId);
          listener(null, createScanResult(advertisement, peerPlatform));
        },
        (error) => listener(toBleError(error, platform), null),
      );
    },

    stopDeviceScan: async () => stopScan?.(),
  };
}
