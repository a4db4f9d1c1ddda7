import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { TEXT_SEPARATORS, type SyncValue } from './sync-value';

const ID_BYTES = 16;

/**
 * A value that one phone edited while another deleted it. The deletion stands, and this copy is
 * kept until the user restores or discards it.
 */
export const recoveredRecordSchema = z.looseObject({
  id: z.string(),
  collectionName: z.string(),
  value: z.looseObject({ id: z.string() }),
});
export type RecoveredRecord = z.infer<typeof recoveredRecordSchema>;

/** The id is derived from the content, so that a retry after a crash adds no second copy. */
export function createRecoveredRecord(collectionName: string, value: SyncValue): RecoveredRecord {
  const hash = sha256(utf8ToBytes(JSON.stringify([collectionName, value])));
  return { id: bytesToHex(hash.subarray(0, ID_BYTES)), collectionName, value };
}

export function getRecoveredText({ value }: RecoveredRecord): string {
  return [...TEXT_SEPARATORS.keys()]
    .map((fieldName) => value[fieldName])
    .filter(Boolean)
    .join('\n\n');
}
