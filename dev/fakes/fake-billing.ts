import type { CloudFunctions } from '@wellmet/mobile/src/client/services/cloud-functions';
import { createFakeStore } from '../billing/fake-store';
import { createFakeStoreBilling, type FakeStoreBilling } from '../billing/fake-store-billing';
import type { FakeEnvironment } from './fake-environment';
import { createFakeDisk, createFakeKeyValueStorage } from './fake-storage';

/** Each phone has its own Apple Account, whose history is not part of the app's storage. */
export function createFakeBilling(
  cloudFunctions: CloudFunctions,
  { clock, network }: FakeEnvironment,
): FakeStoreBilling {
  const storage = createFakeKeyValueStorage(createFakeDisk());
  const store = createFakeStore({ clock, storage, sendRequest: network.sendRequest });
  return createFakeStoreBilling(store, cloudFunctions);
}
