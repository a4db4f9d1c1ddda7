import { expect, it } from 'vitest';
import type { Place } from './place';
import { createPlaceSearch, listPlaces, listUsedPlaceCategories } from './place-list';

function createPlace(name: string, fields: Partial<Place>): Place {
  return { id: name, name, category: 'cafe', note: '', status: 'been', ...fields };
}

const PLACES = [
  createPlace('Café Lumen', { note: 'Cardamom buns', verifiedAt: '2027-01-01T10:00:00.000Z' }),
  createPlace('Sauna', { category: 'wellness', verifiedAt: '2027-01-02T10:00:00.000Z' }),
  createPlace('東京タワー', { status: 'wantToGo', category: 'culture', sharedMessage: 'At dusk' }),
];
const getNames = (places: Place[]) => places.map(({ name }) => name);

it('lists one status, most recent first', () => {
  expect(getNames(listPlaces(PLACES, 'been'))).toEqual(['Sauna', 'Café Lumen']);
});

it('lists an unknown category as other', () => {
  expect(listUsedPlaceCategories(PLACES)).toEqual(['cafe', 'culture', 'other']);
});

it.each([
  ['LUMÉN', ['Café Lumen']],
  ['buns lumen', ['Café Lumen']],
  ['buns sauna', []],
  ['dusk', ['東京タワー']],
  ['東京', ['東京タワー']],
  ['wellness', ['Sauna']],
  ['undefined', []],
])('finds for the query %j the places %j', (query, expectedNames) => {
  const searchPlaces = createPlaceSearch(PLACES, ({ category }) => [category]);
  expect(getNames(searchPlaces(query))).toEqual(expectedNames);
});
