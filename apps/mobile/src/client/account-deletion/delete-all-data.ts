import { z } from 'zod';
import type { Account } from '../account/account';
import type { Session } from '../session/session';
import { defineLocalValue } from '../storage/local-values';
import { callAccountFunction } from '../sync/call-account-function';
import { revokeAppleSignIn } from './revoke-apple-sign-in';

/** Still true at launch if the app was closed while it waited for the server. */
export const IS_DELETION_UNFINISHED = defineLocalValue('isDeletionUnfinished', z.boolean(), false);

/** A failed write is ignored, because a full disk must not prevent the deletion. */
export function setDeletionUnfinished(account: Account, isUnfinished: boolean): Promise<void> {
  return account.localValues.set(IS_DELETION_UNFINISHED, isUnfinished).catch(() => undefined);
}

/**
 * Deletes the server's data and the account, and only then the phone's data. Rejects as
 * `callAccountFunction` does, with the phone's data intact. Calling it again is safe.
 */
export async function deleteAllData(account: Account, session: Session): Promise<void> {
  await setDeletionUnfinished(account, true);
  await revokeAppleSignIn(account.services);
  try {
    await callAccountFunction(account, 'deleteAccount');
  } catch (error) {
    // The caller reports this failure, so the next launch has nothing to report.
    await setDeletionUnfinished(account, false);
    throw error;
  }
  // The request can take minutes, and another account that is open by then must keep its data.
  const state = session.store.getState();
  if (state.status === 'signedIn' && state.account.userId === account.userId) {
    await session.eraseAccount('everywhere');
  }
}
