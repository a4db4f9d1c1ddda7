import { v5 as createUuidV5 } from 'uuid';
import { getConnectionId } from '../connections/connection';
import { foldSearchText } from '../connections/search-text';
import { findPlacesInRange, type LocatedPlace, type Place } from './place';
import type { PlacePayload } from './place-payload';

/** Part of the stored format: changing it changes the id of every received place. */
const RECEIVED_PLACE_ID_NAMESPACE = '2b6f4c7a-91d3-4e58-a0c4-7f15e8d2b693';

/**
 * The saved place that `payload` describes: one in range with the same origin, which survives
 * renaming and passing on, or else with the same name. `originId` alone is only a claim.
 */
export function findSamePlace(places: readonly Place[], payload: PlacePayload): Place | undefined {
  const candidates = findPlacesInRange(places, payload);
  return (
    candidates.find(({ id, originId = id }) => originId === payload.originId) ??
    candidates.find(({ name }) => foldSearchText(name) === foldSearchText(payload.name))
  );
}

/** The id is a hash, so the sender cannot choose it and two phones of one account agree on it. */
export function createReceivedPlace(payload: PlacePayload, receivedAt: string): LocatedPlace {
  const { originId, name, category, lat, lng } = payload;
  return {
    id: createUuidV5(JSON.stringify([originId, lat, lng]), RECEIVED_PLACE_ID_NAMESPACE),
    name,
    category,
    note: '',
    lat,
    lng,
    status: 'wantToGo',
    sharedByConnectionId: getConnectionId(payload.fromUserId),
    sharedByName: payload.fromName,
    sharedMessage: payload.message || undefined,
    receivedAt,
    originId,
  };
}

/** True when `payload` has a message that `place` holds neither as its message nor in its note. */
export function hasUnsavedPlaceMessage(place: Place, { message }: PlacePayload): boolean {
  return message !== place.sharedMessage && !place.note.includes(message);
}
