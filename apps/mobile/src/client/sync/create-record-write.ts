import { getCardPeerUserId, getRecordKey, hasNewContent } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { RecordWrite } from '../services/cloud-records';
import type { PendingRecord } from './sync-collections';
import { getPhotoName, readCloudPhoto } from './sync-photos';

export interface RecordUpload extends PendingRecord {
  writeId: string;
}

/** Includes the photo and the card access only where they changed, so an edit is one write. */
export async function createRecordWrite(
  account: AccountContext,
  upload: RecordUpload,
): Promise<RecordWrite> {
  const { value, baseValue, serverRevision } = upload.record;
  const revision = serverRevision + 1;
  return {
    key: getRecordKey(upload.collectionName, upload.id),
    json: value && JSON.stringify(value),
    revision,
    writeId: upload.writeId,
    createdRevision: value && !baseValue ? revision : undefined,
    contentRevision: value && hasNewContent(baseValue, value) ? revision : undefined,
    cardReader: getCardReaderChange(account, upload),
    photo: await readPhotoChange(account, upload),
  };
}

/** The name of the record's photo, if the server does not have that photo yet. */
export function getNewPhotoName(
  account: AccountContext,
  { collectionName, record }: PendingRecord,
): string | undefined {
  const photoName = getPhotoName(account, collectionName, record.value);
  const basePhotoName = getPhotoName(account, collectionName, record.baseValue);
  return photoName === basePhotoName ? undefined : photoName;
}

async function readPhotoChange(
  account: AccountContext,
  pending: PendingRecord,
): Promise<RecordWrite['photo']> {
  const { collectionName, record } = pending;
  const newPhotoName = getNewPhotoName(account, pending);
  if (newPhotoName) return readCloudPhoto(account, newPhotoName);
  if (getPhotoName(account, collectionName, record.value)) return undefined;

  // Deleting a connection erases `baseValue`, so it is unknown whether that one had a photo.
  const mayHaveCloudPhoto = record.baseValue
    ? getPhotoName(account, collectionName, record.baseValue) !== undefined
    : collectionName === 'connections' && record.serverRevision > 0;
  return mayHaveCloudPhoto ? null : undefined;
}

/** A block has the id of the connection that it applies to. */
function getCardReaderChange(
  { records }: AccountContext,
  { collectionName, id, record }: PendingRecord,
): RecordWrite['cardReader'] {
  const { value, baseValue } = record;
  if (collectionName !== 'connections' && collectionName !== 'blocks') return undefined;
  if (value && !value.peerUserId) return undefined;
  if (value && baseValue && value.blocked === baseValue.blocked) return undefined;

  const connection = records.blocks.get(id) ? undefined : records.connections.get(id);
  return { connectionId: id, peerUserId: getCardPeerUserId(connection) ?? null };
}
