import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useOwnProfile } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { IconButton } from '../../ui/buttons/IconButton';
import { Avatar } from '../../ui/elements/Avatar';
import { Banner } from '../../ui/elements/Banner';
import { Screen } from '../../ui/layout/Screen';
import { EventBanner } from '../events/EventBanner';
import { EventModeButton } from '../events/EventModeButton';
import { BluetoothBanner } from './BluetoothBanner';
import { DiscoverableRow } from './DiscoverableRow';
import { KeyChangeReminder } from './KeyChangeReminder';
import { NearbyPeople } from './NearbyPeople';
import { Radar } from './Radar';
import { ShowCodeButtons } from './ShowCodeButtons';
import { useDiscoverable } from './use-discoverable';

export function HomeScreen() {
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const { discovery } = useAccount().nearby;
  const { isOn } = useDiscoverable();
  const hasPeers = useStore(discovery.store, (state) => state.peers.length > 0);
  const isUpdateNeeded = useStore(discovery.store, (state) => state.isUpdateNeeded);
  const isScanning = useStore(discovery.scan.store, (state) => state.isActive);
  const hasBubbles = isOn && hasPeers;
  const [query, setQuery] = useState('');
  // While the user filters, the matches get all the height that the keyboard leaves.
  const isFiltering = query !== '';
  if (isFiltering && !hasBubbles) setQuery('');

  return (
    <Screen
      title="Nearby"
      headerLeft={<EventModeButton />}
      headerRight={
        <IconButton
          icon={ScanLine}
          label="Scan a code"
          onPress={() => navigation.navigate('Scanner')}
        />
      }
      footer={!isFiltering && <ShowCodeButtons />}
    >
      {!isFiltering && (
        <>
          <EventBanner />
          <BluetoothBanner />
          <DiscoverableRow />
          <KeyChangeReminder />
        </>
      )}
      {hasBubbles ? (
        <NearbyPeople query={query} onQueryChange={setQuery} />
      ) : (
        <Radar
          title="No one nearby yet"
          message={
            isOn
              ? 'People appear here once they’re discoverable too.'
              : 'Turn on Discoverable to see who else has Wellmet open.'
          }
          isSearching={isOn && isScanning}
          renderCenter={(size) => <Avatar person={profile} size={size} hasRing />}
        />
      )}
      {isUpdateNeeded && (
        <Banner
          title="Someone nearby has a newer Wellmet"
          message="Update the app to swap cards with them."
        />
      )}
    </Screen>
  );
}
