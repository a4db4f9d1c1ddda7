import { CodedError } from '@wellmet/core';
import type { CloudFunctions } from '@wellmet/mobile/src/client/services/cloud-functions';
import type { DeviceServices } from '@wellmet/mobile/src/client/services/services';
import { createFakeStore } from './fake-store';
import { createFakeStoreBilling, type FakeStoreBilling } from './fake-store-billing';

/** For the dev app: the fake store's history is kept on the phone, so it survives a reload. */
export function createEmulatorBilling(
  cloudFunctions: CloudFunctions,
  { clock, keyValueStorage, networkStatus }: DeviceServices,
): FakeStoreBilling {
  const store = createFakeStore({
    clock,
    storage: keyValueStorage,
    async sendRequest() {
      if (!networkStatus.isOnline()) throw new CodedError('unavailable', 'isOnline is false');
    },
  });
  return createFakeStoreBilling(store, cloudFunctions);
}
