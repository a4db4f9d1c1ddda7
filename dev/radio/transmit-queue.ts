import type { Clock } from '@wellmet/mobile/src/client/services/clock';
import type { Unsubscribe } from '@wellmet/mobile/src/client/services/subscription';
import { getAirtimeMs, TRANSMIT_BUFFER_FRAMES } from './link-model';

interface QueuedFrame {
  frame: Uint8Array;
  resolve(): void;
}

/** One direction of a connection. It transmits nothing before `start` or after `stop`. */
export function createTransmitQueue(clock: Clock, onTransmitted: (frame: Uint8Array) => void) {
  const queuedFrames: QueuedFrame[] = [];
  let isStarted = false;
  let cancelTransmission: Unsubscribe | undefined;

  function processQueue() {
    if (!isStarted) return;
    queuedFrames.slice(0, TRANSMIT_BUFFER_FRAMES).forEach(({ resolve }) => resolve());
    const head = queuedFrames[0];
    if (!head || cancelTransmission) return;
    cancelTransmission = clock.scheduleTimeout(() => {
      cancelTransmission = undefined;
      queuedFrames.shift();
      onTransmitted(head.frame);
      processQueue();
    }, getAirtimeMs(head.frame.length));
  }

  return {
    enqueueFrame: (frame: Uint8Array) =>
      new Promise<void>((resolve) => {
        queuedFrames.push({ frame: Uint8Array.from(frame), resolve });
        processQueue();
      }),
    start() {
      isStarted = true;
      processQueue();
    },
    stop() {
      isStarted = false;
      cancelTransmission?.();
    },
  };
}
