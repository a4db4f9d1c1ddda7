import { getConnectionId, type LatLng, type LocatedPlace } from '@wellmet/core';

/** Where every fake phone starts: Praça do Comércio, Lisbon. */
export const START_POSITION: LatLng = { lat: 38.7076, lng: -9.1365 };
/** At the latitude of START_POSITION. */
const METERS_PER_LATITUDE_DEGREE = 111_010;

export function getPositionNorthOfStart(distanceMeters: number): LatLng {
  return {
    lat: START_POSITION.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE,
    lng: START_POSITION.lng,
  };
}

/** A place in Been at START_POSITION. The id defaults to the name. */
export function buildPlace(name: string, overrides: Partial<LocatedPlace> = {}): LocatedPlace {
  return {
    id: name.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-'),
    name,
    category: 'cafe',
    note: '',
    ...START_POSITION,
    verifiedAt: '2027-01-04T10:00:00.000Z',
    status: 'been',
    ...overrides,
  };
}

/** A place in Want to go at START_POSITION, shared by the user `cleo`. */
export function buildReceivedPlace(
  name: string,
  overrides: Partial<LocatedPlace> = {},
): LocatedPlace {
  return buildPlace(name, {
    status: 'wantToGo',
    verifiedAt: undefined,
    receivedAt: '2027-01-04T10:00:00.000Z',
    sharedByConnectionId: getConnectionId('cleo'),
    sharedByName: 'Cleo Tanaka',
    sharedMessage: 'Ask for the table by the window.',
    ...overrides,
  });
}
