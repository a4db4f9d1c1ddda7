import firebaseConfig from '../../firebase.dev.json';

/** The "demo-" prefix keeps the emulators from contacting any real project. */
export const EMULATOR_PROJECT_ID = 'demo-wellmet';
export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

export function getFunctionUrl(functionName: string, host = LOOPBACK_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1/${functionName}`;
}
