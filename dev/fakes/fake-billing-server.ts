// SCAFFOLD
import type { FakeServerEnvironment } from './fake-environment';

export type FakeBillingServer = object;

export function createFakeBillingServer(_environment: FakeServerEnvironment): FakeBillingServer {
  return {};
}
