import { dateTimeSchema } from '@wellmet/core';
import { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import { defineLocalValue } from '../storage/local-values';

const OFFER_CONNECTION_COUNT = 5;

const syncStateSchema = z.object({
  isEnabled: z.boolean(),
  /** The user has answered the offer to turn on sync, or has turned it on. */
  wasOffered: z.boolean().optional(),
  /** The cloud copy to which the records' `serverRevision` refers. Kept while sync is off. */
  cloudCopy: z.object({ epoch: z.string(), deviceId: z.string() }).optional(),
  /** The installation time of the app that created `cloudCopy.deviceId`. */
  installedAtMs: z.number().optional(),
  /** Sync turned itself off, because the cloud copy was removed from elsewhere. */
  wasCloudCopyRemoved: z.boolean().optional(),
  /** Sync was turned off, and the server still shares the user's card. */
  isCardWithdrawalPending: z.boolean().optional(),
  changeCursor: z.string().optional(),
  /** Records have arrived whose photos may be missing. Otherwise no sync examines photo files. */
  isPhotoCheckPending: z.boolean().optional(),
  /** The id of the last connection whose card was checked. */
  cardCursor: z.string().optional(),
  /** Cloud records that this version of the app cannot parse, and so must not overwrite. */
  unreadableKeys: z.array(z.string()).optional(),
  lastSyncedAt: dateTimeSchema.optional(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export const SYNC_STATE = defineLocalValue('sync', syncStateSchema, { isEnabled: false });

export function getSyncState(account: AccountContext): SyncState {
  return account.localValues.get(SYNC_STATE);
}

export function updateSyncState(account: AccountContext, changes: Partial<SyncState>) {
  return account.localValues.update(SYNC_STATE, (state) => ({ ...state, ...changes }));
}

export function shouldOfferSync({ wasOffered }: SyncState, connectionCount: number): boolean {
  return !wasOffered && connectionCount >= OFFER_CONNECTION_COUNT;
}
