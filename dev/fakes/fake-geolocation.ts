// SCAFFOLD
import type { FakeEnvironment } from './fake-environment';
import type { Geolocation } from '@wellmet/mobile/src/client/services/geolocation';

export function createFakeGeolocation(_environment: FakeEnvironment): Geolocation {
  return {} as Geolocation;
}
