import { useNavigation } from '@react-navigation/native';
import { formatCount, matchesPeerName } from '@wellmet/core';
import ArrowDownNarrowWide from 'lucide-react-native/icons/arrow-down-narrow-wide';
import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { NearbyPeer } from '../../../../client/nearby/advertiser-table';
import { useAccount } from '../../../providers/contexts';
import { sizes, spacing } from '../../../theme';
import { IconButton } from '../../ui/buttons/IconButton';
import { AppText } from '../../ui/elements/AppText';
import { EmptyState } from '../../ui/elements/EmptyState';
import { SearchField } from '../../ui/inputs/SearchField';
import { SafetySheet } from '../blocking/SafetySheet';
import { BubbleGrid } from './BubbleGrid';

const MIN_PEER_COUNT_FOR_FILTER = 12;

interface NearbyPeopleProps {
  query: string;
  onQueryChange(query: string): void;
}

export function NearbyPeople({ query, onQueryChange }: NearbyPeopleProps) {
  const navigation = useNavigation();
  const { discovery } = useAccount().nearby;
  const { peers, grid } = useStore(discovery.store);
  const [menuPeer, setMenuPeer] = useState<NearbyPeer>();
  const openScanConfirm = useCallback(
    (peer: NearbyPeer) => {
      Keyboard.dismiss();
      navigation.navigate('ScanConfirm', { peer });
      onQueryChange('');
    },
    [navigation, onQueryChange],
  );

  const peopleText = formatCount(peers.length, 'person', 'people');
  const hasFilter = peers.length >= MIN_PEER_COUNT_FOR_FILTER || query !== '';
  const cells = query.trim()
    ? peers.filter((peer) => matchesPeerName(peer.displayName, query))
    : grid;

  return (
    <>
      {/* The filter replaces the heading at the same height, so the bubbles stay where they are. */}
      <View style={styles.toolbar}>
        <View style={styles.toolbarContent}>
          {hasFilter ? (
            <SearchField
              label="Filter by name"
              placeholder={`Search ${peopleText}`}
              query={query}
              onQueryChange={onQueryChange}
            />
          ) : (
            <>
              <AppText role="heading" variant="heading" isCentered>
                {peopleText} nearby
              </AppText>
              <AppText variant="small" tone="muted" isCentered>
                Tap someone, then scan their code.
              </AppText>
            </>
          )}
        </View>
        {hasFilter && (
          <IconButton
            icon={ArrowDownNarrowWide}
            label="Sort nearest first"
            onPress={discovery.sortPeers}
          />
        )}
      </View>
      {cells.length > 0 ? (
        <BubbleGrid cells={cells} onPress={openScanConfirm} onLongPress={setMenuPeer} />
      ) : (
        <EmptyState title="No one by that name" message="Ask them to show their code in Wellmet." />
      )}
      {menuPeer && (
        <SafetySheet
          peerUserId={menuPeer.userId}
          displayName={menuPeer.displayName}
          onClose={() => setMenuPeer(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
  },
  toolbarContent: { flex: 1 },
});
