import type { PlacePayload } from '@wellmet/core';

export type PlacesParams = {
  TagPlace: undefined;
  PlaceDetail: { placeId: string };
  PlaceEditor: { placeId: string };
  SharePlace: { placeId: string };
  PlaceCode: { placeId: string; payload: PlacePayload };
  ScannedPlace: { payload: PlacePayload };
};
