import type { Clock } from '@wellmet/mobile/src/client/services/clock';
import { createRadio, type Radio } from '../radio/radio';
import { createFakeBillingServer } from './fake-billing-server';
import type { FakeServerEnvironment } from './fake-environment';
import { createFakePushServer } from './fake-push';
import { createFakeRecordServer } from './fake-record-server';
import { createFakeReportServer } from './fake-report-server';
import { createFakeRoomServer } from './fake-room-server';
import { createSeededRandom, type SeededRandom } from './seeded-random';

function createFakeServer(clock: Clock) {
  const environment: FakeServerEnvironment = { clock, functionHandlers: new Map() };
  const billing = createFakeBillingServer(environment);
  return {
    ...environment,
    billing,
    push: createFakePushServer(environment),
    records: createFakeRecordServer(environment),
    reports: createFakeReportServer(environment),
    rooms: createFakeRoomServer(environment, billing),
  };
}

/** What several fake phones share. */
export interface FakeWorld<WorldClock extends Clock = Clock> {
  clock: WorldClock;
  random: SeededRandom;
  radio: Radio;
  server: ReturnType<typeof createFakeServer>;
}

export function createFakeWorld<WorldClock extends Clock>(
  clock: WorldClock,
  seed: string | number = 1,
): FakeWorld<WorldClock> {
  return {
    clock,
    random: createSeededRandom(seed),
    radio: createRadio(clock, createSeededRandom(`radio ${seed}`)),
    server: createFakeServer(clock),
  };
}
