import { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import { defineLocalValue } from '../storage/local-values';

export const ARE_NUDGES_ENABLED = defineLocalValue('areNudgesEnabled', z.boolean(), true);

/** A muted person is excluded from Follow up and from nudges. Their reminders still fire. */
export function setFollowUpMuted(
  account: AccountContext,
  connectionId: string,
  isFollowUpMuted: boolean,
): Promise<void> {
  return account.records.connections.update(connectionId, (connection) => ({
    ...connection,
    isFollowUpMuted,
  }));
}
