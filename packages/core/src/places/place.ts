import { z } from 'zod';
import { dateTimeSchema } from '../common';
import { getDistanceMeters, type LatLng } from './distance';

export const PLACE_RADIUS_METERS = 150;

export const PLACE_CATEGORIES = [
  'cafe',
  'food',
  'drinks',
  'outdoors',
  'culture',
  'shop',
  'work',
  'other',
] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const placeSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  category: z.string(),
  /** Private: no code holds it. */
  note: z.string(),
  lat: z.number().optional(),
  lng: z.number().optional(),
  verifiedAt: dateTimeSchema.optional(),
  status: z.enum(['been', 'wantToGo']),
  /** Derived from the sender's user id, so the connection may not exist. */
  sharedByConnectionId: z.string().optional(),
  /** Shown while the sender is not a connection. */
  sharedByName: z.string().optional(),
  sharedMessage: z.string().optional(),
  receivedAt: dateTimeSchema.optional(),
  /** The id of a received place on the phone that first tagged it. Never a storage key. */
  originId: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;
export type PlaceStatus = Place['status'];
export type LocatedPlace = Place & LatLng;

export function hasCoordinates(place: Place): place is LocatedPlace {
  return place.lat !== undefined && place.lng !== undefined;
}

/** Returns `other` for a category that this app version does not know. */
export function toPlaceCategory(category: string): PlaceCategory {
  return PLACE_CATEGORIES.find((knownCategory) => knownCategory === category) ?? 'other';
}

/** The places within PLACE_RADIUS_METERS of `center`, nearest first. */
export function findPlacesInRange(places: readonly Place[], center: LatLng): LocatedPlace[] {
  return places
    .filter(hasCoordinates)
    .map((place) => ({ place, distanceMeters: getDistanceMeters(center, place) }))
    .filter(({ distanceMeters }) => distanceMeters <= PLACE_RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ place }) => place);
}
