import type { RemoteRecord } from './cloud-record';
import { mergeRecordValues } from './merge-values';
import { rebaseRecord, type SyncRecord } from './record-upload';
import { hasNewContent, type SyncValue } from './sync-value';

interface Resolution {
  value: SyncValue | null;
  /** An edit that lost to a deletion and has content which the deleting phone never had. */
  displacedValue?: SyncValue;
}

/** The record to store once `remote` is known. Returns `stored` itself if `remote` is not newer. */
export function reconcileRecord(
  stored: SyncRecord | undefined,
  remote: RemoteRecord,
): { record: SyncRecord; displacedValue?: SyncValue } {
  if (stored && stored.serverRevision >= remote.revision) return { record: stored };
  if (!stored?.isPending) return { record: rebaseRecord(remote.value, remote) };
  const { value, displacedValue } = resolveConflict(stored, remote);
  return { record: rebaseRecord(value, remote), displacedValue };
}

/** A write whose response was lost is a more recent common ancestor than `baseValue`. */
function findCommonAncestor(stored: SyncRecord, remote: RemoteRecord) {
  const acceptedWrite = stored.unconfirmedWrites?.find(({ id }) => remote.writeIds.includes(id));
  return acceptedWrite
    ? { value: acceptedWrite.value, revision: stored.serverRevision + 1 }
    : { value: stored.baseValue, revision: stored.serverRevision };
}

function resolveConflict(stored: SyncRecord, remote: RemoteRecord): Resolution {
  const local = stored.value;
  const base = findCommonAncestor(stored, remote);
  if (base.revision === remote.revision) return { value: local };

  // A deletion wins over an edit, but never over a creation that the deleting phone had not seen.
  if (remote.value === null) {
    if (local === null || base.value === null) return { value: local };
    return { value: null, displacedValue: hasNewContent(base.value, local) ? local : undefined };
  }
  // `local` is then null, or a record that was created again after the deletion.
  const wasRemoteDeletedLocally = base.value === null && remote.createdRevision <= base.revision;
  if (wasRemoteDeletedLocally) {
    const hasUnseenContent = remote.contentRevision > base.revision;
    return { value: local, displacedValue: hasUnseenContent ? remote.value : undefined };
  }
  if (local === null) return { value: remote.value };

  const input = { base: base.value ?? undefined, local, remote: remote.value };
  return { value: mergeRecordValues(remote.collectionName, input) };
}
