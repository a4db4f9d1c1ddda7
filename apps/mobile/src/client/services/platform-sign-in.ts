export type SignInProvider = 'apple' | 'google';

export interface PlatformCredential {
  provider: SignInProvider;
  idToken: string;
  /** Apple only: the value whose SHA-256 is the token's `nonce` claim. */
  rawNonce?: string;
  /** Apple only: the parameter of `Auth.revokeAppleToken`. */
  authorizationCode?: string;
  /** Apple reports the name on the first authorisation only. */
  displayName?: string;
}

export interface PlatformSignIn {
  /** In display order. */
  providers: readonly SignInProvider[];
  /** Shows the provider's own sheet. Resolves with null when the user cancels. */
  requestCredential(provider: SignInProvider): Promise<PlatformCredential | null>;
}
