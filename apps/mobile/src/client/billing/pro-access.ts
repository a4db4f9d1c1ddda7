import {
  entitlementSchema,
  FREE_ENTITLEMENT,
  hasProAccess,
  type Entitlement,
  type PlanId,
} from '@wellmet/core';
import { deepEqual } from 'fast-equals';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountContext } from '../account/account-context';
import { createSerialQueue } from '../async/serial-queue';
import type { Unsubscribe } from '../services/subscription';
import { defineLocalValue } from '../storage/local-values';
import { getExpiryCheckDelayMs, isRefreshDue } from './refresh-schedule';

export const CACHED_ENTITLEMENT = defineLocalValue(
  'entitlement',
  entitlementSchema,
  FREE_ENTITLEMENT,
);

export interface ProAccessState {
  isPro: boolean;
  /** The server's last response. */
  entitlement: Entitlement;
}

export interface ProAccess {
  store: StoreApi<ProAccessState>;
  /** The Pro action that opened the Paywall, which runs it after a purchase. */
  deferredAction: StoreApi<{ run?: () => void }>;
  /** Both reject as Billing does. */
  purchasePlan(planId: PlanId): Promise<void>;
  restorePurchases(): Promise<void>;
  stop(): void;
}

/** Starts from the cached entitlement, and keeps it current whenever the server can be reached. */
export function startProAccess({ userId, services, localValues }: AccountContext): ProAccess {
  const { auth, appLifecycle, billing, clock, networkStatus } = services;
  const store = createStore(() => createState(localValues.get(CACHED_ENTITLEMENT)));
  // One request at a time, so that a slow refresh cannot overwrite a later purchase.
  const enqueue = createSerialQueue();
  let cancelExpiryCheck: Unsubscribe | undefined;
  let verifiedAtMs: number | undefined;
  /** False while the server session is missing or another user's, and after `stop`. */
  let hasOwnSession = false;

  function createState(entitlement: Entitlement): ProAccessState {
    return { entitlement, isPro: hasProAccess(entitlement, clock.getNowMs()) };
  }

  function applyEntitlement(entitlement: Entitlement) {
    cancelExpiryCheck?.();
    const delayMs = getExpiryCheckDelayMs(entitlement, clock.getNowMs());
    if (delayMs !== undefined) cancelExpiryCheck = clock.scheduleTimeout(checkEntitlement, delayMs);

    const state = createState(entitlement);
    if (!deepEqual(state, store.getState())) store.setState(state);
  }

  async function requestEntitlement(sendRequest: () => Promise<Entitlement>) {
    verifiedAtMs = undefined;
    const entitlement = await sendRequest();
    if (!hasOwnSession) return;
    verifiedAtMs = clock.getNowMs();
    applyEntitlement(entitlement);
    if (deepEqual(entitlement, localValues.get(CACHED_ENTITLEMENT))) return;
    // A full disk must not fail a paid purchase; the next refresh writes the cache again.
    await localValues.set(CACHED_ENTITLEMENT, entitlement).catch(() => undefined);
  }

  function refreshEntitlement({ isForced }: { isForced: boolean }) {
    const refresh = enqueue(async () => {
      if (isForced) verifiedAtMs = undefined;
      if (!hasOwnSession || !networkStatus.isOnline()) return;
      if (!isRefreshDue(store.getState().entitlement, verifiedAtMs, clock.getNowMs())) return;
      await requestEntitlement(() => billing.getEntitlement());
    });
    // The cached entitlement stays in force, and the refresh stays due.
    refresh.catch(() => undefined);
  }

  function checkEntitlement() {
    applyEntitlement(store.getState().entitlement);
    refreshEntitlement({ isForced: false });
  }

  applyEntitlement(store.getState().entitlement);
  const subscriptions = [
    auth.onUserChange((serverUserId) => {
      hasOwnSession = serverUserId === userId;
      checkEntitlement();
    }),
    appLifecycle.onStateChange((appState) => {
      if (appState === 'active') checkEntitlement();
    }),
    networkStatus.onChange(checkEntitlement),
    billing.onStoreChange(() => refreshEntitlement({ isForced: true })),
  ];

  return {
    store,
    deferredAction: createStore(() => ({})),
    purchasePlan: (planId) => enqueue(() => requestEntitlement(() => billing.purchase(planId))),
    restorePurchases: () => enqueue(() => requestEntitlement(() => billing.restore())),
    stop() {
      hasOwnSession = false;
      cancelExpiryCheck?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
