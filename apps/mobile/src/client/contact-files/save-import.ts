import { mergeContact, type ImportPlan } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { endSlice, type ProgressOptions } from './run-in-slices';

/** iOS rewrites its storage manifest on every write, and serialising a batch blocks the UI. */
const BATCH_SIZE = 500;

/** Calling it again with the same `plan`, after a failure or an abort, saves only the rest. */
export async function saveImport(
  account: AccountContext,
  { newConnections, additionsById }: ImportPlan,
  options: ProgressOptions = {},
): Promise<void> {
  const { connections } = account.records;
  const totalCount = newConnections.length + additionsById.size;
  let savedCount = 0;

  async function saveInBatches<Item>(items: Item[], saveBatch: (batch: Item[]) => Promise<void>) {
    for (let index = 0; index < items.length; index += BATCH_SIZE) {
      if (index > 0) await endSlice(account.services.clock, savedCount / totalCount, options);
      const batch = items.slice(index, index + BATCH_SIZE);
      await saveBatch(batch);
      savedCount += batch.length;
    }
  }

  await saveInBatches(newConnections, (batch) =>
    connections.saveMany(batch.filter(({ id }) => !connections.get(id))),
  );
  // Merged into the latest value, so that an edit or a sync since the preview is kept.
  await saveInBatches([...additionsById.keys()], (ids) =>
    connections.updateMany(ids, (connection) =>
      (additionsById.get(connection.id) ?? []).reduce(mergeContact, connection),
    ),
  );
}
