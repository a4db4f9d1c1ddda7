// SCAFFOLD
import type { FakeEnvironment } from './fake-environment';
import type { FakeBillingServer } from './fake-billing-server';
import type { Billing } from '@wellmet/mobile/src/client/services/billing';

export function createFakeBilling(
  _server: FakeBillingServer,
  _environment: FakeEnvironment,
): Billing {
  return {} as Billing;
}
