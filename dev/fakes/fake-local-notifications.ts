// SCAFFOLD
import type { FakeEnvironment } from './fake-environment';
import type { LocalNotifications } from '@wellmet/mobile/src/client/services/local-notifications';

export function createFakeLocalNotifications(_environment: FakeEnvironment): LocalNotifications {
  return {} as LocalNotifications;
}
