import { rngChacha8 } from '@noble/ciphers/chacha.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { RandomSource } from '@wellmet/mobile/src/client/services/random-source';
import { v4 as createUuidV4 } from 'uuid';

export interface SeededRandom extends RandomSource {
  /** At least 0 and less than 1. */
  getFraction(): number;
  /** At least 0 and less than `count`. */
  getIndex(count: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const POOL_BYTES = 1_024;

/** The same `seed` gives the same sequence. */
export function createSeededRandom(seed: string | number): SeededRandom {
  const generator = rngChacha8(sha256(utf8ToBytes(String(seed))));
  let pool: number[] = [];

  function getFraction() {
    if (pool.length === 0)
      pool = [...new Uint32Array(generator.randomBytes(POOL_BYTES).slice().buffer)];
    return (pool.pop() ?? 0) / 2 ** 32;
  }

  const getIndex = (count: number) => Math.floor(getFraction() * count);

  return {
    getRandomBytes: (byteCount) => generator.randomBytes(byteCount),
    createUuid: () => createUuidV4({ random: generator.randomBytes(16) }),
    getFraction,
    getIndex,
    pickItem(items) {
      const item = items[getIndex(items.length)];
      if (item === undefined) throw new Error('items is empty');
      return item;
    },
  };
}
