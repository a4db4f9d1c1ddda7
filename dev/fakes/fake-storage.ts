import { toJpegDataUri } from '@wellmet/core';
import type { FileStorage } from '@wellmet/mobile/src/client/services/file-storage';
import type { KeyValueStorage } from '@wellmet/mobile/src/client/services/key-value-storage';

/** Android cannot read back a longer value. */
const MAX_VALUE_LENGTH = 2_000_000;

/** The contents of one phone's storage. */
export interface FakeDisk {
  entries: Map<string, string>;
  files: Map<string, Uint8Array>;
  /** How many more entries or files can be written: 0 is a full disk, a small number a crash. */
  remainingWriteCount: number;
}

export function createFakeDisk(): FakeDisk {
  return { entries: new Map(), files: new Map(), remainingWriteCount: Infinity };
}

function countWrite(disk: FakeDisk) {
  if (disk.remainingWriteCount <= 0) throw new Error('disk is full: remainingWriteCount is 0');
  disk.remainingWriteCount -= 1;
}

export function createFakeKeyValueStorage(disk: FakeDisk): KeyValueStorage {
  return {
    readEntries: async (keyPrefix) =>
      [...disk.entries].filter(([key]) => key.startsWith(keyPrefix)),
    readText: async (key) => disk.entries.get(key) ?? null,
    async writeEntries(entries) {
      for (const [key, text] of entries) {
        if (text.length > MAX_VALUE_LENGTH)
          throw new Error(`value length ${text.length} exceeds ${MAX_VALUE_LENGTH}`);
        countWrite(disk);
        disk.entries.set(key, text);
      }
    },
    deleteKeys: async (keys) => keys.forEach((key) => disk.entries.delete(key)),
  };
}

export function createFakeFileStorage(disk: FakeDisk): FileStorage {
  return {
    async writeFile(path, bytes) {
      countWrite(disk);
      disk.files.set(path, Uint8Array.from(bytes));
    },
    readFile: async (path) => disk.files.get(path) ?? null,
    hasFile: (path) => disk.files.has(path),
    deleteFile: async (path) => void disk.files.delete(path),
    async deleteDirectory(directory) {
      for (const path of [...disk.files.keys()]) {
        if (path.startsWith(`${directory}/`)) disk.files.delete(path);
      }
    },
    getFileUri: (path) => toJpegDataUri(disk.files.get(path) ?? new Uint8Array()),
  };
}
