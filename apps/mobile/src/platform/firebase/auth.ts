import { CodedError, getErrorCode } from '@wellmet/core';
import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';
import type { Auth, AuthErrorCode } from '../../client/services/auth';
import type { FirebaseClients } from './firebase-clients';

export function createAuth({ auth }: FirebaseClients): Auth {
  return {
    async signIn({ provider, idToken, rawNonce }) {
      const credential =
        provider === 'apple'
          ? new OAuthProvider('apple.com').credential({ idToken, rawNonce })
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
    onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
