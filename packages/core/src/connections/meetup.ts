import { z } from 'zod';
import { dateTimeSchema } from '../common';

export const meetupSchema = z.looseObject({
  id: z.string(),
  connectionId: z.string(),
  date: dateTimeSchema,
  note: z.string(),
  eventId: z.string().optional(),
});
export type Meetup = z.infer<typeof meetupSchema>;
