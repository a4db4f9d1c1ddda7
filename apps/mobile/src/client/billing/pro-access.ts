// SCAFFOLD
import { entitlementSchema } from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountContext } from '../account/account-context';
import { defineLocalValue } from '../storage/local-values';

export const CACHED_ENTITLEMENT = defineLocalValue('entitlement', entitlementSchema, {
  pro: false,
});

export interface ProAccess {
  store: StoreApi<{ isPro: boolean }>;
  stop(): void;
}

export function startProAccess(account: AccountContext): ProAccess {
  return {
    store: createStore(() => ({ isPro: account.localValues.get(CACHED_ENTITLEMENT).pro })),
    stop() {},
  };
}
