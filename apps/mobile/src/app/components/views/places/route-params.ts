import type { QrPayload } from '@wellmet/core';

export type PlacesParams = {
  ScannedPlace: { payload: Extract<QrPayload, { type: 'place' }> };
};
