// SCAFFOLD
import type { LocalNotifications } from '../client/services/local-notifications';

export function createLocalNotifications(): LocalNotifications {
  return {} as LocalNotifications;
}
