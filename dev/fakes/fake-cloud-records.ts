import { CodedError, type CloudRecord } from '@wellmet/core';
import type { CloudRecords } from '@wellmet/mobile/src/client/services/cloud-records';
import { sendFakeRequest } from './fake-cloud-functions';
import type { FakeEnvironment } from './fake-environment';
import type { FakeRecordServer, RecordDocument } from './fake-record-server';

const REQUEST_TIMEOUT_MS = 60_000;

export interface FakeCloudRecords extends CloudRecords {
  pageSize: number;
  /**
   * Replaces the next `writeRecords` call. `commit` applies the write on the server, so a test can
   * lose the response, delay the request, or edit a record while the request is in flight.
   */
  interceptNextWrite?(commit: () => void): unknown;
}

function toCloudRecord(document: RecordDocument): CloudRecord {
  const { key, json, revision, createdRevision, contentRevision } = document;
  const writeIds = Object.values(document.writeIdsByDevice);
  return { key, json, revision, createdRevision, contentRevision, writeIds };
}

export function createFakeCloudRecords(
  server: FakeRecordServer,
  environment: FakeEnvironment,
): FakeCloudRecords {
  async function requestAsOwner(userId: string) {
    await sendFakeRequest(environment, REQUEST_TIMEOUT_MS);
    if (environment.getUserId() !== userId)
      throw new CodedError('rejected', `userId ${userId} is not signed in`);
    return server.copiesByUserId.get(userId);
  }

  async function requestAsCardReader(ownerUserId: string) {
    await sendFakeRequest(environment, REQUEST_TIMEOUT_MS);
    const copy = server.copiesByUserId.get(ownerUserId);
    const readerIds = [ownerUserId, ...(copy?.readersByConnectionId.values() ?? [])];
    return readerIds.some((id) => id === environment.getUserId()) ? copy : undefined;
  }

  const cloudRecords: FakeCloudRecords = {
    pageSize: 300,
    fetchEpoch: async (userId) => (await requestAsOwner(userId))?.epoch ?? null,
    async fetchChanges({ userId, deviceId }, cursor) {
      const documents = [...((await requestAsOwner(userId))?.recordsByKey.values() ?? [])]
        .filter((document) => document.deviceId !== deviceId)
        .filter((document) => document.sequenceNumber > Number(cursor ?? 0))
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
        .slice(0, cloudRecords.pageSize);
      return {
        records: documents.map(toCloudRecord),
        cursor: documents.at(-1)?.sequenceNumber.toString() ?? cursor,
        hasMore: documents.length === cloudRecords.pageSize,
      };
    },
    async fetchRecords(userId, keys) {
      const copy = await requestAsOwner(userId);
      return keys.flatMap((key) => copy?.recordsByKey.get(key) ?? []).map(toCloudRecord);
    },
    async writeRecords(target, writes) {
      await requestAsOwner(target.userId);
      const commit = () => server.commitWrites(target, writes);
      const { interceptNextWrite } = cloudRecords;
      cloudRecords.interceptNextWrite = undefined;
      await (interceptNextWrite ? interceptNextWrite(commit) : commit());
    },
    fetchPhoto: async (userId, recordKey) =>
      (await requestAsOwner(userId))?.photosByKey.get(recordKey) ?? null,
    async publishCard(target, card, cardPhotoBytes) {
      await requestAsOwner(target.userId);
      Object.assign(server.getWritableCopy(target), { card, cardPhotoBytes });
    },
    async withdrawCard(userId) {
      const copy = await requestAsOwner(userId);
      if (copy) Object.assign(copy, { card: undefined, cardPhotoBytes: undefined });
    },
    fetchCard: async (ownerUserId) => (await requestAsCardReader(ownerUserId))?.card ?? null,
    fetchCardPhoto: async (ownerUserId) =>
      (await requestAsCardReader(ownerUserId))?.cardPhotoBytes ?? null,
  };
  return cloudRecords;
}
