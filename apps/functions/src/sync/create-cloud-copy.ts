import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import { createAccountCallable } from '../account/account-callable';
import { deleteCloudCopy, getOrCreateEpoch } from './cloud-copy';

/** Called when the user turns on sync. Responds with the epoch that the rules will accept. */
export const createCloudCopy = createAccountCallable(async (userId) => {
  const epoch = await getOrCreateEpoch(userId);
  // An ID token outlives its account. Checking after the write also covers a concurrent deletion.
  const { users } = await getAuth().getUsers([{ uid: userId }]);
  if (users.length > 0) return { epoch };
  await deleteCloudCopy(userId);
  throw new HttpsError('unauthenticated', `userId ${userId} was deleted`);
});
