import type { ConnectionTextField } from '@wellmet/core';
import { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import { defineLocalValue } from '../storage/local-values';

const textDraftSchema = z.object({
  connectionId: z.string(),
  field: z.string(),
  /** The stored text from which the edit started. */
  baseText: z.string(),
  text: z.string(),
});
type TextDraft = z.infer<typeof textDraftSchema>;

/** Text over its field's limit. It stays on this phone until the user shortens it. */
const TEXT_DRAFTS = defineLocalValue('connectionTextDrafts', z.array(textDraftSchema), []);

export function getTextDraft(
  account: AccountContext,
  connectionId: string,
  field: ConnectionTextField,
): TextDraft | undefined {
  return account.localValues
    .get(TEXT_DRAFTS)
    .find((draft) => draft.connectionId === connectionId && draft.field === field);
}

/** A null `content` deletes the draft. */
export async function setTextDraft(
  account: AccountContext,
  connectionId: string,
  field: ConnectionTextField,
  content: Pick<TextDraft, 'baseText' | 'text'> | null,
): Promise<void> {
  if (getTextDraft(account, connectionId, field)?.text === content?.text) return;
  await account.localValues.update(TEXT_DRAFTS, (drafts) => [
    ...drafts.filter((draft) => draft.connectionId !== connectionId || draft.field !== field),
    ...(content ? [{ connectionId, field, ...content }] : []),
  ]);
}

export async function deleteTextDrafts(
  account: AccountContext,
  connectionIds: ReadonlySet<string>,
): Promise<void> {
  const isRetained = (draft: TextDraft) => !connectionIds.has(draft.connectionId);
  if (account.localValues.get(TEXT_DRAFTS).every(isRetained)) return;
  await account.localValues.update(TEXT_DRAFTS, (drafts) => drafts.filter(isRetained));
}

/** For connections that sync has deleted. */
export function deleteOrphanedDrafts(account: AccountContext): Promise<void> {
  const { recordsById } = account.records.connections.store.getState();
  const connectionIds = account.localValues.get(TEXT_DRAFTS).map((draft) => draft.connectionId);
  return deleteTextDrafts(
    account,
    new Set(connectionIds.filter((id) => recordsById.get(id)?.isDeleted)),
  );
}
