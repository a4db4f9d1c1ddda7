import { z } from 'zod';
import { dateTimeSchema } from '../common';

export const reminderSchema = z.looseObject({
  id: z.string(),
  connectionId: z.string(),
  dueAt: dateTimeSchema,
  repeat: z.enum(['none', 'weekly', 'monthly']),
  note: z.string(),
  state: z.enum(['scheduled', 'fired', 'done', 'snoozed']),
  seriesStartAt: dateTimeSchema.optional(),
  /** `getTimezoneOffset()` of the first due date, in the time zone where the user set it. */
  timeZoneOffsetMinutes: z.number().optional(),
  snoozedUntil: dateTimeSchema.optional(),
});
export type Reminder = z.infer<typeof reminderSchema>;
