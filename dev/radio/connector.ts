import type {
  BluetoothErrorCode,
  BluetoothLink,
  PendingLink,
} from '@wellmet/mobile/src/client/services/bluetooth-central';
import { BluetoothError } from '@wellmet/mobile/src/platform/bluetooth/bluetooth-error';
import { openConnection } from './connection';
import {
  ADVERTISING_INTERVAL_MS,
  CONNECT_MS,
  CONNECT_TIMEOUT_MS,
  MAX_OPEN_LINKS,
  sampleConnectMs,
} from './link-model';
import type { Radio } from './radio';
import { canReceiveAdvertisement, getDeviceState, type RadioDevice } from './radio-device';

interface ConnectAttempt {
  deviceId: string;
  cancelTimers: (() => void)[];
  /** Defined once the attempt has connected and left the queue. */
  link?: BluetoothLink;
  resolve(link: BluetoothLink): void;
  reject(error: Error): void;
}

/** Returns a `connect` that runs one attempt at a time. Queued time counts towards the timeout. */
export function createConnector(radio: Radio, device: RadioDevice) {
  const { clock, random, settings } = radio;
  const queue: ConnectAttempt[] = [];
  const busyDeviceIds = new Set<string>();

  function scheduleStep(attempt: ConnectAttempt, step: () => void, delayMs: number) {
    attempt.cancelTimers.push(clock.scheduleTimeout(step, delayMs));
  }

  function dequeueAttempt(attempt: ConnectAttempt) {
    attempt.cancelTimers.forEach((cancelTimer) => cancelTimer());
    const index = queue.indexOf(attempt);
    queue.splice(index, 1);
    if (index === 0 && queue[0]) startAttempt(queue[0]);
  }

  function failAttempt(attempt: ConnectAttempt, code: BluetoothErrorCode, reason: string) {
    attempt.reject(new BluetoothError(code, `connect to ${attempt.deviceId}: ${reason}`));
    if (!queue.includes(attempt)) return;
    busyDeviceIds.delete(attempt.deviceId);
    dequeueAttempt(attempt);
  }

  /** Last first, so that no queued attempt starts in between. */
  function failQueuedAttempts(code: BluetoothErrorCode, reason: string) {
    [...queue].reverse().forEach((attempt) => failAttempt(attempt, code, reason));
  }

  function startAttempt(attempt: ConnectAttempt) {
    const fault = device.connectFaults.shift();
    if (fault === 'timeout') return;
    if (fault === 'status133' || random.getFraction() < settings.connectFailureRate) {
      scheduleStep(attempt, () => failAttempt(attempt, 'connectFailed', 'status 133'), CONNECT_MS);
      return;
    }
    const connectMs = settings.hasJitter ? sampleConnectMs(random) : CONNECT_MS;
    scheduleStep(attempt, () => finishAttempt(attempt), connectMs);
  }

  function finishAttempt(attempt: ConnectAttempt) {
    const peer = radio.devices.find(({ deviceId }) => deviceId === attempt.deviceId);
    if (!peer || !canReceiveAdvertisement(device, peer)) {
      scheduleStep(attempt, () => finishAttempt(attempt), ADVERTISING_INTERVAL_MS);
      return;
    }
    if (Math.max(device.connections.size, peer.connections.size) >= MAX_OPEN_LINKS) {
      failAttempt(attempt, 'connectFailed', `a phone has ${MAX_OPEN_LINKS} open links`);
      return;
    }
    attempt.link = openConnection(radio, device, peer, attempt.resolve);
    attempt.link.onClose(() => {
      busyDeviceIds.delete(attempt.deviceId);
      failAttempt(attempt, device.isPoweredOn ? 'connectFailed' : 'poweredOff', 'link closed');
    });
    dequeueAttempt(attempt);
  }

  function enqueueAttempt(attempt: ConnectAttempt) {
    const state = getDeviceState(device);
    if (state !== 'poweredOn') return failAttempt(attempt, state, `state is ${state}`);
    if (busyDeviceIds.has(attempt.deviceId)) {
      return failAttempt(attempt, 'connectFailed', 'a link is already open or pending');
    }
    busyDeviceIds.add(attempt.deviceId);
    queue.push(attempt);
    scheduleStep(attempt, () => failAttempt(attempt, 'timeout', 'timed out'), CONNECT_TIMEOUT_MS);
    if (queue.length === 1) startAttempt(attempt);
  }

  device.appKills.subscribe(() => failQueuedAttempts('cancelled', 'app was killed'));
  device.changes.subscribe(() => {
    if (!device.isPoweredOn) failQueuedAttempts('poweredOff', 'state is poweredOff');
  });

  return function connect(deviceId: string): PendingLink {
    let pendingAttempt: ConnectAttempt | undefined;
    const link = new Promise<BluetoothLink>((resolve, reject) => {
      pendingAttempt = {
        deviceId,
        cancelTimers: [],
        reject,
        resolve(openLink) {
          pendingAttempt = undefined;
          resolve(openLink);
        },
      };
      enqueueAttempt(pendingAttempt);
    });
    return {
      link,
      cancel() {
        if (!pendingAttempt) return;
        failAttempt(pendingAttempt, 'cancelled', 'cancelled');
        pendingAttempt.link?.close();
      },
    };
  };
}
