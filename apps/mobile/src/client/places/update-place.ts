import { CodedError, type Place } from '@wellmet/core';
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
