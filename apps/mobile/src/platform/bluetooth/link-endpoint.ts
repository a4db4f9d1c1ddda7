import type { BluetoothLink } from '../../client/services/bluetooth-central';
import { BluetoothError } from './bluetooth-error';

interface LinkTransport {
  maxFrameBytes: number;
  transmitFrame(frame: Uint8Array): Promise<void>;
  /** Called once, whichever side closed the link, before the `onClose` listeners. */
  release?(): void;
}

/** `link` is for the app. The transport calls `receiveFrame`, and `link.close` on a disconnect. */
export interface LinkEndpoint {
  link: BluetoothLink;
  receiveFrame(frame: Uint8Array): void;
}

/** The part of a BluetoothLink that is the same in both roles. */
export function createLinkEndpoint({
  maxFrameBytes,
  transmitFrame,
  release,
}: LinkTransport): LinkEndpoint {
  const frameListeners = new Set<(frame: Uint8Array) => void>();
  const closeListeners = new Set<() => void>();
  let isClosed = false;

  function notifyCloseListeners() {
    for (const listener of [...closeListeners]) {
      if (closeListeners.delete(listener)) listener();
    }
  }

  function onClose(listener: () => void) {
    closeListeners.add(listener);
    if (isClosed) void Promise.resolve().then(notifyCloseListeners);
    return () => void closeListeners.delete(listener);
  }

  async function sendFrame(frame: Uint8Array) {
    if (frame.length > maxFrameBytes) {
      throw new RangeError(`frame length ${frame.length} exceeds maxFrameBytes ${maxFrameBytes}`);
    }
    if (isClosed) throw new BluetoothError('disconnected', 'link is closed');
    await new Promise<void>((resolve, reject) => {
      const unsubscribe = onClose(() =>
        reject(new BluetoothError('disconnected', 'link closed before the frame was sent')),
      );
      transmitFrame(frame).finally(unsubscribe).then(resolve, reject);
    });
  }

  return {
    link: {
      maxFrameBytes,
      sendFrame,
      onClose,
      onFrame(listener) {
        frameListeners.add(listener);
        return () => void frameListeners.delete(listener);
      },
      close() {
        if (isClosed) return;
        isClosed = true;
        release?.();
        notifyCloseListeners();
      },
    },
    receiveFrame(frame) {
      if (!isClosed) [...frameListeners].forEach((listener) => listener(frame));
    },
  };
}
