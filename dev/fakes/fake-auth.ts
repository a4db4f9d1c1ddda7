import { CodedError } from '@wellmet/core';
import type { Auth } from '@wellmet/mobile/src/client/services/auth';
import type { PlatformSignIn } from '@wellmet/mobile/src/client/services/platform-sign-in';
import { createTestCredential, type TestLogin } from '../emulators/test-logins';
import { createEmitter } from './emitter';
import type { FakeNetwork } from './fake-network';

export interface FakePlatformSignIn extends PlatformSignIn {
  /** The account that the user picks; null cancels the sheet. */
  login: TestLogin | null;
}

export function createFakePlatformSignIn(login: TestLogin): FakePlatformSignIn {
  const signIn: FakePlatformSignIn = {
    login,
    providers: ['apple', 'google'],
    requestCredential: async (provider) =>
      signIn.login && createTestCredential(signIn.login, provider),
  };
  return signIn;
}

export interface FakeAuth extends Auth {
  isRefusing: boolean;
  getUserId(): string | null;
}

/** The user id is the test login's id. */
export function createFakeAuth(network: FakeNetwork): FakeAuth {
  const changes = createEmitter<string | null>();
  let currentUserId: string | null = null;
  let isAppleCredential = false;

  function setUserId(userId: string | null) {
    currentUserId = userId;
    changes.emit(userId);
  }

  const auth: FakeAuth = {
    isRefusing: false,
    getUserId: () => currentUserId,
    async signIn({ idToken, provider }) {
      await network.sendRequest();
      if (auth.isRefusing) throw new CodedError('refused', 'isRefusing is true');
      const userId: string = JSON.parse(idToken).sub;
      isAppleCredential = provider === 'apple';
      setUserId(userId);
      return { userId };
    },
    signOut: async () => setUserId(null),
    isAppleUser: () => currentUserId !== null && isAppleCredential,
    revokeAppleToken: () => network.sendRequest(),
    onUserChange(listener) {
      listener(currentUserId);
      return changes.subscribe(listener);
    },
  };
  return auth;
}
