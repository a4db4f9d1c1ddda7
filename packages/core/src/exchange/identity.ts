import { z } from 'zod';
import { dateTimeSchema } from '../common';

/** The account's X25519 key pair, in base64url. */
export const identitySchema = z.looseObject({
  id: z.string(),
  publicKey: z.string(),
  secretKey: z.string(),
  createdAt: dateTimeSchema,
});
export type Identity = z.infer<typeof identitySchema>;
