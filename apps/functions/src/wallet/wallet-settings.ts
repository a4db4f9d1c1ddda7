import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { parseJson } from '@wellmet/core';
import { z } from 'zod';

export const APPLE_SECRET_NAME = 'APPLE_WALLET_CREDENTIALS';
export const GOOGLE_SECRET_NAME = 'GOOGLE_WALLET_CREDENTIALS';

export interface WalletSettings {
  invitePageUrl: string;
  /** The public URL of the `downloadWalletPass` function. */
  downloadUrl: string;
  /** The JSON of the two secrets. A deployment without one of the wallets sets its secret to "{}". */
  appleCredentialsJson: string;
  googleCredentialsJson: string;
}

const pemSchema = z.string().includes('-----BEGIN ');

const appleCredentialsSchema = z.object({
  teamIdentifier: z.string().min(1),
  passTypeIdentifier: z.string().startsWith('pass.'),
  /** Apple's Worldwide Developer Relations intermediate certificate. */
  wwdr: pemSchema,
  signerCert: pemSchema,
  signerKey: pemSchema,
  signerKeyPassphrase: z.string().min(1).optional(),
});
export type AppleCredentials = z.infer<typeof appleCredentialsSchema>;

const googleCredentialsSchema = z.object({
  issuerId: z.string().regex(/^\d+$/),
  clientEmail: z.email(),
  privateKey: pemSchema,
});
export type GoogleCredentials = z.infer<typeof googleCredentialsSchema>;

function parseSecret<Value>(secretName: string, schema: z.ZodType<Value>, json: string): Value {
  const result = schema.safeParse(parseJson(json) ?? {});
  if (result.success) return result.data;
  const fieldNames = result.error.issues.map(({ path }) => path.join('.')).join(', ');
  const message = `secret ${secretName} has missing or invalid fields: ${fieldNames}`;
  logError(message);
  throw new HttpsError('failed-precondition', message);
}

export function parseAppleCredentials(settings: WalletSettings): AppleCredentials {
  return parseSecret(APPLE_SECRET_NAME, appleCredentialsSchema, settings.appleCredentialsJson);
}

export function parseGoogleCredentials(settings: WalletSettings): GoogleCredentials {
  return parseSecret(GOOGLE_SECRET_NAME, googleCredentialsSchema, settings.googleCredentialsJson);
}
