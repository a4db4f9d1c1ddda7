import type { AccountContext } from '../account/account-context';
import { deleteTextDrafts } from './text-drafts';

/**
 * Deletes connections with their reminders, meetups, drafts and photos. The connections are deleted
 * last, so an interrupted deletion leaves no orphan and the user can repeat it.
 */
export async function deleteConnections(
  account: AccountContext,
  connectionIds: readonly string[],
): Promise<void> {
  const { connections, meetups, reminders } = account.records;
  const deletedIds = new Set(connectionIds);
  for (const collection of [reminders, meetups]) {
    await collection.deleteMany(
      collection
        .getAll()
        .flatMap(({ id, connectionId }) => (deletedIds.has(connectionId) ? id : [])),
    );
  }
  await deleteTextDrafts(account, deletedIds);
  for (const photoName of getUnsharedPhotoNames(account, deletedIds)) {
    await account.photos.deletePhoto(photoName);
  }
  await connections.deleteMany(connectionIds);
}

/** After a merge, the remaining connection may use the photo of the deleted one. */
function getUnsharedPhotoNames(account: AccountContext, deletedIds: ReadonlySet<string>): string[] {
  const deletedNames: string[] = [];
  const retainedNames = new Set<string>();
  for (const { id, cardSnapshot } of account.records.connections.getAll()) {
    const photoName = cardSnapshot.photoUri;
    if (!photoName) continue;
    if (deletedIds.has(id)) deletedNames.push(photoName);
    else retainedNames.add(photoName);
  }
  // A malformed name has no URI and no file.
  return deletedNames.filter(
    (name) => !retainedNames.has(name) && account.photos.getPhotoUri(name),
  );
}
