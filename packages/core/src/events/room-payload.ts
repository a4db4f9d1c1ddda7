import { z } from 'zod';
import { dateTimeSchema } from '../common';
import type { EventFields } from './event';
import { eventNameSchema } from './event-form';
import { roomIdSchema } from './room-code';

/** What a phone needs to set up the event of a room. */
export const roomDetailsSchema = z
  .object({
    roomId: roomIdSchema,
    name: eventNameSchema,
    startAt: dateTimeSchema,
    endAt: dateTimeSchema,
  })
  .refine(({ startAt, endAt }) => Date.parse(startAt) < Date.parse(endAt));
export type RoomDetails = z.infer<typeof roomDetailsSchema>;

export const roomPayloadSchema = roomDetailsSchema.safeExtend({ type: z.literal('room') });

export function toRoomDetails(roomId: string, { name, startAt, endAt }: EventFields): RoomDetails {
  return { roomId, name, startAt, endAt };
}
