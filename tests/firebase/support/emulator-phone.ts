import { randomUUID } from 'node:crypto';
import { LOOPBACK_HOST } from '@wellmet/dev/emulators/emulator-config';
import {
  connectToEmulators,
  createEmulatorServices,
  type EmulatorOptions,
} from '@wellmet/dev/emulators/emulator-services';
import { createFakePhone } from '@wellmet/dev/fakes/fake-phone';
import { createFakeWorld } from '@wellmet/dev/fakes/fake-world';
import { createSystemClock } from '@wellmet/mobile/src/platform/system-clock';
import { deleteApp } from 'firebase/app';
import { onTestFinished } from 'vitest';

/**
 * A signed-out phone with fake device services, real time, and the production Firebase adapters on
 * the emulators. Sign it in with `seedAccount(services, seed)`. Equal `loginId`s share an account.
 */
export function createEmulatorPhone({
  loginId = randomUUID(),
  ports,
}: { loginId?: string; ports?: EmulatorOptions['ports'] } = {}) {
  const fakes = createFakePhone(createFakeWorld(createSystemClock(), randomUUID()), {
    login: { id: loginId, displayName: 'Ada Okafor' },
  });
  const firebase = connectToEmulators({ appName: randomUUID(), ports });
  onTestFinished(() => deleteApp(firebase.auth.app));
  return {
    loginId,
    fakes,
    firebase,
    services: createEmulatorServices(firebase, LOOPBACK_HOST, fakes, fakes.platformSignIn),
  };
}
