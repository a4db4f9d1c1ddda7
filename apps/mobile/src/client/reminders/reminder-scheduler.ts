import { DAY_MS, type Nudge } from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountContext } from '../account/account-context';
import type { ProAccess } from '../billing/pro-access';
import type { PermissionStatus } from '../services/permission';
import type { PushMessage } from '../services/push';
import type { Unsubscribe } from '../services/subscription';
import { getOpenReminders } from './get-open-reminders';
import { getNotificationQueue } from './notification-queue';
import { createNudgeSender, showPushedNudge } from './nudge-push';
import { ARE_NUDGES_ENABLED } from './nudge-settings';
import { reconcileNotifications } from './reconcile-notifications';

const MAX_TIMER_DELAY_MS = 24 * DAY_MS;
/** Planning reads every connection, so it follows an edit's render and an import's last batch. */
const CONNECTION_DEBOUNCE_MS = 250;

interface SchedulerState {
  /** Undefined until it has been read. */
  permission?: PermissionStatus;
  /** The system refused a change in the last reconciliation. */
  hasFailed: boolean;
  /** Advances whenever a reminder falls due. */
  reconciledAtMs: number;
}

/** Reconciles at launch, on foreground, on every change and whenever something falls due. */
export interface ReminderScheduler {
  store: StoreApi<SchedulerState>;
  requestReconciliation(): void;
  /** Shows the system dialog if it can, and schedules notifications once permission is granted. */
  requestPermission(): Promise<PermissionStatus>;
  /** Leaves notifications pending, so that they arrive while the app is closed. */
  stop(): void;
}

export function startReminderScheduler(
  account: AccountContext,
  proAccess: ProAccess,
): ReminderScheduler {
  const { appLifecycle, clock, localNotifications, push } = account.services;
  const store = createStore<SchedulerState>(() => ({
    hasFailed: false,
    reconciledAtMs: clock.getNowMs(),
  }));
  const enqueue = getNotificationQueue(localNotifications);
  const nudgeSender = createNudgeSender(account);
  let cancelTimer: Unsubscribe | undefined;
  let cancelDeferredRequest: Unsubscribe | undefined;
  let isQueued = false;
  let isStopped = false;
  // After a force stop, Android still lists notifications whose alarms it has cancelled.
  let shouldRescheduleAll = true;

  const canNudge = () =>
    proAccess.store.getState().isPro && account.localValues.get(ARE_NUDGES_ENABLED);

  function requestReconciliation() {
    cancelDeferredRequest?.();
    cancelDeferredRequest = undefined;
    if (isQueued) return;
    isQueued = true;
    void enqueue(runReconciliation);
  }

  function handleConnectionChange() {
    if (appLifecycle.getState() !== 'active') return requestReconciliation();
    cancelDeferredRequest?.();
    cancelDeferredRequest = clock.scheduleTimeout(requestReconciliation, CONNECTION_DEBOUNCE_MS);
  }

  async function runReconciliation() {
    isQueued = false;
    if (isStopped) return;
    const nowMs = clock.getNowMs();
    let nudges: Nudge[] = [];
    store.setState({ reconciledAtMs: nowMs });
    try {
      const permission = await localNotifications.getPermission();
      store.setState({ permission });
      nudges = await reconcileNotifications(account, {
        nowMs,
        hasPermission: permission === 'granted',
        canNudge: canNudge(),
        shouldRescheduleAll,
      });
      shouldRescheduleAll = false;
      store.setState({ hasFailed: false });
    } catch {
      store.setState({ hasFailed: true });
    }
    if (isStopped) return;
    restartTimer(nudges, nowMs);
    if (canNudge()) void nudgeSender.updateSchedule(nudges, nowMs);
  }

  function restartTimer(nudges: readonly Nudge[], reconciledAtMs: number) {
    cancelTimer?.();
    const nextReminder = getOpenReminders(account).find(({ alertMs }) => alertMs > reconciledAtMs);
    const nextDueMs = Math.min(
      nextReminder?.alertMs ?? Infinity,
      ...nudges.map(({ dueAt }) => Date.parse(dueAt)),
    );
    if (nextDueMs === Infinity) return;
    const delayMs = Math.min(nextDueMs - clock.getNowMs(), MAX_TIMER_DELAY_MS);
    cancelTimer = clock.scheduleTimeout(requestReconciliation, delayMs);
  }

  function handlePushMessage({ userId, payload }: PushMessage) {
    enqueue(async () => {
      if (!isStopped && userId === account.userId && canNudge())
        await showPushedNudge(account, payload);
    }).then(requestReconciliation, requestReconciliation);
  }

  const subscriptions = [
    account.records.reminders.store.subscribe(requestReconciliation),
    account.records.connections.store.subscribe(handleConnectionChange),
    account.records.blocks.store.subscribe(requestReconciliation),
    account.localValues.getStore(ARE_NUDGES_ENABLED).subscribe(requestReconciliation),
    proAccess.store.subscribe(requestReconciliation),
    appLifecycle.onStateChange((state) => {
      // The debounce timer does not run while the app is suspended.
      if (state === 'active' || cancelDeferredRequest) requestReconciliation();
    }),
    push.onMessage(handlePushMessage),
  ];
  requestReconciliation();

  return {
    store,
    requestReconciliation,
    requestPermission: () => localNotifications.requestPermission().finally(requestReconciliation),
    stop() {
      isStopped = true;
      cancelDeferredRequest?.();
      cancelTimer?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
