import type { ChildProcess } from 'node:child_process';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { bundleFunctions } from '@wellmet/functions/scripts/bundle-functions';
import firebaseConfig from '../../firebase.dev.json';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../emulators/emulator-config';
import { assertEmulatorPrerequisites, assertPortFree, isPortOpen } from './prerequisites';
import {
  EXPO_ENVIRONMENT,
  isRunning,
  registerCleanup,
  ROOT_DIRECTORY,
  startProcess,
} from './processes';

export const METRO_PORT = 8081;
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${METRO_PORT}`;
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const STARTUP_TIMEOUT_MS = 180_000;

function openLog(name: string) {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const logPath = path.join(CACHE_DIRECTORY, `${name}.log`);
  return { logPath, descriptor: openSync(logPath, 'w') };
}

async function waitUntilReady(
  child: ChildProcess,
  isReady: () => boolean | Promise<boolean>,
  logPath: string,
) {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isReady())) {
    if (!isRunning(child) || Date.now() > deadlineMs) {
      throw new Error(
        `"${child.spawnargs.join(' ')}" did not start:\n${readFileSync(logPath, 'utf8')}`,
      );
    }
    await waitForDelay(250);
  }
}

/** With `isInteractive`, functions rebuild on change and the data is kept between runs. */
export async function startEmulators({ isInteractive = false } = {}): Promise<ChildProcess> {
  assertEmulatorPrerequisites();
  for (const [name, emulator] of Object.entries(firebaseConfig.emulators)) {
    if (typeof emulator === 'object' && 'port' in emulator)
      await assertPortFree(emulator.port, `the ${name} emulator`);
  }

  const functionsBuild = await bundleFunctions(
    path.join(DEV_DIRECTORY, 'functions/index.ts'),
    path.join(DEV_DIRECTORY, 'functions/dist'),
  );
  registerCleanup(() => functionsBuild.dispose());
  if (isInteractive) await functionsBuild.watch();

  const { logPath, descriptor } = openLog('emulators');
  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--config',
    'firebase.dev.json',
    '--project',
    EMULATOR_PROJECT_ID,
  ];
  if (isInteractive)
    args.push('--import', path.join(CACHE_DIRECTORY, 'emulator-data'), '--export-on-exit');
  const emulators = startProcess('firebase', args, {
    // In its own process group: a second SIGINT, from the terminal, would leave Java running.
    detached: true,
    stdio: ['ignore', descriptor, descriptor],
    env: {
      METADATA_SERVER_DETECTION: 'none',
      npm_config_offline: 'true',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
  });
  await waitUntilReady(
    emulators,
    () => readFileSync(logPath, 'utf8').includes('All emulators ready'),
    logPath,
  );
  return emulators;
}

/** Without `isInteractive`, Metro logs to a file and serves an optimised bundle. */
export async function startMetro({
  isInteractive = false,
  isLan = false,
} = {}): Promise<ChildProcess> {
  await assertPortFree(METRO_PORT, 'Metro');
  const { logPath, descriptor } = openLog('metro');
  const args = [
    'start',
    '--dev-client',
    '--port',
    String(METRO_PORT),
    isLan ? '--lan' : '--localhost',
  ];
  const metro = startProcess('expo', isInteractive ? args : [...args, '--no-dev'], {
    cwd: DEV_DIRECTORY,
    stdio: isInteractive ? 'inherit' : ['ignore', descriptor, descriptor],
    env: {
      ...EXPO_ENVIRONMENT,
      // Expo binds to "localhost", which some systems resolve to IPv6 first.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
      EXPO_UNSTABLE_HEADLESS: isInteractive && process.stdout.isTTY ? undefined : '1',
    },
  });
  await waitUntilReady(metro, () => isPortOpen(METRO_PORT), logPath);
  return metro;
}

/** Starts the emulators and Metro, unless `npm run dev` is already serving both. */
export async function ensureServers(): Promise<void> {
  const isDevRunning =
    (await isPortOpen(METRO_PORT)) && (await isPortOpen(firebaseConfig.emulators.hub.port));
  if (!isDevRunning) await Promise.all([startEmulators(), startMetro()]);
}
