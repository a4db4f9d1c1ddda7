import type {
  PlatformCredential,
  SignInProvider,
} from '@wellmet/mobile/src/client/services/platform-sign-in';

export interface TestLogin {
  id: string;
  displayName: string;
}

export const TEST_LOGINS = [
  { id: 'ada', displayName: 'Ada Okafor' },
  { id: 'ben', displayName: 'Ben Lindqvist' },
  { id: 'cleo', displayName: 'Cleo Tanaka' },
] as const satisfies TestLogin[];

/** The Auth emulator accepts plain JSON claims in place of a signed ID token. */
export function createTestCredential(
  { id, displayName }: TestLogin,
  provider: SignInProvider = 'google',
): PlatformCredential {
  const idToken = JSON.stringify({ sub: id, email: `${id}@example.com`, email_verified: true });
  return { provider, idToken, displayName };
}
