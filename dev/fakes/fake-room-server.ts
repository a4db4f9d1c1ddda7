// SCAFFOLD
import type { FakeServerEnvironment } from './fake-environment';

export type FakeRoomServer = object;

export function createFakeRoomServer(_environment: FakeServerEnvironment): FakeRoomServer {
  return {};
}
