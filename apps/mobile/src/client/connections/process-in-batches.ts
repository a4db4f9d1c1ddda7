import type { Clock } from '../services/clock';
import type { Unsubscribe } from '../services/subscription';

const BATCH_SIZE = 100;

/** Calls `processBatch` once per timer task, so that input and frames run between the batches. */
export function processInBatches<Item>(
  clock: Clock,
  items: readonly Item[],
  processBatch: (batch: Item[]) => void,
): Unsubscribe {
  let cancelTimeout: Unsubscribe | undefined;

  function scheduleBatch(startIndex: number) {
    if (startIndex >= items.length) return;
    cancelTimeout = clock.scheduleTimeout(() => {
      scheduleBatch(startIndex + BATCH_SIZE);
      processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
    }, 0);
  }

  scheduleBatch(0);
  return () => cancelTimeout?.();
}
