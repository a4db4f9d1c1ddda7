import type { State } from 'react-native-ble-plx';
import type {
  BluetoothCentral,
  BluetoothState,
  PendingLink,
} from '../../client/services/bluetooth-central';
import type { Clock } from '../../client/services/clock';
import type { Permission } from '../../client/services/permission';
import { openBlePlxConnection } from './ble-plx-connection';
import type { BlePlxManager } from './ble-plx-manager';
import { createBlePlxScanner } from './ble-plx-scanner';
import { BluetoothError } from './bluetooth-error';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  Unknown: 'unknown',
  // Android reports Resetting while Bluetooth turns on or off.
  Resetting: 'poweredOff',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'poweredOff',
  PoweredOn: 'poweredOn',
};

/** Calls `createManager` on first use, because iOS shows its permission dialog at that moment. */
export function createBlePlxCentral(
  createManager: () => BlePlxManager,
  permission: Permission,
  clock: Clock,
): BluetoothCentral {
  const busyDeviceIds = new Set<string>();
  /** ble-plx disconnects by device id, so an unfinished release would end the next connection. */
  const pendingReleases = new Map<string, Promise<void>>();
  let manager: BlePlxManager | undefined;
  const getManager = () => (manager ??= createManager());

  async function trackRelease(deviceId: string, release: Promise<void>) {
    busyDeviceIds.delete(deviceId);
    pendingReleases.set(deviceId, release);
    await release;
    if (pendingReleases.get(deviceId) === release) pendingReleases.delete(deviceId);
  }

  function connect(deviceId: string): PendingLink {
    if (busyDeviceIds.has(deviceId)) {
      const error = new BluetoothError('connectFailed', `${deviceId} has an open or pending link`);
      return { link: Promise.reject(error), cancel: () => undefined };
    }
    busyDeviceIds.add(deviceId);
    return openBlePlxConnection(getManager(), clock, {
      deviceId,
      previousRelease: pendingReleases.get(deviceId) ?? Promise.resolve(),
      onEnd: (release) => void trackRelease(deviceId, release),
    });
  }

  return {
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    startScan: createBlePlxScanner(getManager, clock),
    connect,
    onStateChange(listener) {
      const reportState = (state: State) => listener(BLUETOOTH_STATES[state]);
      const subscription = getManager().onStateChange(reportState, true);
      return () => subscription.remove();
    },
  };
}
