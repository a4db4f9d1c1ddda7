import { unsafeSkipN, unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface GameRandom {
  /** An integer from `minimum` to `maximum`, both included. */
  getInteger(minimum: number, maximum: number): number;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

/** Spreads consecutive levels over the 32-bit seed range. */
const LEVEL_MULTIPLIER = 0x9e3779b1;
/** The generator's first outputs are correlated for similar seeds. */
const WARM_UP_COUNT = 16;
const MAX_SORT_KEY = 2 ** 30;

/** The same `seed` and `level` give the same sequence on every phone. */
export function createGameRandom(seed: number, level: number): GameRandom {
  const generator = xoroshiro128plus(seed ^ Math.imul(level, LEVEL_MULTIPLIER));
  unsafeSkipN(generator, WARM_UP_COUNT);
  const getInteger = (minimum: number, maximum: number) =>
    unsafeUniformIntDistribution(minimum, maximum, generator);

  return {
    getInteger,
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: getInteger(0, MAX_SORT_KEY) }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ item }) => item),
  };
}
