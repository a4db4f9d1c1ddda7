import { foldSearchText, parseSearchTerms } from '../connections/search-text';
import {
  PLACE_CATEGORIES,
  toPlaceCategory,
  type Place,
  type PlaceCategory,
  type PlaceStatus,
} from './place';

function getListedAtMs({ verifiedAt, receivedAt }: Place): number {
  const listedAt = verifiedAt ?? receivedAt;
  return listedAt === undefined ? 0 : Date.parse(listedAt);
}

/** The places with `status`, the most recently tagged or received first. */
export function listPlaces(places: readonly Place[], status: PlaceStatus): Place[] {
  return places
    .filter((place) => place.status === status)
    .sort((first, second) => getListedAtMs(second) - getListedAtMs(first));
}

export function listUsedPlaceCategories(places: readonly Place[]): PlaceCategory[] {
  const usedCategories = new Set(places.map(({ category }) => toPlaceCategory(category)));
  return PLACE_CATEGORIES.filter((category) => usedCategories.has(category));
}

/**
 * Returns a search that requires every word of its query, ignoring case and accents, in a place's
 * name, note, message or `getLabels(place)`.
 */
export function createPlaceSearch(
  places: readonly Place[],
  getLabels: (place: Place) => (string | undefined)[],
): (query: string) => Place[] {
  const entries = places.map((place) => ({
    place,
    text: foldSearchText(
      [place.name, place.note, place.sharedMessage, ...getLabels(place)].join('\n'),
    ),
  }));
  return (query) => {
    const terms = parseSearchTerms(query);
    return entries
      .filter(({ text }) => terms.every((term) => text.includes(term)))
      .map(({ place }) => place);
  };
}
