import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createPlatformSignIn } from '@wellmet/mobile/src/platform/platform-sign-in';

jest.mock('@react-native-google-signin/google-signin', () => {
  let currentUser = null;
  return {
    GoogleSignin: {
      configure() {},
      hasPlayServices: async () => true,
      getCurrentUser: () => currentUser,
      async signIn() {
        currentUser = { idToken: 'token', user: { name: 'Ada Okafor' } };
        return { type: 'success', data: currentUser };
      },
      async signOut() {
        currentUser = null;
      },
    },
  };
});
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: async () => ({ identityToken: 'token', authorizationCode: 'code', fullName: null }),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  randomUUID: () => 'nonce',
  digestStringAsync: async () => 'digest',
}));

const { requestCredential } = createPlatformSignIn({ webClientId: 'web', iosClientId: 'ios' });

it('leaves no user in the Google SDK', async () => {
  await requestCredential('google');
  expect(GoogleSignin.getCurrentUser()).toBeNull();
});

it('returns Apple’s authorization code', async () => {
  expect(await requestCredential('apple')).toMatchObject({ authorizationCode: 'code' });
});
