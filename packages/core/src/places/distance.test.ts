import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { describe, expect, it } from 'vitest';
import { getDistanceMeters, type LatLng } from './distance';
import { findPlacesInRange, type Place } from './place';

const AZIMUTHS = Array.from({ length: 24 }, (_, index) => index * 15);

/** Computed by GeographicLib, which implements Karney's algorithm rather than Vincenty's. */
function getDestination({ lat, lng }: LatLng, azimuth: number, distanceMeters: number) {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(lat, lng, azimuth, distanceMeters);
  return { lat: lat2, lng: lon2 };
}

function createPlacesAround(center: LatLng, distanceMeters: number): Place[] {
  return AZIMUTHS.map((azimuth) => ({
    id: `${distanceMeters} m`,
    name: 'Kiosk',
    category: 'cafe',
    note: '',
    status: 'wantToGo',
    ...getDestination(center, azimuth, distanceMeters),
  }));
}

describe.each([
  ['on the equator', { lat: 0, lng: 0 }],
  ['in Lisbon', { lat: 38.7076, lng: -9.1365 }],
  ['west of the date line', { lat: -16.8, lng: 179.9995 }],
  ['east of the date line', { lat: 66.5, lng: -179.9995 }],
  ['in Svalbard', { lat: 78.2232, lng: 15.6267 }],
  ['56 m from the North Pole', { lat: 89.9995, lng: 40 }],
  ['at the South Pole', { lat: -90, lng: 0 }],
])('%s', (_description, center) => {
  it('agrees with GeographicLib to 1 mm at 150 m in every direction', () => {
    for (const azimuth of AZIMUTHS) {
      expect(getDistanceMeters(center, getDestination(center, azimuth, 150))).toBeCloseTo(150, 3);
    }
  });

  it('finds every place 149.99 m away', () => {
    expect(findPlacesInRange(createPlacesAround(center, 149.99), center)).toHaveLength(24);
  });

  it('finds no place 150.01 m away', () => {
    expect(findPlacesInRange(createPlacesAround(center, 150.01), center)).toEqual([]);
  });
});

it('agrees with GeographicLib to 1 mm up to 19,000 km', () => {
  const createDegrees = (max: number) =>
    fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);
  fc.assert(
    fc.property(
      fc.record({ lat: createDegrees(90), lng: createDegrees(180) }),
      createDegrees(180),
      fc.nat(19_000_000),
      (from, azimuth, distanceMeters) => {
        const to = getDestination(from, azimuth, distanceMeters);
        expect(getDistanceMeters(from, to)).toBeCloseTo(distanceMeters, 3);
      },
    ),
    { seed: 1, numRuns: 5_000 },
  );
});

it.each([
  [0, 0, 180],
  [0, 0, 179.6],
  [0, 0.5, 179.7],
  [45, -45, 180],
  [90, -90, 0],
])('errs by under 1 percent from latitude %d to the near antipode %d, %d', (fromLat, lat, lng) => {
  const expectedMeters = Geodesic.WGS84.Inverse(fromLat, 0, lat, lng).s12;
  const distanceMeters = getDistanceMeters({ lat: fromLat, lng: 0 }, { lat, lng });
  expect(Math.abs(distanceMeters / expectedMeters - 1)).toBeLessThan(0.01);
});

it('returns 0 for equal coordinates', () => {
  expect(getDistanceMeters({ lat: 38.7, lng: -9.1 }, { lat: 38.7, lng: -9.1 })).toBe(0);
});

it('lists the places in range nearest first', () => {
  const center = { lat: 0, lng: 0 };
  const places = [120, 10, 60].map((meters) => createPlacesAround(center, meters)[0]);
  expect(findPlacesInRange(places, center).map(({ id }) => id)).toEqual(['10 m', '60 m', '120 m']);
});
