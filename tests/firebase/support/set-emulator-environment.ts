import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '@wellmet/dev/emulators/emulator-config';
import { getApps, initializeApp } from 'firebase-admin/app';
import { setLogLevel } from 'firebase/firestore';

// Points the Admin SDK at the emulators and keeps it from probing for cloud credentials.
Object.assign(process.env, {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
if (getApps().length === 0) initializeApp({ projectId: EMULATOR_PROJECT_ID });

// The client SDK logs every denied request, and the rules tests expect many.
setLogLevel('silent');
