import { CodedError, getErrorCode } from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountContext } from '../account/account-context';
import { createSerialQueue } from '../async/serial-queue';
import { callAccountFunction } from './call-account-function';
import { joinCloudCopy } from './join-cloud-copy';
import { refreshCloudCard } from './refresh-cloud-cards';
import { renewDeviceIdIfCopied } from './renew-device-id';
import { runSync } from './run-sync';
import { listPendingRecords } from './sync-collections';
import { createSyncCache, type SyncProgress, type SyncRun } from './sync-run';
import { startSyncScheduler } from './sync-scheduler';
import { getSyncState, updateSyncState } from './sync-state';

export interface SyncActivity {
  isSyncing: boolean;
  progress?: SyncProgress;
  /** The records that wait for upload. 0 while sync is off. */
  pendingCount: number;
  /** The code of the error that ended the last sync. */
  errorCode?: string;
  /** Whether the server session is this account's. Undefined until Auth has reported. */
  hasOwnSession?: boolean;
}

/** Keeps the account's records equal to its cloud copy while SYNC_STATE is enabled. */
export interface SyncEngine {
  store: StoreApi<SyncActivity>;
  /** Resolves before the first sync ends. Rejects as `callAccountFunction` does. */
  enableSync(): Promise<void>;
  /** Works offline. The cloud copy stays, and the shared card is withdrawn when possible. */
  disableSync(): Promise<void>;
  /** Call it with sync disabled. Rejects as `callAccountFunction` does. */
  removeCloudCopy(): Promise<void>;
  /** Never rejects: a failure shows in `store` and is retried. */
  syncNow(): Promise<void>;
  /** Never rejects. Sends no request while sync is off. */
  refreshCard(connectionId: string): Promise<void>;
  stop(): void;
}

export function startSyncEngine(account: AccountContext): SyncEngine {
  const { userId, services } = account;
  const store = createStore<SyncActivity>(() => ({ isSyncing: false, pendingCount: 0 }));
  const enqueue = createSerialQueue();
  let cache = createSyncCache();
  let queuedSync: Promise<void> | undefined;
  let isCardCheckDue = false;
  let isStopped = false;

  const canSendRequests = () =>
    !isStopped && store.getState().hasOwnSession && services.networkStatus.isOnline();

  function getCloud() {
    if (canSendRequests() && getSyncState(account).isEnabled) return services.cloudRecords;
    throw new CodedError('syncStopped', `sync of userId ${userId} is off, offline or closed`);
  }

  function createRun(): SyncRun | undefined {
    const { isEnabled, cloudCopy } = getSyncState(account);
    if (!isEnabled || !cloudCopy) return undefined;
    const reportProgress = (progress: SyncProgress) => store.setState({ progress });
    return { account, target: { userId, ...cloudCopy }, cache, getCloud, reportProgress };
  }

  function updatePendingCount(): number {
    const pendingCount = getSyncState(account).isEnabled ? listPendingRecords(account).length : 0;
    if (pendingCount !== store.getState().pendingCount) store.setState({ pendingCount });
    return pendingCount;
  }

  async function withdrawCardIfPending() {
    if (!getSyncState(account).isCardWithdrawalPending) return;
    await services.cloudRecords.withdrawCard(userId);
    await updateSyncState(account, { isCardWithdrawalPending: false });
  }

  async function runQueuedSync() {
    queuedSync = undefined;
    if (!canSendRequests()) return;
    const shouldCheckCards = isCardCheckDue;
    isCardCheckDue = false;
    store.setState({ isSyncing: getSyncState(account).isEnabled });

    let errorCode: string | undefined;
    try {
      await renewDeviceIdIfCopied(account);
      const run = createRun();
      await (run ? runSync(run, shouldCheckCards) : withdrawCardIfPending());
    } catch (error) {
      if (getErrorCode(error) !== 'syncStopped') errorCode = getErrorCode(error) ?? 'unknown';
    }
    scheduler.handleSyncEnd({ hasFailed: errorCode !== undefined });
    store.setState({ isSyncing: false, progress: undefined, errorCode });
  }

  /** Requests that arrive before the queued sync starts share it. */
  function requestSync({ shouldCheckCards }: { shouldCheckCards: boolean }): Promise<void> {
    isCardCheckDue ||= shouldCheckCards;
    queuedSync ??= enqueue(runQueuedSync);
    return queuedSync;
  }

  const syncNow = () => requestSync({ shouldCheckCards: true });
  const scheduler = startSyncScheduler(account, {
    hasPendingRecords: () => updatePendingCount() > 0,
    requestSync,
  });
  const unsubscribeFromAuth = services.auth.onUserChange((serverUserId) => {
    store.setState({ hasOwnSession: serverUserId === userId });
    void syncNow();
  });
  updatePendingCount();

  return {
    store,
    syncNow,
    async enableSync() {
      await enqueue(async () => {
        await joinCloudCopy(account);
        cache = createSyncCache();
      });
      updatePendingCount();
      void syncNow();
    },
    async disableSync() {
      await updateSyncState(account, { isEnabled: false, isCardWithdrawalPending: true });
      updatePendingCount();
      void syncNow();
    },
    async removeCloudCopy() {
      await callAccountFunction(account, 'removeCloudCopy');
      await updateSyncState(account, {
        isEnabled: false,
        cloudCopy: undefined,
        isCardWithdrawalPending: false,
      });
    },
    async refreshCard(connectionId) {
      const run = createRun();
      // The saved card stays on screen, and a later sync checks it again.
      if (run) await refreshCloudCard(run, connectionId).catch(() => undefined);
    },
    stop() {
      isStopped = true;
      scheduler.stop();
      unsubscribeFromAuth();
    },
  };
}
