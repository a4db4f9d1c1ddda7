import type {
  Advertisement,
  BluetoothCentral,
  BluetoothErrorCode,
} from '@wellmet/mobile/src/client/services/bluetooth-central';
import { BluetoothError } from '@wellmet/mobile/src/platform/bluetooth/bluetooth-error';
import type { FakePermission } from '../fakes/fake-permission';
import { createConnector } from './connector';
import { ADVERTISING_INTERVAL_MS, sampleRssi } from './link-model';
import type { Radio } from './radio';
import { canReceiveAdvertisement, getDeviceState, type RadioDevice } from './radio-device';

export function createSimulatedCentral(
  radio: Radio,
  device: RadioDevice,
): BluetoothCentral & FakePermission {
  function getScanErrorCode(): BluetoothErrorCode | undefined {
    const state = getDeviceState(device);
    if (state !== 'poweredOn') return state;
    return device.areLocationServicesOn ? undefined : 'locationServicesOff';
  }

  function receiveAdvertisement(peer: RadioDevice): Advertisement | undefined {
    const { deviceId, advertisementId } = peer;
    if (!advertisementId || !canReceiveAdvertisement(device, peer)) return undefined;
    const distanceMeters = Math.max(device.distanceMeters, peer.distanceMeters);
    return { deviceId, advertisementId, rssi: sampleRssi(radio.random, distanceMeters) };
  }

  return {
    permission: device.permission,
    getPermission: device.getPermission,
    requestPermission: device.requestPermission,
    connect: createConnector(radio, device),

    onStateChange(listener) {
      let isSubscribed = true;
      let reportedState: string | undefined;
      function reportState() {
        const state = getDeviceState(device);
        if (!isSubscribed || state === reportedState) return;
        reportedState = state;
        listener(state);
      }
      // ble-plx reports the current state asynchronously too.
      void Promise.resolve().then(reportState);
      const unsubscribe = device.changes.subscribe(reportState);
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },

    // One timer per scan, not per advertiser, keeps a crowd cheap to simulate.
    startScan(onAdvertisement, onError) {
      let isScanning = true;
      let cancelTimer = radio.clock.scheduleTimeout(reportAdvertisements, ADVERTISING_INTERVAL_MS);
      const subscriptions = [
        device.changes.subscribe(reportError),
        device.appKills.subscribe(stopScan),
      ];

      function stopScan() {
        isScanning = false;
        cancelTimer();
        subscriptions.forEach((unsubscribe) => unsubscribe());
      }

      function reportError() {
        const code = getScanErrorCode();
        if (!isScanning || !code) return;
        stopScan();
        onError(new BluetoothError(code, `scan ended with ${code}`));
      }

      function reportAdvertisements() {
        cancelTimer = radio.clock.scheduleTimeout(reportAdvertisements, ADVERTISING_INTERVAL_MS);
        for (const peer of radio.devices) {
          const advertisement = receiveAdvertisement(peer);
          if (advertisement && isScanning) onAdvertisement(advertisement);
        }
      }

      void Promise.resolve().then(reportError);
      return stopScan;
    },
  };
}
