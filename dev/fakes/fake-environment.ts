import type { AppLifecycle } from '@wellmet/mobile/src/client/services/app-lifecycle';
import type { Clock } from '@wellmet/mobile/src/client/services/clock';
import type { FakeNetwork } from './fake-network';

/** Throws a CodedError where the real function throws an HttpsError. */
export type FakeFunctionHandler = (request: unknown, userId: string) => unknown;

/** What the in-memory stand-ins for the server share. */
export interface FakeServerEnvironment {
  /** The server's time. */
  clock: Clock;
  /** The callable functions, by name. */
  functionHandlers: Map<string, FakeFunctionHandler>;
}

/** What the fakes of one phone share. */
export interface FakeEnvironment {
  clock: Clock;
  network: FakeNetwork;
  appLifecycle: AppLifecycle;
  /** The user id of the server session. */
  getUserId(): string | null;
}
