import { CodedError } from '@wellmet/core';
import { awaitWithTimeout } from '../async/timeout';
import type { AuthUser } from '../services/auth';
import type { SignInProvider } from '../services/platform-sign-in';
import type { Services } from '../services/services';

const SIGN_IN_TIMEOUT_MS = 15_000;

/**
 * Exchanges the provider's ID token for a Firebase session. Resolves with null when the user
 * cancels. Rejects with the code `unavailable`, `timeout` or `refused`.
 */
export async function authenticateUser(
  services: Services,
  provider: SignInProvider,
): Promise<AuthUser | null> {
  if (!services.networkStatus.isOnline()) {
    throw new CodedError('unavailable', `sign-in with provider ${provider} needs a network`);
  }
  // No timeout on the provider's sheet: the user may be typing a password.
  const credential = await services.platformSignIn.requestCredential(provider);
  if (!credential) return null;
  const user = await awaitWithTimeout(
    services.clock,
    services.auth.signIn(credential),
    SIGN_IN_TIMEOUT_MS,
  );
  return { userId: user.userId, displayName: credential.displayName ?? user.displayName };
}
