import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { formatCount, type Place } from '@wellmet/core';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useNowMs } from '../../../hooks/use-now-ms';
import type { TabParams } from '../../../navigation/route-params';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { IconButton } from '../../ui/buttons/IconButton';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { EmptyState } from '../../ui/elements/EmptyState';
import { SearchField } from '../../ui/inputs/SearchField';
import { RowList } from '../../ui/layout/RowList';
import { Screen } from '../../ui/layout/Screen';
import { CategoryFilter } from './CategoryFilter';
import { NoPlaces } from './NoPlaces';
import { STATUS_LABELS } from './place-text';
import { PlaceRow } from './PlaceRow';
import { usePlaceList, type PlaceFilter } from './use-place-list';

const STATUS_OPTIONS = [
  { value: 'been', label: STATUS_LABELS.been },
  { value: 'wantToGo', label: STATUS_LABELS.wantToGo },
] as const;

/** Resets whenever the route gets new params, so that a place just tagged or received shows. */
function usePlaceFilter(params: TabParams['Places']) {
  const initialFilter: PlaceFilter = { status: params?.status ?? 'been', query: '' };
  const [filter, setFilter] = useState(initialFilter);
  const [appliedParams, setAppliedParams] = useState(params);
  // A press on the tab bar clears the params, which must not reset the filter.
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setFilter(initialFilter);
  }
  const updateFilter = (changes: Partial<PlaceFilter>) => setFilter({ ...filter, ...changes });
  return { filter, updateFilter };
}

export function PlacesScreen({ route }: { route: RouteProp<TabParams, 'Places'> }) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { filter, updateFilter } = usePlaceFilter(route.params);
  const { placeCount, categories, activeCategory, results } = usePlaceList(filter);
  const listRef = useRef<FlashListRef<Place>>(null);

  useEffect(() => {
    if (route.params) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [route.params]);

  function openPlace(placeId: string) {
    Keyboard.dismiss();
    navigation.navigate('PlaceDetail', { placeId });
  }

  // Above the keyboard, the button would cover the results of a search.
  const tagButton = !isKeyboardVisible && (
    <Button icon={MapPinPlus} label="Tag Here" onPress={() => navigation.navigate('TagPlace')} />
  );
  const listHeader = (
    <View style={styles.listHeader}>
      <SearchField
        label="Search places"
        placeholder={`Search ${formatCount(placeCount, 'place')}`}
        query={filter.query}
        onQueryChange={(query) => updateFilter({ query })}
      />
      <CategoryFilter
        categories={categories}
        value={activeCategory}
        onChange={(category) => updateFilter({ category })}
      />
    </View>
  );
  const hasList = placeCount > 0 || filter.query !== '';

  return (
    <Screen
      title="Places"
      headerLeft={null}
      headerRight={
        <IconButton
          icon={ScanLine}
          label="Scan a code"
          onPress={() => navigation.navigate('Scanner')}
        />
      }
      isScrollable={!hasList}
      footer={tagButton}
    >
      <SegmentedControl
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => updateFilter({ status, category: undefined })}
      />
      {hasList ? (
        <RowList
          key={filter.status}
          ref={listRef}
          data={results}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title="No places found"
              message="Try another word, category or list."
            />
          }
          renderItem={({ item }) => (
            <PlaceRow place={item} nowMs={nowMs} onPress={() => openPlace(item.id)} />
          )}
        />
      ) : (
        <NoPlaces status={filter.status} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.xs, paddingBottom: spacing.xs } });
