import { StackActions, useNavigation } from '@react-navigation/native';
import type { Connection, EventRecord } from '@wellmet/core';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Share from 'lucide-react-native/icons/share';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { Chip, ChipGroup } from '../../ui/controls/Chip';
import { EmptyState } from '../../ui/elements/EmptyState';
import { SearchField } from '../../ui/inputs/SearchField';
import { ConnectionList } from '../connections/ConnectionList';
import type { useConnectionSearch } from '../connections/use-connection-search';
import type { ConnectionSelection } from '../connections/use-connection-selection';
import { formatPeopleCount } from './describe-event';

interface EventDirectoryProps {
  event: EventRecord;
  hasEnded: boolean;
  connections: readonly Connection[];
  search: ReturnType<typeof useConnectionSearch>;
  selection: ConnectionSelection;
  /** Shown above the search field. */
  notice?: ReactNode;
}

export function EventDirectory({
  event,
  hasEnded,
  connections,
  search,
  selection,
  notice,
}: EventDirectoryProps) {
  const navigation = useNavigation();
  const isBrowsing = !selection.selectedIds && search.query === '';

  const openConnection = useCallback(
    ({ id }: Connection) => {
      Keyboard.dismiss();
      navigation.navigate('ConnectionDetail', { connectionId: id });
    },
    [navigation],
  );

  function openHome() {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }

  function exportEvent() {
    const connectionIds = connections.map(({ id }) => id);
    navigation.navigate('Export', { connectionIds, selectionName: event.name });
  }

  if (connections.length === 0 && isBrowsing) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        {notice}
        <EmptyState
          icon={UsersRound}
          title={hasEnded ? 'No one in this directory' : 'No one met yet'}
          message="People you swap cards with, scan or add during the event are listed here. Only you can see them."
        >
          {!hasEnded && <Button label="Find people nearby" onPress={openHome} />}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <ConnectionList
      connections={search.results}
      query={search.resultsQuery}
      selection={selection}
      onPress={openConnection}
      header={
        <View style={styles.header}>
          {isBrowsing && notice}
          <SearchField
            label="Search directory"
            placeholder={`Search ${formatPeopleCount(connections.length)}`}
            query={search.query}
            onQueryChange={search.setQuery}
          />
          {isBrowsing && (
            <ChipGroup>
              <Chip icon={BellPlus} label="Follow up" onPress={() => selection.selectIds([])} />
              <Chip icon={Share} label="Export" onPress={exportEvent} />
            </ChipGroup>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  emptyContent: { flexGrow: 1, gap: spacing.sm },
});
