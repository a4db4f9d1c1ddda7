import type { Connection } from '@wellmet/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Chip } from '../../ui/controls/Chip';
import { InsightsChip } from '../insights/InsightsChip';
import { SyncNotices } from '../sync/SyncNotices';
import { SyncOfferBanner } from '../sync/SyncOfferBanner';
import { EveningNotesPrompt } from './EveningNotesPrompt';
import { RecommendationsChip } from './RecommendationsChip';
import type { ConnectionSelection } from './use-connection-selection';
import type { ConnectionFilter } from './use-filtered-connections';

interface ConnectionsListHeaderProps {
  /** Before the search and the filter. */
  connections: readonly Connection[];
  filter: ConnectionFilter;
  selection: ConnectionSelection;
  isSearching: boolean;
  onFilterChange(filter: ConnectionFilter): void;
}

/** One line of chips, then the offers. A search shows only the filters, to leave room for results. */
export function ConnectionsListHeader({
  connections,
  filter: { tag, event },
  selection,
  isSearching,
  onFilterChange,
}: ConnectionsListHeaderProps) {
  const isSelecting = selection.selectedIds !== undefined;
  const isBrowsing = !isSelecting && !isSearching && !tag && !event;

  return (
    <View style={styles.header}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {event && (
          <Chip
            isSelected
            icon={CalendarDays}
            trailingIcon={X}
            label={event.name}
            accessibilityLabel={`Remove event filter ${event.name}`}
            onPress={() => onFilterChange({ tag })}
          />
        )}
        {tag ? (
          <Chip
            isSelected
            icon={Tag}
            trailingIcon={X}
            label={tag}
            accessibilityLabel={`Remove tag filter ${tag}`}
            onPress={() => onFilterChange({ event })}
          />
        ) : null}
        {!isSelecting && !isSearching && (
          <Chip icon={ListChecks} label="Select" onPress={() => selection.selectIds([])} />
        )}
        {isBrowsing && <InsightsChip />}
        {isBrowsing && <RecommendationsChip />}
      </ScrollView>
      {isBrowsing && <EveningNotesPrompt connections={connections} />}
      {isBrowsing && <SyncNotices />}
      {isBrowsing && <SyncOfferBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  chips: { gap: spacing.sm },
});
