import type { PlaceStatus } from '@wellmet/core';

export const STATUS_LABELS: Record<PlaceStatus, string> = { been: 'Been', wantToGo: 'Want to go' };

export const PLACE_ERROR_MESSAGES = { placeDeleted: 'This place was deleted on another phone.' };

/** "151 m", "2.4 km" or "1,200 km". Meters round up, so a place out of range never reads 150 m. */
export function formatMeters(distanceMeters: number): string {
  if (distanceMeters <= 999) return `${Math.ceil(distanceMeters)}\u00a0m`;
  const maximumFractionDigits = distanceMeters < 10_000 ? 1 : 0;
  return `${(distanceMeters / 1_000).toLocaleString('en-US', { maximumFractionDigits })}\u00a0km`;
}
