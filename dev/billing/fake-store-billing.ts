import type { Billing } from '@wellmet/mobile/src/client/services/billing';
import type { CloudFunctions } from '@wellmet/mobile/src/client/services/cloud-functions';
import { createAppStoreBilling } from '@wellmet/mobile/src/platform/billing/app-store-billing';
import { createReadOnlyBilling } from '@wellmet/mobile/src/platform/billing/read-only-billing';
import type { FakeStore } from './fake-store';

export interface FakeStoreBilling extends Billing {
  store: FakeStore;
  /** Call it while the app is not running. */
  setPlatform(platform: 'ios' | 'android'): void;
}

/** The production billing code, over a fake store. */
export function createFakeStoreBilling(
  store: FakeStore,
  cloudFunctions: CloudFunctions,
): FakeStoreBilling {
  const billingByPlatform = {
    ios: createAppStoreBilling(store, cloudFunctions),
    android: createReadOnlyBilling(cloudFunctions),
  };
  const billing: FakeStoreBilling = {
    ...billingByPlatform.ios,
    store,
    setPlatform: (platform) => void Object.assign(billing, billingByPlatform[platform]),
  };
  return billing;
}
