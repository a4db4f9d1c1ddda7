import type { PlatformSignIn } from '@wellmet/mobile/src/client/services/platform-sign-in';
import type { DeviceServices, Services } from '@wellmet/mobile/src/client/services/services';
import type { FirebaseClients } from '@wellmet/mobile/src/platform/firebase/firebase-clients';
import {
  createFirebaseServices,
  initializeFirebase,
} from '@wellmet/mobile/src/platform/firebase/firebase-services';
import { connectAuthEmulator, inMemoryPersistence, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createEmulatorBilling } from '../billing/emulator-billing';
import { createFakePush } from '../fakes/fake-push';
import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  getFunctionUrl,
  LOOPBACK_HOST,
} from './emulator-config';

export interface EmulatorOptions {
  host?: string;
  /** Replaces an emulator's port, to connect through a proxy. */
  ports?: Partial<typeof EMULATOR_PORTS>;
  persistence?: Persistence;
  /** Must be unique within the process. */
  appName?: string;
}

export function connectToEmulators({
  host = LOOPBACK_HOST,
  ports,
  persistence = inMemoryPersistence,
  appName,
}: EmulatorOptions): FirebaseClients {
  const { auth, firestore, functions } = { ...EMULATOR_PORTS, ...ports };
  const firebase = initializeFirebase(
    { apiKey: 'emulator', projectId: EMULATOR_PROJECT_ID },
    persistence,
    appName,
  );
  connectAuthEmulator(firebase.auth, `http://${host}:${auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, firestore);
  connectFunctionsEmulator(firebase.functions, host, functions);
  return firebase;
}

/** The production Firebase adapters on the emulators, with stand-ins for billing and push. */
export function createEmulatorServices(
  firebase: FirebaseClients,
  host: string,
  device: DeviceServices,
  platformSignIn: PlatformSignIn,
) {
  const firebaseServices = createFirebaseServices(firebase);
  return {
    ...device,
    ...firebaseServices,
    platformSignIn,
    billing: createEmulatorBilling(firebaseServices.cloudFunctions, device),
    push: createFakePush(firebaseServices.cloudFunctions),
    invitePageUrl: `${getFunctionUrl('invite', host)}/`,
  } satisfies Services;
}

export type EmulatorServices = ReturnType<typeof createEmulatorServices>;
