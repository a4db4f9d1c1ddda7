import type { AccountContext } from '@wellmet/mobile/src/client/account/account-context';
import { CACHED_ENTITLEMENT } from '@wellmet/mobile/src/client/billing/pro-access';
import type { FakeStoreBilling } from './fake-store-billing';

/** Buys a year of Pro from the fake store, without the trial, while the app is not running. */
export async function grantPro({ services, localValues }: AccountContext): Promise<void> {
  const billing = services.billing as FakeStoreBilling;
  billing.store.isTrialOffered = false;
  await localValues.set(CACHED_ENTITLEMENT, await billing.purchase('yearly'));
}
