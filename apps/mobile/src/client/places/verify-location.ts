import {
  CodedError,
  findFixProblem,
  FIX_TIMEOUT_MS,
  getErrorCode,
  toIsoDateTime,
  type LocationFix,
  type VerifiedLocation,
} from '@wellmet/core';
import type { Account } from '../account/account';
import { awaitWithTimeout } from '../async/timeout';
import type { Services } from '../services/services';

export type LocationErrorCode =
  | 'locationOff'
  | 'locationDenied'
  | 'locationApproximate'
  | 'fixTimeout'
  | 'fixUnavailable'
  | 'fixInterrupted'
  | 'fixStale'
  | 'fixInaccurate';

class LocationError extends CodedError<LocationErrorCode> {}

/** Reads the location at most once. Rejects with a LocationErrorCode unless the fix allows a tag. */
export async function verifyLocation(account: Account): Promise<VerifiedLocation> {
  await requirePreciseLocation(account);
  const fix = await readForegroundFix(account.services);
  const problem = findFixProblem(fix);
  if (problem) {
    throw new LocationError(problem, `accuracyMeters ${fix.accuracyMeters}, ageMs ${fix.ageMs}`);
  }
  const verifiedAt = toIsoDateTime(account.services.clock.getNowMs());
  return { lat: fix.lat, lng: fix.lng, verifiedAt };
}

async function requirePreciseLocation({ services: { geolocation }, nearby }: Account) {
  // First, because iOS reports the permission as denied while location is off.
  if (!(await geolocation.isEnabled())) {
    throw new LocationError('locationOff', 'location services are disabled');
  }
  if (await geolocation.hasPrecisePermission()) return;

  // On Android this also offers to upgrade an approximate permission.
  const status = await nearby.radio.requestPermission(geolocation);
  if (status !== 'granted') {
    throw new LocationError('locationDenied', `location permission is ${status}`);
  }
  if (!(await geolocation.hasPrecisePermission())) {
    throw new LocationError('locationApproximate', 'location permission is approximate only');
  }
}

async function readForegroundFix(services: Services): Promise<LocationFix> {
  const { geolocation, clock, appLifecycle } = services;
  const startMs = clock.getNowMs();
  const fix = await awaitWithTimeout(clock, geolocation.readFix(), FIX_TIMEOUT_MS).catch(
    (cause) => {
      const code = getErrorCode(cause) === 'timeout' ? 'fixTimeout' : 'fixUnavailable';
      throw new LocationError(code, 'readFix returned no fix', { cause });
    },
  );

  if (appLifecycle.getState() === 'background') {
    throw new LocationError('fixInterrupted', 'the fix arrived in app state background');
  }
  // The timeout does not run while the app is suspended, and the user may have moved since.
  const elapsedMs = clock.getNowMs() - startMs;
  if (elapsedMs > FIX_TIMEOUT_MS) {
    throw new LocationError('fixTimeout', `elapsedMs ${elapsedMs} exceeds ${FIX_TIMEOUT_MS}`);
  }
  return fix;
}
