import { CodedError, mergeRecordValues, type Place, type PlaceFields } from '@wellmet/core';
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

/** Also keeps what sync has changed since the editor opened with `base`. */
export function savePlaceEdit(
  account: AccountContext,
  base: Place,
  fields: PlaceFields,
): Promise<void> {
  // The edit is `remote`, because that side wins a conflict in a field other than the note.
  const remote = { ...base, ...fields };
  return updatePlace(
    account,
    base.id,
    (local) => mergeRecordValues('places', { base, local, remote }) as Place,
  );
}
