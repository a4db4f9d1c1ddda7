import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { CodedError, getErrorCode } from '@wellmet/core';
import { AppleAuthenticationScope, formatFullName, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { PlatformCredential, PlatformSignIn } from '../client/services/platform-sign-in';

export function createPlatformSignIn(googleClientIds: {
  webClientId: string;
  iosClientId: string;
}): PlatformSignIn {
  GoogleSignin.configure(googleClientIds);
  return {
    // Google is offered on iOS too, so that one account works on both kinds of phone.
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
    requestCredential: (provider) =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(),
  };
}

async function requestAppleCredential(): Promise<PlatformCredential | null> {
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (!identityToken) throw new CodedError('refused', 'Apple returned a null identityToken');
    return {
      provider: 'apple',
      idToken: identityToken,
      rawNonce,
      authorizationCode: authorizationCode ?? undefined,
      displayName: (fullName && formatFullName(fullName)) || undefined,
    };
  } catch (error) {
    if (getErrorCode(error) === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleCredential(): Promise<PlatformCredential | null> {
  await GoogleSignin.hasPlayServices();
  const { data } = await GoogleSignin.signIn();
  if (!data) return null;
  // Otherwise the SDK stores the user's profile and tokens, and Android offers no other account.
  await GoogleSignin.signOut();
  if (!data.idToken) throw new CodedError('refused', 'Google returned a null idToken');
  return { provider: 'google', idToken: data.idToken, displayName: data.user.name ?? undefined };
}
