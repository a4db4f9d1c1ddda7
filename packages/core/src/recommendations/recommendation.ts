import { z } from 'zod';
import { dateTimeSchema } from '../common';

export const recommendationSchema = z.looseObject({
  id: z.string(),
  subjectConnectionId: z.string(),
  toConnectionId: z.string(),
  reason: z.string(),
  createdAt: dateTimeSchema,
  direction: z.enum(['sent', 'received']),
});
export type Recommendation = z.infer<typeof recommendationSchema>;
