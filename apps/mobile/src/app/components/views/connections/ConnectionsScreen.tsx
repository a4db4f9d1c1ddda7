import { useNavigation } from '@react-navigation/native';
import { formatCount, type Connection } from '@wellmet/core';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CONNECTION_SORT_ORDER } from '../../../../client/connections/sort-order';
import { useLocalValue } from '../../../hooks/use-records';
import { spacing } from '../../../theme';
import { IconButton } from '../../ui/buttons/IconButton';
import { SearchField } from '../../ui/inputs/SearchField';
import { Screen } from '../../ui/layout/Screen';
import { RemindersButton } from '../reminders/RemindersButton';
import { SyncNotices } from '../sync/SyncNotices';
import { ConnectionList } from './ConnectionList';
import { ConnectionsListHeader } from './ConnectionsListHeader';
import { FilterSheet } from './FilterSheet';
import { NoConnections } from './NoConnections';
import { getSelectionScreenProps } from './selection-screen-props';
import { useConnectionSearch } from './use-connection-search';
import { useConnectionSelection } from './use-connection-selection';
import { useFilteredConnections, type ConnectionFilter } from './use-filtered-connections';
import { useVisibleConnections } from './use-visible-connections';

export function ConnectionsScreen() {
  const navigation = useNavigation();
  const connections = useVisibleConnections();
  const sortOrder = useLocalValue(CONNECTION_SORT_ORDER);
  const [filter, setFilter] = useState<ConnectionFilter>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const filteredConnections = useFilteredConnections(connections, filter, sortOrder);
  const { query, setQuery, results, resultsQuery } = useConnectionSearch(filteredConnections);
  const selection = useConnectionSelection(connections);
  const isFiltered = Boolean(filter.tag ?? filter.event);
  const isSearching = resultsQuery !== '';

  // The list's props are memoized so that the render that echoes a keystroke skips the rows.
  const openConnection = useCallback(
    ({ id }: Connection) => {
      Keyboard.dismiss();
      navigation.navigate('ConnectionDetail', { connectionId: id });
    },
    [navigation],
  );
  const listHeader = useMemo(
    () => (
      <ConnectionsListHeader
        connections={connections}
        filter={filter}
        selection={selection}
        isSearching={isSearching}
        onFilterChange={setFilter}
      />
    ),
    [connections, filter, selection, isSearching],
  );

  const headerProps = {
    title: 'Connections',
    headerLeft: <RemindersButton />,
    headerRight: (
      <IconButton
        icon={UserRoundPlus}
        label="Add a person"
        onPress={() => navigation.navigate('PersonEditor')}
      />
    ),
  };

  if (connections.length === 0) {
    return (
      <Screen {...headerProps}>
        <SyncNotices />
        <NoConnections />
      </Screen>
    );
  }
  return (
    <Screen {...(getSelectionScreenProps(selection, results) ?? headerProps)} isScrollable={false}>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            label="Search connections"
            placeholder={`Search ${formatCount(filteredConnections.length, 'person', 'people')}`}
            query={query}
            onQueryChange={setQuery}
          />
        </View>
        <IconButton
          icon={SlidersHorizontal}
          label="Sort and filter"
          isActive={isFiltered}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </View>
      <ConnectionList
        connections={results}
        query={resultsQuery}
        scrollResetKey={[sortOrder, filter.tag, filter.event?.id].join()}
        selection={selection}
        header={listHeader}
        emptyMessage={isFiltered ? 'Remove a filter to look through everyone.' : undefined}
        onPress={openConnection}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          connections={connections}
          filter={filter}
          onFilterChange={setFilter}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The chips below have padding of their own.
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  searchField: { flex: 1 },
});
