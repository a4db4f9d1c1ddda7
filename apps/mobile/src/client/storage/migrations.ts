import { CodedError } from '@wellmet/core';
import type { StorageEntry } from '../services/key-value-storage';
import type { AccountStorage } from './account-storage';

/** Returns the entries to write. Must be idempotent: it runs again after a crash. */
export type Migration = (entries: readonly StorageEntry[]) => StorageEntry[];

/** `MIGRATIONS[index]` converts format version `index + 1` to the next. Only append. */
const MIGRATIONS: readonly Migration[] = [];

const FORMAT_VERSION_KEY = 'formatVersion';

/**
 * Reads the account's entries in the current format. Data of an unknown format version is left
 * untouched and rejected with the code `newerFormat`.
 */
export async function readMigratedEntries(
  storage: AccountStorage,
  migrations = MIGRATIONS,
): Promise<StorageEntry[]> {
  const currentVersion = migrations.length + 1;
  let entries = await storage.readAllEntries();
  const versionText = entries.find(([key]) => key === FORMAT_VERSION_KEY)?.[1];
  if (versionText === undefined) {
    await storage.writeEntries([[FORMAT_VERSION_KEY, String(currentVersion)]]);
    return entries;
  }

  let version = Number(versionText);
  if (!Number.isInteger(version) || version < 1 || version > currentVersion) {
    throw new CodedError(
      'newerFormat',
      `formatVersion ${versionText} is not in the supported range 1 to ${currentVersion}`,
    );
  }
  for (const migrate of migrations.slice(version - 1)) {
    await storage.writeEntries(migrate(entries));
    version += 1;
    // A separate write, because a batch is not atomic.
    await storage.writeEntries([[FORMAT_VERSION_KEY, String(version)]]);
    entries = await storage.readAllEntries();
  }
  return entries;
}
