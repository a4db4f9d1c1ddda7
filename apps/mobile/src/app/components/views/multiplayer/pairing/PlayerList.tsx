import { matchesPeerName } from '@wellmet/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NearbyPeer } from '../../../../../client/nearby/advertiser-table';
import { colors, radii, spacing } from '../../../../theme';
import { AppText } from '../../../ui/elements/AppText';
import { Avatar } from '../../../ui/elements/Avatar';
import { EmptyState } from '../../../ui/elements/EmptyState';
import { ListRow } from '../../../ui/elements/ListRow';
import { SearchField } from '../../../ui/inputs/SearchField';
import { RowList } from '../../../ui/layout/RowList';

interface PlayerListProps {
  peers: readonly NearbyPeer[];
  /** Scrolls with the list, and is hidden during a search. */
  header: ReactNode;
  onInvite(peer: NearbyPeer): void;
}

export function PlayerList({ peers, header, onInvite }: PlayerListProps) {
  const [query, setQuery] = useState('');
  const isSearching = query !== '';

  return (
    <>
      {/* Shown at any peer count: inserting it later would move the rows during a tap. */}
      <SearchField label="Filter by name" query={query} onQueryChange={setQuery} />
      <RowList
        data={
          isSearching ? peers.filter((peer) => matchesPeerName(peer.displayName, query)) : peers
        }
        keyExtractor={(peer) => peer.userId}
        ListHeaderComponent={isSearching ? null : <View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <EmptyState title="No one by that name" message="Ask them to turn on Discoverable." />
        }
        renderItem={({ item: peer }) => <PlayerRow peer={peer} onPress={() => onInvite(peer)} />}
      />
    </>
  );
}

function PlayerRow({ peer, onPress }: { peer: NearbyPeer; onPress(): void }) {
  return (
    <ListRow
      title={peer.displayName}
      aria-label={`Invite ${peer.displayName}`}
      maxLineCount={2}
      leading={<Avatar person={peer} dataUri={peer.thumbnailDataUri} />}
      trailing={
        <View style={styles.inviteLabel}>
          <AppText variant="captionStrong" tone="onLight">
            Invite
          </AppText>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  inviteLabel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.light,
  },
});
