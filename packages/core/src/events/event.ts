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
});
/** The spec's Event; the suffix avoids the global `Event` type. */
export type EventRecord = z.infer<typeof eventSchema>;

export function findActiveEvent(
  events: readonly EventRecord[],
  nowMs: number,
): EventRecord | undefined {
  return events.find(
    (event) =>
      event.active && Date.parse(event.startAt) <= nowMs && nowMs < Date.parse(event.endAt),
  );
}
