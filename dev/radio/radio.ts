import type { Clock } from '@wellmet/mobile/src/client/services/clock';
import { createEmitter, type Emitter } from '../fakes/emitter';
import type { SeededRandom } from '../fakes/seeded-random';
import { DEFAULT_MTU } from './link-model';
import type { RadioDevice } from './radio-device';

/** Assign to these at any time; each applies to the connects that start afterwards. */
export interface RadioSettings {
  mtu: number;
  /** Draws each connect time from the model's distribution instead of using CONNECT_MS. */
  hasJitter: boolean;
  /** The fraction of connects that fail with status 133 after CONNECT_MS. */
  connectFailureRate: number;
  /** The fraction of links that drop after 0 to `linkDropMaxFrameCount` frames. */
  linkDropRate: number;
  linkDropMaxFrameCount: number;
}

export interface CapturedFrame {
  linkId: number;
  sender: 'central' | 'peripheral';
  atMs: number;
  bytes: Uint8Array;
}

/** The medium that simulated phones share. */
export interface Radio {
  clock: Clock;
  random: SeededRandom;
  settings: RadioSettings;
  devices: RadioDevice[];
  /** Emits each frame that was transmitted, just before its receiver gets it. */
  frames: Emitter<CapturedFrame>;
  /** Returns an array that collects every frame from now on. */
  startCapture(): CapturedFrame[];
  createId(): number;
}

export function createRadio(clock: Clock, random: SeededRandom): Radio {
  const frames = createEmitter<CapturedFrame>();
  let lastId = 0;
  return {
    clock,
    random,
    settings: {
      mtu: DEFAULT_MTU,
      hasJitter: false,
      connectFailureRate: 0,
      linkDropRate: 0,
      linkDropMaxFrameCount: 12,
    },
    devices: [],
    frames,
    startCapture() {
      const capture: CapturedFrame[] = [];
      frames.subscribe((frame) => capture.push(frame));
      return capture;
    },
    createId: () => ++lastId,
  };
}
