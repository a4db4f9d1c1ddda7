// SCAFFOLD
import type { Clock } from '@wellmet/mobile/src/client/services/clock';
import type { SeededRandom } from '../fakes/seeded-random';

export type Radio = object;

export function createRadio(_clock: Clock, _random: SeededRandom): Radio {
  return {};
}
