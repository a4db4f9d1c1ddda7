import { z } from 'zod';

/** The system stores these across app updates, so fields may be added only as optional. */
export const localNotificationSchema = z.object({
  id: z.string(),
  /** The account that scheduled it. */
  userId: z.string(),
  /** Only `reminder` has the Done and Snooze buttons. */
  kind: z.enum(['reminder', 'reminderGroup', 'nudge']),
  fireAtMs: z.number(),
  title: z.string(),
  body: z.string(),
  /** Empty in a nudge. */
  reminderIds: z.array(z.string()),
});
export type LocalNotification = z.infer<typeof localNotificationSchema>;
