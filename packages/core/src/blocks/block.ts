import { z } from 'zod';
import { dateTimeSchema } from '../common';

export const blockSchema = z.looseObject({
  /** `getConnectionId(peerUserId)`. */
  id: z.string(),
  peerUserId: z.string(),
  displayName: z.string(),
  createdAt: dateTimeSchema,
});
export type Block = z.infer<typeof blockSchema>;
