// SCAFFOLD
import { z } from 'zod';

export const exchangePayloadSchema = z.object({
  type: z.literal('exchange'),
  userId: z.string(),
  nonce: z.string(),
  identityPublicKey: z.string(),
});
