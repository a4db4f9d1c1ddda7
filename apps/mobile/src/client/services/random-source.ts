/** Cryptographically secure in production. */
export interface RandomSource {
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
}
