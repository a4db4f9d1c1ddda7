import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseServices } from '../../client/services/services';
import { createAuth } from './auth';
import { createCloudFunctions } from './cloud-functions';
import { createCloudRecords } from './cloud-records';
import type { FirebaseClients } from './firebase-clients';
import { createRoomPresence } from './room-presence';

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  };
}

export function createFirebaseServices(firebase: FirebaseClients): FirebaseServices {
  return {
    auth: createAuth(firebase),
    cloudFunctions: createCloudFunctions(firebase),
    cloudRecords: createCloudRecords(firebase),
    roomPresence: createRoomPresence(firebase),
  };
}
