import { CodedError } from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileStorage } from '../services/file-storage';
import type { RandomSource } from '../services/random-source';
import { getAccountPath } from './account-storage';

const PHOTO_NAME_PATTERN = /^[\w-]+\.jpg$/;

/** The account's photos. `Profile.photoUri` holds a photo name; a name's content never changes. */
export interface PhotoStore {
  /** The names written since launch, so that a view reloads a photo that follows its record. */
  writtenNames: StoreApi<ReadonlySet<string>>;
  /** Stores `bytes` under a new name and resolves with that name. */
  addPhoto(bytes: Uint8Array): Promise<string>;
  writePhoto(photoName: string, bytes: Uint8Array): Promise<void>;
  readPhoto(photoName: string): Promise<Uint8Array | null>;
  hasPhoto(photoName: string): boolean;
  deletePhoto(photoName: string): Promise<void>;
  /** Undefined for a malformed name, which must never be loaded as a path or URL. */
  getPhotoUri(photoName: string): string | undefined;
  /** Rejects later writes with the code `accountClosed`. */
  close(): void;
}

export function createPhotoStore(
  files: FileStorage,
  random: RandomSource,
  userId: string,
): PhotoStore {
  const writtenNames = createStore<ReadonlySet<string>>(() => new Set());
  let isClosed = false;

  function getPhotoPath(photoName: string): string {
    if (!PHOTO_NAME_PATTERN.test(photoName)) {
      throw new Error(`photoName ${photoName} does not match ${PHOTO_NAME_PATTERN}`);
    }
    return `${getAccountPath(userId)}/photos/${photoName}`;
  }

  async function writePhoto(photoName: string, bytes: Uint8Array) {
    if (isClosed) throw new CodedError('accountClosed', `photos of userId ${userId} are closed`);
    try {
      await files.writeFile(getPhotoPath(photoName), bytes);
    } catch (cause) {
      throw new CodedError('storageFailed', `writing photoName ${photoName} failed`, { cause });
    }
    writtenNames.setState((names) => new Set(names).add(photoName), true);
  }

  return {
    writtenNames,
    writePhoto,
    async addPhoto(bytes) {
      const photoName = `${random.createUuid()}.jpg`;
      await writePhoto(photoName, bytes);
      return photoName;
    },
    readPhoto: async (photoName) => files.readFile(getPhotoPath(photoName)),
    hasPhoto: (photoName) => files.hasFile(getPhotoPath(photoName)),
    deletePhoto: async (photoName) => files.deleteFile(getPhotoPath(photoName)),
    getPhotoUri: (photoName) =>
      PHOTO_NAME_PATTERN.test(photoName) ? files.getFileUri(getPhotoPath(photoName)) : undefined,
    close() {
      isClosed = true;
    },
  };
}
