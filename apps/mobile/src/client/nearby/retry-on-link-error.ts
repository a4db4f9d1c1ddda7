import { CodedError } from '@wellmet/core';
import { waitForDelay } from '../async/timeout';
import type { Clock } from '../services/clock';
import { isLinkError } from './message-session';

const RETRY_DELAY_MS = 100;

/** Repeats `task` after each link error. Rejects with the code `cancelled` once `signal` aborts. */
export async function retryOnLinkError<Result>(
  clock: Clock,
  signal: AbortSignal,
  task: (retryCount: number) => Promise<Result>,
): Promise<Result> {
  for (let retryCount = 0; !signal.aborted; retryCount += 1) {
    try {
      return await task(retryCount);
    } catch (error) {
      if (!isLinkError(error)) throw error;
      if (!signal.aborted) await waitForDelay(clock, RETRY_DELAY_MS);
    }
  }
  throw new CodedError('cancelled', 'signal was aborted');
}
