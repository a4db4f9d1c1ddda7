export type StorageEntry = readonly [key: string, text: string];

export interface KeyValueStorage {
  /** Every entry whose key starts with `keyPrefix`. */
  readEntries(keyPrefix: string): Promise<StorageEntry[]>;
  readText(key: string): Promise<string | null>;
  /** Not atomic on iOS: after a crash, any subset of `entries` may be stored. */
  writeEntries(entries: readonly StorageEntry[]): Promise<void>;
  deleteKeys(keys: readonly string[]): Promise<void>;
}
