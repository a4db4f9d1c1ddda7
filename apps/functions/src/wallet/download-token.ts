import { hkdfSync } from 'node:crypto';
import { SECOND_MS } from '@wellmet/core';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { z } from 'zod';
import { PASS_LINK_LIFETIME_SECONDS } from './pass-content';

const KEY_BYTES = 32;

const claimsSchema = z.object({ userId: z.string(), inviteLink: z.string() });
type DownloadClaims = z.infer<typeof claimsSchema>;

function deriveTokenKey(secret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', 'wellmet pass download', KEY_BYTES));
}

/** An encrypted JWT: the server stores nothing, and the download link shows no card data. */
export function createDownloadToken(
  { userId, inviteLink }: DownloadClaims,
  secret: string,
  nowMs: number,
): Promise<string> {
  return new EncryptJWT({ userId, inviteLink })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(Math.floor(nowMs / SECOND_MS) + PASS_LINK_LIFETIME_SECONDS)
    .encrypt(deriveTokenKey(secret));
}

/** Returns undefined for a token that is expired, altered or encrypted with another secret. */
export async function readDownloadToken(
  token: string,
  secret: string,
  nowMs: number,
): Promise<DownloadClaims | undefined> {
  try {
    const { payload } = await jwtDecrypt(token, deriveTokenKey(secret), {
      currentDate: new Date(nowMs),
      keyManagementAlgorithms: ['dir'],
      contentEncryptionAlgorithms: ['A256GCM'],
    });
    return claimsSchema.parse(payload);
  } catch {
    return undefined;
  }
}
