import type { Services } from '../services/services';
import { createAccountStorage, type AccountStorage } from '../storage/account-storage';
import { createCollections, type Collections } from '../storage/collections';
import { createLocalValues, type LocalValues } from '../storage/local-values';
import { readMigratedEntries } from '../storage/migrations';
import { createPhotoStore, type PhotoStore } from '../storage/photo-store';

/** The services and one user's local data: the first parameter of most workflows. */
export interface AccountContext {
  userId: string;
  services: Services;
  storage: AccountStorage;
  records: Collections;
  localValues: LocalValues;
  photos: PhotoStore;
}

/** Reads local storage only, and starts nothing. */
export async function loadAccountContext(
  services: Services,
  userId: string,
): Promise<AccountContext> {
  const storage = createAccountStorage(services.keyValueStorage, userId);
  const entries = await readMigratedEntries(storage);
  return {
    userId,
    services,
    storage,
    records: createCollections(storage, entries),
    localValues: createLocalValues(storage, entries),
    photos: createPhotoStore(services.fileStorage, services.random, userId),
  };
}
