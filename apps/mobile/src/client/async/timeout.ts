import { CodedError } from '@wellmet/core';
import type { Clock } from '../services/clock';

/** Rejects with the code `timeout` unless `promise` settles within `timeoutMs`. */
export function awaitWithTimeout<Result>(
  clock: Clock,
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.scheduleTimeout(
      () => reject(new CodedError('timeout', `no result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.finally(cancelTimeout).then(resolve, reject);
  });
}

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.scheduleTimeout(resolve, delayMs));
}
