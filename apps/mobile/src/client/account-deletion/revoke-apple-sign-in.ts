import { SECOND_MS } from '@wellmet/core';
import { awaitWithTimeout } from '../async/timeout';
import type { Services } from '../services/services';

const REVOCATION_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * The App Store requires this of an account deletion. Call it while the Firebase user exists.
 * Never rejects: a failed or cancelled revocation must not prevent the deletion.
 */
export async function revokeAppleSignIn(services: Services): Promise<void> {
  const { auth, clock, networkStatus, platformSignIn } = services;
  if (!auth.isAppleUser() || !networkStatus.isOnline()) return;
  try {
    // An authorization code expires after 5 minutes, so the one from sign-in cannot be used.
    const authorizationCode = (await platformSignIn.requestCredential('apple'))?.authorizationCode;
    if (!authorizationCode) return;
    await awaitWithTimeout(clock, auth.revokeAppleToken(authorizationCode), REVOCATION_TIMEOUT_MS);
  } catch {
    // The user can still revoke the token in the system settings.
  }
}
