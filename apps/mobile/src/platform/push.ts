// SCAFFOLD
import type { Push } from '../client/services/push';

export function createPush(): Push {
  return {} as Push;
}
