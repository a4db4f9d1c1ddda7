import {
  createPlaceSearch,
  listPlaces,
  listUsedPlaceCategories,
  toPlaceCategory,
  type PlaceCategory,
  type PlaceStatus,
} from '@wellmet/core';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { getCategoryStyle } from './place-categories';

export interface PlaceFilter {
  status: PlaceStatus;
  query: string;
  category?: PlaceCategory;
}

export function usePlaceList({ status, query, category }: PlaceFilter) {
  const { connections } = useAccount().records;
  const allPlaces = useRecords('places');
  const places = useMemo(() => listPlaces(allPlaces, status), [allPlaces, status]);
  const categories = useMemo(() => listUsedPlaceCategories(places), [places]);
  const isSearching = query !== '';

  // Indexed at the first keystroke, with the senders' names as they are then.
  const searchPlaces = useMemo(() => {
    if (!isSearching) return undefined;
    return createPlaceSearch(places, (place) => [
      getCategoryStyle(place.category).label,
      connections.get(place.sharedByConnectionId ?? '')?.cardSnapshot.displayName,
      place.sharedByName,
    ]);
  }, [connections, isSearching, places]);

  // A category without places has no chip, so it must not stay in effect.
  const activeCategory = categories.find((usedCategory) => usedCategory === category);
  const results = (searchPlaces?.(query) ?? places).filter(
    (place) => !activeCategory || toPlaceCategory(place.category) === activeCategory,
  );
  return { placeCount: places.length, categories, activeCategory, results };
}
