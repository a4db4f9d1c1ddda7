import { addTags, getTagKey, getTagUsage } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/**
 * Adds `tag` in the spelling that the account already uses. `skippedCount` is the number of
 * connections that lack it and already have MAX_TAG_COUNT tags.
 */
export async function tagConnections(
  account: AccountContext,
  connectionIds: readonly string[],
  tag: string,
): Promise<{ skippedCount: number }> {
  const { connections } = account.records;
  const key = getTagKey(tag);
  const spelling = getTagUsage(connections.getAll()).find((usage) => usage.key === key)?.tag ?? tag;
  let skippedCount = 0;
  await connections.updateMany(connectionIds, (connection) => {
    const { tags, rejectedTags } = addTags(connection.tags, [spelling]);
    skippedCount += rejectedTags.length;
    return tags.length === connection.tags.length ? connection : { ...connection, tags };
  });
  return { skippedCount };
}

export function untagConnection(
  account: AccountContext,
  connectionId: string,
  tag: string,
): Promise<void> {
  return account.records.connections.update(connectionId, (connection) => ({
    ...connection,
    tags: connection.tags.filter((existingTag) => getTagKey(existingTag) !== getTagKey(tag)),
  }));
}
