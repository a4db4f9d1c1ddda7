import type { LocationFix } from '@wellmet/core';
import { waitForDelay } from '@wellmet/mobile/src/client/async/timeout';
import type { Geolocation } from '@wellmet/mobile/src/client/services/geolocation';
import { START_POSITION } from '../sample-data/sample-places';
import type { FakeEnvironment } from './fake-environment';
import { createFakePermission, type FakePermission } from './fake-permission';

export interface FakeLocationState extends LocationFix {
  isEnabled: boolean;
  isPrecise: boolean;
  /** When false, a read rejects after `delayMs`. */
  hasSignal: boolean;
  delayMs: number;
}

export interface FakeGeolocation extends Geolocation, FakePermission {
  setState(changes: Partial<FakeLocationState>): void;
  getReadCount(): number;
}

export const GOOD_RECEPTION = {
  accuracyMeters: 12,
  ageMs: 0,
  isEnabled: true,
  isPrecise: true,
  hasSignal: true,
  delayMs: 0,
};

export function createFakeGeolocation({ clock }: FakeEnvironment): FakeGeolocation {
  const fakePermission = createFakePermission();
  const state: FakeLocationState = { ...START_POSITION, ...GOOD_RECEPTION };
  const isGranted = () => fakePermission.permission.status === 'granted';
  let readCount = 0;

  return {
    ...fakePermission,
    setState: (changes) => void Object.assign(state, changes),
    getReadCount: () => readCount,
    isEnabled: async () => state.isEnabled,
    hasPrecisePermission: async () => isGranted() && state.isPrecise,
    async readFix() {
      readCount += 1;
      if (!isGranted()) throw new Error(`permission is ${fakePermission.permission.status}`);
      if (state.delayMs > 0) await waitForDelay(clock, state.delayMs);
      const { lat, lng, accuracyMeters, ageMs, isEnabled, hasSignal } = state;
      if (!isEnabled || !hasSignal) {
        throw new Error(`no fix: isEnabled is ${isEnabled}, hasSignal is ${hasSignal}`);
      }
      return { lat, lng, accuracyMeters, ageMs };
    },
  };
}
