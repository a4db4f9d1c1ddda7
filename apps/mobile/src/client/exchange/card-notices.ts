import {
  cardFieldNameSchema,
  dateTimeSchema,
  profileSchema,
  toIsoDateTime,
  type CardFieldName,
} from '@wellmet/core';
import { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import type { Unsubscribe } from '../services/subscription';
import { defineLocalValue, type LocalValue } from '../storage/local-values';

const cardChangeSchema = z.object({
  connectionId: z.string(),
  changedAt: dateTimeSchema,
  fieldNames: z.array(cardFieldNameSchema),
});

const keyChangeSchema = z.object({
  connectionId: z.string(),
  exchangeId: z.string(),
  receivedAt: dateTimeSchema,
  peerPublicKey: z.string(),
  profile: profileSchema,
});
export type KeyChange = z.infer<typeof keyChangeSchema>;

/** Card updates that the user has not dismissed. At most one per connection. */
export const CARD_CHANGES = defineLocalValue('cardChanges', z.array(cardChangeSchema), []);

/** Cards that arrived under another identity key and await consent. At most one per connection. */
export const KEY_CHANGES = defineLocalValue('keyChanges', z.array(keyChangeSchema), []);

/** Adds `fieldNames` to the connection's notice. */
export async function recordCardChange(
  account: AccountContext,
  connectionId: string,
  fieldNames: CardFieldName[],
): Promise<void> {
  if (fieldNames.length === 0) return;
  const changedAt = toIsoDateTime(account.services.clock.getNowMs());
  await account.localValues.update(CARD_CHANGES, (changes) => {
    const previous = changes.find((change) => change.connectionId === connectionId);
    const allFieldNames = [...new Set([...(previous?.fieldNames ?? []), ...fieldNames])];
    return [
      ...changes.filter((change) => change !== previous),
      { connectionId, changedAt, fieldNames: allFieldNames },
    ];
  });
}

export function dismissCardChange(account: AccountContext, connectionId: string): Promise<void> {
  return account.localValues.update(CARD_CHANGES, (changes) =>
    changes.filter((change) => change.connectionId !== connectionId),
  );
}

/** Deletes the notices of each connection that is deleted or blocked, by the user or by sync. */
export function startNoticeCleanup({ localValues, records }: AccountContext): Unsubscribe {
  const isCurrent = ({ connectionId }: { connectionId: string }) =>
    records.connections.get(connectionId)?.blocked === false;

  function deleteObsolete<Notice extends { connectionId: string }>(list: LocalValue<Notice[]>) {
    if (localValues.get(list).every(isCurrent)) return;
    // A failed write is repeated at the next change or launch.
    localValues.update(list, (notices) => notices.filter(isCurrent)).catch(() => undefined);
  }

  function deleteObsoleteNotices() {
    deleteObsolete(CARD_CHANGES);
    deleteObsolete(KEY_CHANGES);
  }

  deleteObsoleteNotices();
  return records.connections.store.subscribe(deleteObsoleteNotices);
}
