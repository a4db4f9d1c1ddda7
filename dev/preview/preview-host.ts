import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EmulatorServices } from '../emulators/emulator-services';
import type { FakePhone } from '../fakes/fake-phone';
import { createFakeWorld, type FakeWorld } from '../fakes/fake-world';
import type { AccountSeed } from '../sample-data/seed-account';
import type { HallPhone } from '../sample-data/simulated-hall';
import { createAdjustableClock, type AdjustableClock } from './adjustable-clock';

/** An AccountSeed that can be sent to the browser as JSON. */
export type PreviewSeed = Omit<AccountSeed, 'photo'> & { hasPhoto?: boolean };

/** One phone of the preview, as the control panel and browser tests see it. */
export interface PreviewPhone {
  /** The device fakes. Their in-memory server is unused: `services` talk to the emulators. */
  fakes: FakePhone;
  services: EmulatorServices;
  document: Document;
  /** `launchCount` is the app's React key. */
  process: StoreApi<{ isRunning: boolean; launchCount: number }>;
  /** Stops the app, applies `seed` if given, and launches the app again. */
  restartApp(seed?: PreviewSeed): Promise<void>;
}

/** Lives in the top window. Each phone is an iframe, so it has its own viewport and dialogs. */
export interface PreviewHost {
  world: FakeWorld<AdjustableClock>;
  phones: StoreApi<Record<number, PreviewPhone>>;
  /** The phones that the "Other people nearby" control added, nearest first. */
  hallPhones: Promise<HallPhone[]>;
}

declare global {
  interface Window {
    previewHost: PreviewHost;
  }
}

export function getPreviewHost(): PreviewHost {
  window.parent.previewHost ??= {
    world: createFakeWorld(createAdjustableClock(), Math.random()),
    phones: createStore(() => ({})),
    hallPhones: Promise.resolve([]),
  };
  return window.parent.previewHost;
}
