import type { QrPayload } from '@wellmet/core';
import type { RootParams } from './route-params';

type RoutedType = Exclude<QrPayload['type'], 'part' | 'damaged' | 'newerVersion' | 'unknown'>;

/** The screen that handles each kind of scanned code. Its route params are `{ payload }`. */
export const QR_ROUTES = {
  contact: 'ScannedContact',
  exchange: 'ScannedExchange',
  room: 'ScannedRoom',
  place: 'ScannedPlace',
  recommendation: 'ScannedRecommendation',
} as const satisfies Record<RoutedType, keyof RootParams>;
