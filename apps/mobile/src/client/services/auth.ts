import type { PlatformCredential } from './platform-sign-in';
import type { Unsubscribe } from './subscription';

export type AuthErrorCode = 'unavailable' | 'refused';

export interface AuthUser {
  userId: string;
  displayName?: string;
}

export interface Auth {
  /** Rejects with a CodedError whose code is an AuthErrorCode. Has no timeout. */
  signIn(credential: PlatformCredential): Promise<AuthUser>;
  signOut(): Promise<void>;
  /** False without a server session. */
  isAppleUser(): boolean;
  /** Ends the user's Sign in with Apple authorization of the app. Has no timeout. */
  revokeAppleToken(authorizationCode: string): Promise<void>;
  /**
   * Reports the server session's user id, or null without one. On a hanging network the first
   * call takes 60 s, so nothing local may wait for it.
   */
  onUserChange(listener: (userId: string | null) => void): Unsubscribe;
}
