// SCAFFOLD
import type { FakeServerEnvironment } from './fake-environment';

export type FakeRecordServer = object;

export function createFakeRecordServer(_environment: FakeServerEnvironment): FakeRecordServer {
  return {};
}
