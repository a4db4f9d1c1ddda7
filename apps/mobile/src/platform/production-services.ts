import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import type { Services } from '../client/services/services';
import { createStoreBilling } from './billing/store-billing';
import { createDeviceServices } from './device-services';
import { createFirebaseServices, initializeFirebase } from './firebase/firebase-services';
import { createPlatformSignIn } from './platform-sign-in';
import { readProductionConfig } from './production-config';
import { createPush } from './push';

export function createProductionServices(): Services {
  const config = readProductionConfig();
  const firebase = initializeFirebase(
    {
      apiKey: config.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: config.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: config.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    getReactNativePersistence(AsyncStorage),
  );
  const firebaseServices = createFirebaseServices(firebase);

  return {
    ...createDeviceServices(),
    ...firebaseServices,
    platformSignIn: createPlatformSignIn({
      webClientId: config.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: config.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    billing: createStoreBilling(firebaseServices.cloudFunctions),
    push: createPush(),
    invitePageUrl: config.EXPO_PUBLIC_INVITE_PAGE_URL,
  };
}
