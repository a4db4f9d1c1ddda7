import { getErrorCode } from '@wellmet/core';
import { getAuth } from 'firebase-admin/auth';
import { deletePurchaseData } from '../billing/delete-purchase-data';
import { deleteRoomPresence } from '../rooms/delete-room-presence';
import { deleteCloudCopy } from '../sync/cloud-copy';
import { deleteCardAccess } from '../sync/delete-card-access';
import { createAccountCallable } from './account-callable';

/** Reports are kept, so that deleting an account does not erase evidence of abuse. */
async function deleteUserDocuments(userId: string) {
  await deleteCloudCopy(userId);
  await deleteCardAccess(userId);
  // Before the presence: without an entitlement, the rules let no phone write it again.
  await deletePurchaseData(userId);
  await deleteRoomPresence(userId);
}

async function deleteAuthUser(userId: string) {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') throw error;
  }
}

/** Idempotent, so a phone whose response was lost can call it again while its ID token lasts. */
export const deleteAccount = createAccountCallable(async (userId) => {
  // After a failure here, the user can still sign in and try again.
  await deleteUserDocuments(userId);
  await deleteAuthUser(userId);
  // Until the Auth user was gone, another phone could turn on sync or claim a purchase.
  await deleteUserDocuments(userId);
});
