import { getErrorCode } from '@wellmet/core';
import type { GattServerEvents, GattServerModule } from '../../../modules/gatt-server';
import type { BluetoothErrorCode, BluetoothLink } from '../../client/services/bluetooth-central';
import type { BluetoothPeripheral } from '../../client/services/bluetooth-peripheral';
import type { Clock } from '../../client/services/clock';
import { BluetoothError } from './bluetooth-error';
import { createEarlyFrameBuffer } from './early-frame-buffer';
import { NOTIFY_UUID, SERVICE_UUID, WRITE_UUID } from './gatt-profile';
import { createLinkEndpoint, type LinkEndpoint } from './link-endpoint';

export type GattServer = Omit<GattServerModule, 'getPermission' | 'requestPermission'>;

const UUIDS = { serviceUuid: SERVICE_UUID, writeUuid: WRITE_UUID, notifyUuid: NOTIFY_UUID };
const START_ERROR_CODES: BluetoothErrorCode[] = [
  'poweredOff',
  'unauthorized',
  'unsupported',
  'advertisingUnsupported',
];

/** A link lasts as long as its central's subscription, so no response precedes the subscription. */
export function createGattServerPeripheral(
  gattServer: GattServer,
  clock: Clock,
): BluetoothPeripheral {
  const linkListeners = new Set<(link: BluetoothLink) => void>();
  const endpoints = new Map<string, LinkEndpoint>();
  const earlyFrames = createEarlyFrameBuffer(clock);

  function openLink({ centralId, maxFrameBytes }: GattServerEvents['onSubscribe']) {
    closeLink(centralId);
    const endpoint = createLinkEndpoint(clock, {
      maxFrameBytes,
      transmitFrame: (frame) =>
        gattServer.sendFrame(centralId, frame).catch((cause: unknown) => {
          throw new BluetoothError('disconnected', `sendFrame: ${String(cause)}`, { cause });
        }),
    });
    endpoints.set(centralId, endpoint);
    [...linkListeners].forEach((listener) => listener(endpoint.link));
    earlyFrames.takeFrames(centralId).forEach(endpoint.receiveFrame);
  }

  function closeLink(centralId: string) {
    endpoints.get(centralId)?.link.close();
    endpoints.delete(centralId);
  }

  function closeAllLinks() {
    [...endpoints.keys()].forEach(closeLink);
  }

  gattServer.addListener('onSubscribe', openLink);
  gattServer.addListener('onUnsubscribe', ({ centralId }) => closeLink(centralId));
  gattServer.addListener('onFrame', ({ centralId, bytes }) => {
    const endpoint = endpoints.get(centralId);
    if (endpoint) endpoint.receiveFrame(bytes);
    else earlyFrames.addFrame(centralId, bytes);
  });
  gattServer.addListener('onStateChange', ({ isPoweredOn }) => {
    if (!isPoweredOn) closeAllLinks();
  });

  return {
    async startAdvertising(advertisementId) {
      try {
        await gattServer.startPeripheral({ ...UUIDS, advertisementId });
      } catch (cause) {
        const code = START_ERROR_CODES.find((knownCode) => knownCode === getErrorCode(cause));
        const message = `startPeripheral: ${String(cause)}`;
        throw new BluetoothError(code ?? 'advertisingFailed', message, { cause });
      }
    },
    stopAdvertising: () => gattServer.stopAdvertising(),
    stop() {
      closeAllLinks();
      return gattServer.stopPeripheral();
    },
    onLink(listener) {
      linkListeners.add(listener);
      return () => void linkListeners.delete(listener);
    },
  };
}
