import { seedAccount, type AccountSeed } from '@wellmet/dev/sample-data/seed-account';
import { createSession } from '@wellmet/mobile/src/client/session/session';
import { onTestFinished } from 'vitest';
import { createEmulatorPhone } from './emulator-phone';

/** A signed-in emulator phone with a running account. Without `seed`, its storage is empty. */
export async function startEmulatorAccount(seed?: AccountSeed, loginId?: string) {
  const phone = createEmulatorPhone({ loginId });
  const session = createSession(phone.services);
  if (seed) await seedAccount(phone.services, seed);
  await (seed ? session.reload() : session.signIn('google'));
  const { account } = session.store.getState();
  onTestFinished(() => account.close());
  return { ...phone, session, account, userId: account.userId };
}

/** Searches the paths and fields of every document in the emulator's database. */
export async function findPathsWithText(text: string): Promise<string[]> {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  const rootPath = `projects/${process.env.GCLOUD_PROJECT}/databases/(default)/documents`;
  // The SDKs have no query across all collections. `owner` is the emulator's admin token.
  const response = await fetch(`http://${host}/v1/${rootPath}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json())
    .filter(({ document }) => document && JSON.stringify(document).includes(text))
    .map(({ document }) => document.name.slice(rootPath.length + 1));
}
