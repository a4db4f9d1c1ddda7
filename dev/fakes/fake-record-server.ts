import { accountRequestSchema, CodedError, type CloudRecord } from '@wellmet/core';
import type {
  CloudCard,
  CloudPhoto,
  RecordWrite,
  SyncTarget,
} from '@wellmet/mobile/src/client/services/cloud-records';
import type { FakeServerEnvironment } from './fake-environment';

export interface RecordDocument extends Omit<CloudRecord, 'writeIds'> {
  deviceId: string;
  writeIdsByDevice: Record<string, string>;
  /** Stands for the server's timestamp. */
  sequenceNumber: number;
}

/** What Firestore holds under `users/{userId}`. */
interface FakeCloudCopy {
  epoch: string;
  recordsByKey: Map<string, RecordDocument>;
  photosByKey: Map<string, CloudPhoto>;
  readersByConnectionId: Map<string, string>;
  card?: CloudCard;
  cardPhotoBytes?: Uint8Array;
}

export interface FakeRecordServer {
  copiesByUserId: Map<string, FakeCloudCopy>;
  /** Both throw `rejected` where the security rules deny the write. */
  getWritableCopy(target: SyncTarget): FakeCloudCopy;
  commitWrites(target: SyncTarget, writes: readonly RecordWrite[]): void;
}

/**
 * The sync documents with their epoch and revision rules, and the three account functions. Its
 * `deleteAccount` covers only these documents; the emulator tests cover the real function.
 */
export function createFakeRecordServer({
  functionHandlers,
}: FakeServerEnvironment): FakeRecordServer {
  const copiesByUserId = new Map<string, FakeCloudCopy>();
  const deletedUserIds = new Set<string>();
  let sequenceNumber = 0;

  function addAccountFunction(name: string, handleRequest: (userId: string) => unknown) {
    functionHandlers.set(name, (request, userId) => {
      if (accountRequestSchema.parse(request).userId === userId) return handleRequest(userId);
      throw new CodedError('unauthenticated', `the request does not name userId ${userId}`);
    });
  }

  addAccountFunction('createCloudCopy', (userId) => {
    if (deletedUserIds.has(userId))
      throw new CodedError('unauthenticated', `userId ${userId} was deleted`);
    sequenceNumber += 1;
    const copy = copiesByUserId.get(userId) ?? {
      epoch: `epoch-${sequenceNumber}`,
      recordsByKey: new Map(),
      photosByKey: new Map(),
      readersByConnectionId: new Map(),
    };
    copiesByUserId.set(userId, copy);
    return { epoch: copy.epoch };
  });
  addAccountFunction('removeCloudCopy', (userId) => void copiesByUserId.delete(userId));
  addAccountFunction('deleteAccount', (userId) => {
    copiesByUserId.delete(userId);
    deletedUserIds.add(userId);
  });

  function getWritableCopy({ userId, epoch }: SyncTarget) {
    const copy = copiesByUserId.get(userId);
    if (copy?.epoch !== epoch) throw new CodedError('rejected', `epoch ${epoch} is not current`);
    return copy;
  }

  function applyWrite(copy: FakeCloudCopy, deviceId: string, write: RecordWrite) {
    const { key, json, revision, photo, cardReader } = write;
    const stored = copy.recordsByKey.get(key);
    sequenceNumber += 1;
    copy.recordsByKey.set(key, {
      key,
      json,
      revision,
      createdRevision: write.createdRevision ?? stored?.createdRevision ?? 0,
      contentRevision: write.contentRevision ?? stored?.contentRevision ?? 0,
      deviceId,
      writeIdsByDevice: { ...stored?.writeIdsByDevice, [deviceId]: write.writeId },
      sequenceNumber,
    });
    if (photo) copy.photosByKey.set(key, photo);
    if (photo === null) copy.photosByKey.delete(key);
    if (!cardReader) return;
    const { connectionId, peerUserId } = cardReader;
    if (peerUserId) copy.readersByConnectionId.set(connectionId, peerUserId);
    else copy.readersByConnectionId.delete(connectionId);
  }

  return {
    copiesByUserId,
    getWritableCopy,
    commitWrites(target, writes) {
      const copy = getWritableCopy(target);
      for (const { key, revision } of writes) {
        if (revision !== (copy.recordsByKey.get(key)?.revision ?? 0) + 1)
          throw new CodedError('rejected', `revision ${revision} of key ${key} is not the next`);
      }
      for (const write of writes) applyWrite(copy, target.deviceId, write);
    },
  };
}
