import {
  appendMissingText,
  CodedError,
  createReceivedPlace,
  findSamePlace,
  toIsoDateTime,
  type PlacePayload,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { isUserBlocked } from '../blocking/is-user-blocked';
import { updatePlace } from './update-place';

export interface ReceivePlaceResult {
  placeId: string;
  /** False when the user already had the place, which is then unchanged. */
  isNew: boolean;
}

/** Adds the place to Want to go. Rejects with `senderBlocked` for a code from a blocked person. */
export async function receivePlace(
  account: AccountContext,
  payload: PlacePayload,
): Promise<ReceivePlaceResult> {
  if (isUserBlocked(account, payload.fromUserId)) {
    throw new CodedError('senderBlocked', `fromUserId ${payload.fromUserId} is blocked`);
  }
  const { places } = account.records;
  const savedPlace = findSamePlace(places.getAll(), payload);
  if (savedPlace) return { placeId: savedPlace.id, isNew: false };

  const place = createReceivedPlace(payload, toIsoDateTime(account.services.clock.getNowMs()));
  await places.save(place);
  return { placeId: place.id, isNew: true };
}

/** Keeps the message that came with a place which the user already had. */
export function addMessageToNote(
  account: AccountContext,
  placeId: string,
  { fromName, message }: PlacePayload,
): Promise<void> {
  return updatePlace(account, placeId, (place) => ({
    ...place,
    note: appendMissingText(place.note, `${fromName}: ${message}`),
  }));
}
