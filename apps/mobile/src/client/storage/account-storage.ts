import { CodedError } from '@wellmet/core';
import { createSerialQueue } from '../async/serial-queue';
import type { KeyValueStorage, StorageEntry } from '../services/key-value-storage';

/** One account's part of the key-value storage. Keys are relative to the account's prefix. */
export interface AccountStorage {
  readAllEntries(): Promise<StorageEntry[]>;
  /** Rejects with the code `storageFailed`, or `accountClosed` after `close`. */
  writeEntries(entries: readonly StorageEntry[]): Promise<void>;
  /** Rejects later writes, so that a workflow that outlives its account cannot restore data. */
  close(): void;
  /** Closes the storage, waits for writes in flight and deletes every key. */
  deleteAllEntries(): Promise<void>;
}

/** The prefix of an account's storage keys, and the directory of its files. */
export function getAccountPath(userId: string): string {
  return `accounts/${userId}`;
}

export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const keyPrefix = `${getAccountPath(userId)}/`;
  const enqueue = createSerialQueue();
  let isClosed = false;

  return {
    async readAllEntries() {
      const entries = await storage.readEntries(keyPrefix);
      return entries.map(([key, text]) => [key.slice(keyPrefix.length), text]);
    },
    async writeEntries(entries) {
      if (isClosed) throw new CodedError('accountClosed', `storage of userId ${userId} is closed`);
      try {
        await enqueue(() =>
          storage.writeEntries(entries.map(([key, text]) => [keyPrefix + key, text])),
        );
      } catch (cause) {
        throw new CodedError('storageFailed', `writing ${entries.length} entries failed`, {
          cause,
        });
      }
    },
    close() {
      isClosed = true;
    },
    deleteAllEntries() {
      isClosed = true;
      return enqueue(async () => {
        const entries = await storage.readEntries(keyPrefix);
        await storage.deleteKeys(entries.map(([key]) => key));
      });
    },
  };
}
