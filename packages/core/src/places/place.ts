import { z } from 'zod';
import { dateTimeSchema } from '../common';

export const placeSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  category: z.string(),
  note: z.string(),
  lat: z.number().optional(),
  lng: z.number().optional(),
  verifiedAt: dateTimeSchema.optional(),
  status: z.enum(['been', 'wantToGo']),
  sharedByConnectionId: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;
