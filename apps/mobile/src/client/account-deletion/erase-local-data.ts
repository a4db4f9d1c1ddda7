import { CodedError, parseJson } from '@wellmet/core';
import { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import { clearNotifications } from '../reminders/clear-notifications';
import type { Services } from '../services/services';
import { deleteStoredSession } from '../session/stored-session';
import { createAccountStorage, getAccountPath } from '../storage/account-storage';

/** Outside the account's prefix, so that it outlives the account's other keys. */
const ERASURE_KEY = 'unfinishedErasure';

const erasureSchema = z.object({ userId: z.string(), scope: z.enum(['everywhere', 'thisPhone']) });

/** `everywhere`: the server has confirmed that it deleted the account. */
export type ErasureScope = z.infer<typeof erasureSchema>['scope'];

/**
 * Deletes all that this phone holds of a closed account. `resumeErasure` continues after a crash, or
 * after a rejection, whose code is `erasureFailed`.
 */
export async function eraseLocalData(
  { userId, services, storage }: Pick<AccountContext, 'userId' | 'services' | 'storage'>,
  scope: ErasureScope,
): Promise<void> {
  const { keyValueStorage } = services;
  // A full disk must not prevent the deletion.
  await keyValueStorage
    .writeEntries([[ERASURE_KEY, JSON.stringify({ userId, scope })]])
    .catch(() => undefined);

  try {
    await storage.deleteAllEntries();
    await services.fileStorage.deleteDirectory(getAccountPath(userId));
    await services.shareSheet.deleteSharedFiles();
    await clearNotifications(services);
    await services.auth.signOut();
    await deleteStoredSession(keyValueStorage);
    await keyValueStorage.deleteKeys([ERASURE_KEY]);
  } catch (cause) {
    throw new CodedError('erasureFailed', `erasing the data of userId ${userId} failed`, { cause });
  }
}

/** Call it before opening an account. Resolves with the scope of the erasure it finished, if any. */
export async function resumeErasure(services: Services): Promise<ErasureScope | undefined> {
  const text = await services.keyValueStorage.readText(ERASURE_KEY);
  const erasure = erasureSchema.safeParse(parseJson(text ?? '')).data;
  if (!erasure) return undefined;

  const { userId, scope } = erasure;
  const storage = createAccountStorage(services.keyValueStorage, userId);
  await eraseLocalData({ userId, services, storage }, scope);
  return scope;
}
