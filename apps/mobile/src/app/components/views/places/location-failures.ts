import { MAX_FIX_ACCURACY_METERS } from '@wellmet/core';
import type { LocationErrorCode } from '../../../../client/places/verify-location';

export interface LocationFailure {
  title: string;
  message: string;
  /** The app's page in system Settings can resolve it. */
  hasSettingsLink?: boolean;
}

export const LOCATION_FAILURES: Record<LocationErrorCode, LocationFailure> = {
  locationDenied: {
    title: 'Location needed once to confirm',
    message: 'Allow location so that Wellmet can check you’re here. It never tracks you.',
    hasSettingsLink: true,
  },
  locationOff: {
    title: 'Location is turned off',
    message: 'Turn on location in your phone’s settings, then try again.',
  },
  locationApproximate: {
    title: 'Precise location needed',
    message:
      'An approximate location can’t confirm you’re here. Allow precise location for Wellmet.',
    hasSettingsLink: true,
  },
  fixInaccurate: {
    title: 'The signal is too weak',
    message: `Your phone can’t place you within ${MAX_FIX_ACCURACY_METERS}\u00a0m. Move near a window or step outside.`,
  },
  fixTimeout: {
    title: 'Finding you took too long',
    message: 'It’s slower indoors. Move near a window or step outside.',
  },
  fixStale: {
    title: 'Your location is out of date',
    message: 'Your phone only knows where you were earlier. Give it a moment.',
  },
  fixUnavailable: {
    title: 'Your phone can’t find you',
    message: 'Turn on Wi-Fi or step outside, then try again.',
  },
  fixInterrupted: {
    title: 'Keep Wellmet open',
    message: 'Your location only counts while Wellmet is on screen.',
  },
};

export function isLocationErrorCode(code: string | undefined): code is LocationErrorCode {
  return code !== undefined && code in LOCATION_FAILURES;
}
