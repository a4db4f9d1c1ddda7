import { toBase64url } from '@exodus/bytes/base64.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { z } from 'zod';
import { dateTimeSchema } from '../common';
import { X25519_KEY_BYTES, type RandomByteSource } from './wire-fields';

/** The account's X25519 key pair, in base64url. */
export const identitySchema = z.looseObject({
  id: z.string(),
  publicKey: z.string(),
  secretKey: z.string(),
  createdAt: dateTimeSchema,
});
export type Identity = z.infer<typeof identitySchema>;
export type X25519KeyPair = Pick<Identity, 'publicKey' | 'secretKey'>;

export function createX25519KeyPair(random: RandomByteSource): X25519KeyPair {
  const secretKey = random.getRandomBytes(X25519_KEY_BYTES);
  return {
    publicKey: toBase64url(x25519.getPublicKey(secretKey)),
    secretKey: toBase64url(secretKey),
  };
}

/** Sync can leave an account with several identities. Every phone then selects the same one. */
export function findOldestIdentity(identities: readonly Identity[]): Identity | undefined {
  const getSortKey = ({ createdAt, id }: Identity) => `${createdAt} ${id}`;
  return [...identities].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  )[0];
}
