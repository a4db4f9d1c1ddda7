import { CodedError, mergeEdit, type Place, type PlaceFields } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/** Rejects with `placeDeleted` if sync has deleted the record. */
export async function updatePlace(
  account: AccountContext,
  placeId: string,
  edit: (place: Place) => Place,
): Promise<void> {
  const { places } = account.records;
  await places.update(placeId, edit);
  if (!places.get(placeId)) {
    throw new CodedError('placeDeleted', `placeId ${placeId} does not exist`);
  }
}

/** Keeps what sync has changed since the editor loaded `initial`. */
export function savePlaceEdit(
  account: AccountContext,
  initial: Place,
  edited: PlaceFields,
): Promise<void> {
  return updatePlace(account, initial.id, (current) => ({
    ...current,
    ...mergeEdit({ initial, edited, current }),
  }));
}
