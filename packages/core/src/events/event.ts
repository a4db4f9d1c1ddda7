import { z } from 'zod';
import { dateTimeSchema } from '../common';

export const eventSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  startAt: dateTimeSchema,
  endAt: dateTimeSchema,
  /** False once the user has stopped the event. Otherwise the clock decides. */
  active: z.boolean(),
  roomId: z.string().optional(),
  /** True when this account created the room, and so publishes its name and times. */
  isRoomOwner: z.boolean().optional(),
});
/** The suffix avoids the global `Event` type. */
export type EventRecord = z.infer<typeof eventSchema>;
export type EventFields = Pick<EventRecord, 'name' | 'startAt' | 'endAt'>;
