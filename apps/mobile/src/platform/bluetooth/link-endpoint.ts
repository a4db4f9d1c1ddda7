import type { BluetoothLink } from '../../client/services/bluetooth-central';
import type { Clock } from '../../client/services/clock';
import { BluetoothError } from './bluetooth-error';

/** On iOS a write without response can hang. */
const SEND_TIMEOUT_MS = 5_000;

interface LinkTransport {
  maxFrameBytes: number;
  transmitFrame(frame: Uint8Array): Promise<void>;
}

/** `link` is for the app. The transport calls `receiveFrame`, and `link.close` on a disconnect. */
export interface LinkEndpoint {
  link: BluetoothLink;
  receiveFrame(frame: Uint8Array): void;
}

/** The part of a BluetoothLink that is the same in both roles. */
export function createLinkEndpoint(
  clock: Clock,
  { maxFrameBytes, transmitFrame }: LinkTransport,
): LinkEndpoint {
  const frameListeners = new Set<(frame: Uint8Array) => void>();
  const closeListeners = new Set<() => void>();
  let isClosed = false;

  /** Removes each listener as it calls it, so a repeated or nested call has no further effect. */
  function close() {
    isClosed = true;
    for (const listener of [...closeListeners]) {
      if (closeListeners.delete(listener)) listener();
    }
  }

  function onClose(listener: () => void) {
    closeListeners.add(listener);
    if (isClosed) void Promise.resolve().then(close);
    return () => void closeListeners.delete(listener);
  }

  function transmitUntilInterrupted(frame: Uint8Array) {
    const cleanups: (() => void)[] = [];
    return new Promise<void>((resolve, reject) => {
      const interrupt = (code: 'disconnected' | 'timeout') =>
        reject(new BluetoothError(code, `frame of ${frame.length} bytes not sent: ${code}`));
      cleanups.push(
        onClose(() => interrupt('disconnected')),
        clock.scheduleTimeout(() => interrupt('timeout'), SEND_TIMEOUT_MS),
      );
      transmitFrame(frame).then(resolve, reject);
    }).finally(() => cleanups.forEach((cleanup) => cleanup()));
  }

  async function sendFrame(frame: Uint8Array) {
    if (frame.length > maxFrameBytes) {
      throw new RangeError(`frame length ${frame.length} exceeds maxFrameBytes ${maxFrameBytes}`);
    }
    if (isClosed) throw new BluetoothError('disconnected', 'link is closed');
    try {
      await transmitUntilInterrupted(frame);
    } catch (error) {
      // A later frame must not arrive after a lost one.
      close();
      throw error;
    }
  }

  return {
    link: {
      maxFrameBytes,
      sendFrame,
      close,
      onClose,
      onFrame(listener) {
        frameListeners.add(listener);
        return () => void frameListeners.delete(listener);
      },
    },
    receiveFrame(frame) {
      if (!isClosed) [...frameListeners].forEach((listener) => listener(frame));
    },
  };
}
