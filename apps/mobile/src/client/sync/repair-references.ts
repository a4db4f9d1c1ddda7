import { createRecoveredRecord } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { deleteOrphanedDrafts, getTextDraft } from '../connections/text-drafts';

/** Restores the rules that span two records, which a record-by-record merge can break. */
export async function repairReferences(account: AccountContext): Promise<void> {
  await deleteOrphans(account, 'reminders');
  await deleteOrphans(account, 'meetups');
  await recoverOrphanedDrafts(account);
  await updateBlockedFlags(account);
}

/** An orphan was added on one phone while another deleted its connection. Its note is kept. */
async function deleteOrphans({ records }: AccountContext, collectionName: 'meetups' | 'reminders') {
  const connectionsById = records.connections.store.getState().recordsById;
  const orphans = records[collectionName]
    .getAll()
    .filter(({ connectionId }) => connectionsById.get(connectionId)?.isDeleted);

  await records.recoveredRecords.saveMany(
    orphans.filter(({ note }) => note).map((value) => createRecoveredRecord(collectionName, value)),
  );
  await records[collectionName].deleteMany(orphans.map(({ id }) => id));
}

/** A draft never syncs, so the phone that deleted its connection has not seen the text. */
async function recoverOrphanedDrafts(account: AccountContext) {
  const { connections, recoveredRecords } = account.records;
  const copies = [...connections.store.getState().recordsById].flatMap(([id, { isDeleted }]) => {
    const draft = isDeleted && getTextDraft(account, id, 'notes');
    return draft ? createRecoveredRecord('connections', { id, notes: draft.text }) : [];
  });
  await recoveredRecords.saveMany(copies);
  await deleteOrphanedDrafts(account);
}

/** One phone can block a person while another meets them. Uploading the flag ends card access. */
async function updateBlockedFlags({ records: { blocks, connections } }: AccountContext) {
  const blockIds = [...blocks.store.getState().recordsById.keys()];
  await connections.updateMany(blockIds, (connection) => {
    const blocked = blocks.get(connection.id) !== undefined;
    return connection.blocked === blocked ? connection : { ...connection, blocked };
  });
}
