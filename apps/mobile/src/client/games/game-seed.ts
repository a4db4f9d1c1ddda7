import type { RandomSource } from '../services/random-source';

const SEED_BYTES = 4;

/** An unsigned 32-bit integer. */
export function createGameSeed(random: RandomSource): number {
  return random.getRandomBytes(SEED_BYTES).reduce((value, byte) => value * 256 + byte, 0);
}
