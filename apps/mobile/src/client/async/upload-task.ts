import { MINUTE_MS, SECOND_MS } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { createSerialQueue } from './serial-queue';
import type { Unsubscribe } from '../services/subscription';

const MIN_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface UploadTask {
  /** Resolves after the next attempt, whether it succeeded, failed or was skipped. */
  run(): Promise<void>;
  stop(): void;
}

/**
 * Calls `uploadChanges`, one call at a time, whenever the app is in the foreground and online with
 * the account's own server session. A rejection is retried with exponential backoff.
 */
export function startUploadTask(
  { userId, services }: AccountContext,
  uploadChanges: () => Promise<void>,
): UploadTask {
  const { appLifecycle, auth, clock, networkStatus } = services;
  const enqueue = createSerialQueue();
  let queuedAttempt: Promise<void> | undefined;
  let cancelRetry: Unsubscribe | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  /** False while the server session is missing or another user's, and after `stop`. */
  let hasOwnSession = false;

  function canUpload(): boolean {
    return hasOwnSession && networkStatus.isOnline() && appLifecycle.getState() !== 'background';
  }

  async function attemptUpload() {
    queuedAttempt = undefined;
    cancelRetry?.();
    if (!canUpload()) return;
    try {
      await uploadChanges();
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch {
      if (!canUpload()) return;
      cancelRetry = clock.scheduleTimeout(queueAttempt, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  function queueAttempt(): Promise<void> {
    queuedAttempt ??= enqueue(attemptUpload);
    return queuedAttempt;
  }

  const subscriptions = [
    auth.onUserChange((serverUserId) => {
      hasOwnSession = serverUserId === userId;
      void queueAttempt();
    }),
    appLifecycle.onStateChange(queueAttempt),
    networkStatus.onChange(queueAttempt),
  ];

  return {
    run: queueAttempt,
    stop() {
      hasOwnSession = false;
      cancelRetry?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
