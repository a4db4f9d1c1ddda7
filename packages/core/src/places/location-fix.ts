import type { LatLng } from './distance';

export const MAX_FIX_ACCURACY_METERS = 100;
export const FIX_TIMEOUT_MS = 15_000;
/** Above FIX_TIMEOUT_MS, because iOS may return its first fix after failing to improve on it. */
const MAX_FIX_AGE_MS = 30_000;

export interface LocationFix extends LatLng {
  /** The radius of uncertainty; null when the platform reports none. */
  accuracyMeters: number | null;
  /** The time from the measurement to its delivery. */
  ageMs: number;
}

/** Where and when a fix confirmed the user to be. */
export interface VerifiedLocation extends LatLng {
  verifiedAt: string;
}

/** Returns undefined when `fix` is good enough to tag a place. */
export function findFixProblem(fix: LocationFix): 'fixStale' | 'fixInaccurate' | undefined {
  if (fix.ageMs > MAX_FIX_AGE_MS) return 'fixStale';
  const isAccurate = fix.accuracyMeters !== null && fix.accuracyMeters <= MAX_FIX_ACCURACY_METERS;
  return isAccurate ? undefined : 'fixInaccurate';
}
