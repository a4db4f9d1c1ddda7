import { COLLECTION_NAMES, MINUTE_MS, SECOND_MS } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { Unsubscribe } from '../services/subscription';

/** Long enough to send a burst of edits, such as an autosaved note, as one write. */
const EDIT_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

interface SyncTriggers {
  /** Called after each change of a record. */
  hasPendingRecords(): boolean;
  requestSync(options: { shouldCheckCards: boolean }): void;
}

interface SyncScheduler {
  /** Schedules a retry after a failure, or the upload of edits that were made during the sync. */
  handleSyncEnd(result: { hasFailed: boolean }): void;
  stop(): void;
}

/** Decides when to sync: after edits, on foreground and on reconnect. It has no timer while idle. */
export function startSyncScheduler(
  { records, services }: AccountContext,
  { hasPendingRecords, requestSync }: SyncTriggers,
): SyncScheduler {
  const { appLifecycle, clock, networkStatus } = services;
  let cancelTimer: Unsubscribe | undefined;
  let failureCount = 0;
  let isStopped = false;

  function clearTimer() {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  function startTimer() {
    if (cancelTimer || isStopped || !networkStatus.isOnline()) return;
    const delayMs = Math.min(EDIT_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    cancelTimer = clock.scheduleTimeout(() => {
      clearTimer();
      requestSync({ shouldCheckCards: false });
    }, delayMs);
  }

  function handleRecordChange() {
    if (hasPendingRecords()) startTimer();
  }

  const subscriptions = [
    ...COLLECTION_NAMES.map((name) => records[name].store.subscribe(handleRecordChange)),
    appLifecycle.onStateChange((appState) => {
      if (appState === 'active') requestSync({ shouldCheckCards: true });
      // The timer does not run while the app is suspended.
      if (appState === 'background' && cancelTimer) requestSync({ shouldCheckCards: false });
    }),
    networkStatus.onChange((isOnline) => {
      if (isOnline) requestSync({ shouldCheckCards: true });
    }),
  ];

  return {
    handleSyncEnd({ hasFailed }) {
      failureCount = hasFailed ? failureCount + 1 : 0;
      clearTimer();
      if (hasPendingRecords() || hasFailed) startTimer();
    },
    stop() {
      isStopped = true;
      clearTimer();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
