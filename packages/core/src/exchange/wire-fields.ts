import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { z } from 'zod';

export const X25519_KEY_BYTES = 32;
const NONCE_BYTES = 16;
const ADVERTISEMENT_ID_BYTES = 6;
/** The limit of Firebase Authentication. */
const MAX_USER_ID_LENGTH = 128;

export interface RandomByteSource {
  getRandomBytes(byteCount: number): Uint8Array;
}

function createBase64urlSchema(byteCount: number) {
  return z.string().refine((text) => {
    try {
      return fromBase64url(text).length === byteCount;
    } catch {
      return false;
    }
  });
}

export const peerUserIdSchema = z
  .string()
  .max(MAX_USER_ID_LENGTH)
  .regex(/^[\w-]+$/);
export const publicKeySchema = createBase64urlSchema(X25519_KEY_BYTES);
export const nonceSchema = createBase64urlSchema(NONCE_BYTES);

export function createExchangeNonce(random: RandomByteSource): string {
  return toBase64url(random.getRandomBytes(NONCE_BYTES));
}

export function createAdvertisementId(random: RandomByteSource): string {
  return toBase64url(random.getRandomBytes(ADVERTISEMENT_ID_BYTES));
}
