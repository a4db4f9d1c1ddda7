import { z } from 'zod';
import { peerUserIdSchema } from '../exchange/wire-fields';
import { createTextFieldSchema } from '../profile/profile-form';
import { PROFILE_LIMITS } from '../profile/profile-limits';
import type { LocatedPlace } from './place';
import { placeFormSchema, sharePlaceFormSchema } from './place-forms';

const MAX_IDENTIFIER_LENGTH = 64;
/** About 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;

/** The content of a shared place's QR code. */
export const placePayloadSchema = z.object({
  type: z.literal('place'),
  originId: z.string().min(1).max(MAX_IDENTIFIER_LENGTH),
  name: placeFormSchema.shape.name,
  category: z.string().max(MAX_IDENTIFIER_LENGTH),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  message: sharePlaceFormSchema.shape.message,
  fromUserId: peerUserIdSchema,
  fromName: createTextFieldSchema(PROFILE_LIMITS.displayNameLength).min(1),
});
export type PlacePayload = z.infer<typeof placePayloadSchema>;

/** Omits the private note, the time of the visit, and any earlier sender and message. */
export function createPlacePayload(
  place: LocatedPlace,
  { fromUserId, fromName, message }: Pick<PlacePayload, 'fromUserId' | 'fromName' | 'message'>,
): PlacePayload {
  return {
    type: 'place',
    originId: place.originId ?? place.id,
    name: place.name,
    category: place.category,
    lat: roundCoordinate(place.lat),
    lng: roundCoordinate(place.lng),
    message,
    fromUserId,
    fromName,
  };
}

/** The result is 0 or at least 1e-6 in magnitude, so it prints without an exponent. */
export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}
