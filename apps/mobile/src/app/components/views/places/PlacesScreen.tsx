import { useNavigation, type RouteProp } from '@react-navigation/native';
import { formatCount } from '@wellmet/core';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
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
  const [state, setState] = useState({ params, filter: initialFilter });
  // A press on the tab bar clears the params, which must not reset the filter.
  const filter = params && params !== state.params ? initialFilter : state.filter;
  const updateFilter = (changes: Partial<PlaceFilter>) =>
    setState({ params, filter: { ...filter, ...changes } });
  return { filter, updateFilter };
}

export function PlacesScreen({ route }: { route: RouteProp<TabParams, 'Places'> }) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { filter, updateFilter } = usePlaceFilter(route.params);
  const { placeCount, categories, activeCategory, results } = usePlaceList(filter);

  function openPlace(placeId: string) {
    Keyboard.dismiss();
    navigation.navigate('PlaceDetail', { placeId });
  }

  // Above the keyboard, the button would cover the results of a search.
  const tagButton = filter.query === '' && (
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
          label="Scan a place"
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
          data={results}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title="No places found"
              message="Try another word or category, or look in the other list."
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
