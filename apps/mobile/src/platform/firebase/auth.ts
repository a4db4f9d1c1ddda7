import { CodedError, getErrorCode, STORE_BUNDLE_ID } from '@wellmet/core';
import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';
import type { Auth, AuthErrorCode } from '../../client/services/auth';
import type { FirebaseClients } from './firebase-clients';

const APPLE_PROVIDER_ID = 'apple.com';
const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

export function createAuth({ auth }: FirebaseClients): Auth {
  return {
    async signIn({ provider, idToken, rawNonce }) {
      const credential =
        provider === 'apple'
          ? new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce })
          : GoogleAuthProvider.credential(idToken);
      try {
        const { user } = await signInWithCredential(auth, credential);
        return { userId: user.uid, displayName: user.displayName ?? undefined };
      } catch (cause) {
        const firebaseCode = getErrorCode(cause);
        const code = firebaseCode === 'auth/network-request-failed' ? 'unavailable' : 'refused';
        throw new CodedError<AuthErrorCode>(
          code,
          `signInWithCredential failed with ${firebaseCode}`,
          { cause },
        );
      }
    },
    signOut: () => signOut(auth),
    isAppleUser: () =>
      auth.currentUser?.providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID) ??
      false,
    // The SDK's `revokeAccessToken` accepts only an access token, which native sign-in never returns.
    async revokeAppleToken(authorizationCode) {
      const response = await fetch(`${REVOKE_TOKEN_URL}?key=${auth.config.apiKey}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': STORE_BUNDLE_ID },
        body: JSON.stringify({
          providerId: APPLE_PROVIDER_ID,
          tokenType: 'CODE',
          token: authorizationCode,
          idToken: await auth.currentUser?.getIdToken(),
        }),
      });
      if (!response.ok) {
        throw new CodedError<AuthErrorCode>(
          'refused',
          `revokeToken failed with status ${response.status}`,
        );
      }
    },
    onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
