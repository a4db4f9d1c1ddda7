import {
  appendMissingText,
  findPlacesInRange,
  type LocatedPlace,
  type Place,
  type PlaceFields,
  type VerifiedLocation,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { updatePlace } from './update-place';

/** `draft` is the place as the user typed it. Only `created` has saved it. */
export type TagResult =
  | { type: 'created'; draft: LocatedPlace }
  /** `previous` is the only Want to go place in range, as it was before it moved to Been. */
  | { type: 'moved'; draft: LocatedPlace; previous: Place }
  /** Nothing is saved until the user picks one of `candidates`, or none. */
  | { type: 'ambiguous'; draft: LocatedPlace; candidates: LocatedPlace[] };

export async function tagPlace(
  account: AccountContext,
  fields: PlaceFields,
  location: VerifiedLocation,
): Promise<TagResult> {
  const { places } = account.records;
  const id = account.services.random.createUuid();
  const draft: LocatedPlace = { id, ...fields, ...location, status: 'been' };
  const wantToGoPlaces = places.getAll().filter(({ status }) => status === 'wantToGo');
  const candidates = findPlacesInRange(wantToGoPlaces, location);
  if (candidates.length > 1) return { type: 'ambiguous', draft, candidates };

  const [previous] = candidates;
  if (previous) {
    await movePlaceToBeen(account, previous.id, draft);
    return { type: 'moved', draft, previous };
  }
  await places.save(draft);
  return { type: 'created', draft };
}

/** Moves `place` to Been if `location` is in its range, and otherwise saves nothing. */
export async function tagSavedPlace(
  account: AccountContext,
  place: Place,
  location: VerifiedLocation,
): Promise<{ isInRange: boolean }> {
  const isInRange = findPlacesInRange([place], location).length > 0;
  if (isInRange) await movePlaceToBeen(account, place.id, { ...location, note: '' });
  return { isInRange };
}

/** Keeps the place's name, position, sender and message, and appends `note` to its own. */
export function movePlaceToBeen(
  account: AccountContext,
  placeId: string,
  { verifiedAt, note }: Pick<Place, 'verifiedAt' | 'note'>,
): Promise<void> {
  return updatePlace(account, placeId, (place) => ({
    ...place,
    status: 'been',
    verifiedAt,
    note: appendMissingText(place.note, note),
  }));
}

/** Saves the draft as a place of its own, then reverts a move. Idempotent, so a retry is safe. */
export async function saveAsDifferentPlace(
  account: AccountContext,
  result: TagResult,
): Promise<void> {
  const { places } = account.records;
  await places.save(result.draft);
  if (result.type !== 'moved') return;
  const { id, status, verifiedAt, note } = result.previous;
  await places.update(id, (place) => ({ ...place, status, verifiedAt, note }));
}
