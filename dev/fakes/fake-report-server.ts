// SCAFFOLD
import type { FakeServerEnvironment } from './fake-environment';

export type FakeReportServer = object;

export function createFakeReportServer(_environment: FakeServerEnvironment): FakeReportServer {
  return {};
}
