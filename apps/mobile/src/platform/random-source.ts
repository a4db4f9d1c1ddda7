import { getRandomValues, randomUUID } from 'expo-crypto';
import type { RandomSource } from '../client/services/random-source';

export function createRandomSource(): RandomSource {
  return {
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    createUuid: randomUUID,
  };
}
