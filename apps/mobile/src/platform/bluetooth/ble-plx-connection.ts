import type { Device } from 'react-native-ble-plx';
import type { BluetoothLink, PendingLink } from '../../client/services/bluetooth-central';
import type { Clock } from '../../client/services/clock';
import { translateBleError } from './ble-plx-errors';
import { createBlePlxLink } from './ble-plx-link';
import type { BlePlxManager } from './ble-plx-manager';
import { BluetoothError } from './bluetooth-error';
import { SERVICE_UUID } from './gatt-profile';

/** Android runs connects serially, so each needs a timeout. iOS ignores `requestMTU`. */
const CONNECT_OPTIONS = { requestMTU: 515, timeout: 8_000 };
const DISCOVERY_TIMEOUT_MS = 8_000;
const UNSUBSCRIBE_TIMEOUT_MS = 250;
const DISCONNECT_TIMEOUT_MS = 2_000;

interface ConnectionRequest {
  deviceId: string;
  /** Resolves once the previous connection to `deviceId` is released. */
  previousRelease: Promise<void>;
  /** Called once, when the attempt fails or its link closes. `release` never rejects. */
  onEnd(release: Promise<void>): void;
}

/** One connection to one device, from the connect to the disconnect. */
export function openBlePlxConnection(
  manager: BlePlxManager,
  clock: Clock,
  { deviceId, previousRelease, onEnd }: ConnectionRequest,
): PendingLink {
  let isPending = true;
  let resolveLink: (link: BluetoothLink) => void;
  let rejectLink: (error: BluetoothError) => void;
  const link = new Promise<BluetoothLink>((resolve, reject) => {
    resolveLink = resolve;
    rejectLink = reject;
  });

  async function connectDevice() {
    await previousRelease;
    if (isPending) await manager.connectToDevice(deviceId, CONNECT_OPTIONS);
  }

  async function discoverService() {
    if (!isPending) return;
    const cancelTimeout = clock.scheduleTimeout(
      () => failAttempt(new BluetoothError('timeout', `discovery on ${deviceId} timed out`)),
      DISCOVERY_TIMEOUT_MS,
    );
    const device = await manager
      .discoverAllServicesAndCharacteristicsForDevice(deviceId)
      .finally(cancelTimeout);
    if (device.serviceUUIDs?.includes(SERVICE_UUID)) completeAttempt(device);
    else failAttempt(new BluetoothError('connectFailed', `${deviceId} lacks ${SERVICE_UUID}`));
  }

  function completeAttempt(device: Device) {
    if (!isPending) return;
    const openLink = createBlePlxLink(manager, clock, device);
    isPending = false;
    openLink.onClose(() => onEnd(releaseLink()));
    resolveLink(openLink);
  }

  function failAttempt(error: BluetoothError) {
    if (!isPending) return;
    isPending = false;
    onEnd(releaseAttempt());
    rejectLink(error);
  }

  /** Also needed after status 133: Android's GATT client stays allocated until it is closed. */
  async function releaseAttempt() {
    await previousRelease;
    await disconnectDevice();
    // On Android connectToDevice first awaits another native call, so a cancel can overtake it.
    await deviceConnect.then(disconnectDevice, () => undefined);
  }

  /**
   * The physical link can outlive a disconnect, and the peer then learns of the end only from the
   * unsubscribe. ble-plx does not report when that was written, but Android runs the operations of
   * a connection in order, so it precedes the result of an RSSI read.
   */
  async function releaseLink() {
    await waitUntilSettled(manager.readRSSIForDevice(deviceId), UNSUBSCRIBE_TIMEOUT_MS);
    await disconnectDevice();
  }

  function disconnectDevice() {
    return waitUntilSettled(manager.cancelDeviceConnection(deviceId), DISCONNECT_TIMEOUT_MS);
  }

  /** Ignores a rejection, which here means that the device is already disconnected. */
  function waitUntilSettled(operation: Promise<unknown>, timeoutMs: number) {
    return new Promise<unknown>((resolve) => {
      const cancelTimeout = clock.scheduleTimeout(() => resolve(undefined), timeoutMs);
      operation.finally(cancelTimeout).then(resolve, resolve);
    });
  }

  const deviceConnect = connectDevice();
  deviceConnect
    .then(discoverService)
    .catch((error: unknown) => failAttempt(translateBleError(error, 'connectFailed')));

  return {
    link,
    cancel: () => failAttempt(new BluetoothError('cancelled', `connect to ${deviceId} cancelled`)),
  };
}
