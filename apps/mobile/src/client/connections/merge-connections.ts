import {
  appendMissingText,
  applyConnectionMerge,
  hasMeetingDate,
  planConnectionMerge,
  type Connection,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { getDeviceContactId, setDeviceContactId } from '../contact-files/device-contact-ids';
import type { Collection } from '../storage/collection';
import { deleteConnections } from './delete-connections';
import { getTextDraft } from './text-drafts';

export interface MergePair {
  /** The person with the app, who remains. */
  targetId: string;
  /** The card saved without the app. */
  sourceId: string;
}

/**
 * Moves everything of `sourceId` to `targetId`, then deletes the source. Every step is idempotent,
 * so after a crash the merge is offered again and completes.
 * `hasOverflow` means that notes or tags over the limits went into a meetup's note.
 */
export async function mergeConnections(
  account: AccountContext,
  { targetId, sourceId }: MergePair,
): Promise<{ hasOverflow: boolean }> {
  const { connections, meetups, reminders, recommendations, places } = account.records;
  const target = connections.get(targetId);
  const storedSource = connections.get(sourceId);
  if (!target || !storedSource) return { hasOverflow: false };
  const source = includeDrafts(account, storedSource);
  const plan = planConnectionMerge(target, source);
  const hasOverflow = plan.overflowText !== '';

  if (hasMeetingDate(source) || hasOverflow) {
    const meetup = meetups.get(plan.meetup.id) ?? plan.meetup;
    await meetups.save({ ...meetup, note: appendMissingText(meetup.note, plan.overflowText) });
  }

  function replaceReferences<Value extends { id: string }>(
    collection: Collection<Value>,
    field: keyof Value,
  ) {
    const ids = collection.getAll().flatMap((value) => (value[field] === sourceId ? value.id : []));
    return collection.updateMany(ids, (value) => ({ ...value, [field]: targetId }));
  }

  await replaceReferences(meetups, 'connectionId');
  await replaceReferences(reminders, 'connectionId');
  await replaceReferences(recommendations, 'subjectConnectionId');
  await replaceReferences(recommendations, 'toConnectionId');
  await replaceReferences(places, 'sharedByConnectionId');
  const deviceContactId =
    getDeviceContactId(account, targetId) ?? getDeviceContactId(account, sourceId);
  if (deviceContactId) await setDeviceContactId(account, targetId, deviceContactId);
  await connections.update(targetId, (latest) => applyConnectionMerge(latest, source, plan));
  await deleteConnections(account, [sourceId]);
  return { hasOverflow };
}

/** The source's drafts are deleted with it, so their text joins the merge. */
function includeDrafts(account: AccountContext, source: Connection): Connection {
  const notesDraft = getTextDraft(account, source.id, 'notes')?.text ?? '';
  const metPlaceDraft = getTextDraft(account, source.id, 'metPlace')?.text ?? '';
  const notes = appendMissingText(appendMissingText(notesDraft, source.notes), metPlaceDraft);
  return { ...source, notes };
}
