import { parseJson } from '@wellmet/core';
import { z } from 'zod';
import type { KeyValueStorage } from '../services/key-value-storage';

const SESSION_KEY = 'session';

const storedSessionSchema = z.object({
  userId: z.string(),
  /** From the sign-in provider; prefills Profile Setup. */
  displayName: z.string().optional(),
});

/** The app's own record of who is signed in, so that launch never waits for Firebase Auth. */
export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function readStoredSession(
  storage: KeyValueStorage,
): Promise<StoredSession | undefined> {
  const text = await storage.readText(SESSION_KEY);
  return storedSessionSchema.safeParse(parseJson(text ?? '')).data;
}

export function writeStoredSession(
  storage: KeyValueStorage,
  session: StoredSession,
): Promise<void> {
  return storage.writeEntries([[SESSION_KEY, JSON.stringify(session)]]);
}

export function deleteStoredSession(storage: KeyValueStorage): Promise<void> {
  return storage.deleteKeys([SESSION_KEY]);
}
