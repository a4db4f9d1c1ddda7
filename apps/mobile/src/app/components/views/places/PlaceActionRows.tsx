import { useNavigation } from '@react-navigation/native';
import { getMapsUrl, type LocatedPlace } from '@wellmet/core';
import MapIcon from 'lucide-react-native/icons/map';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { Platform } from 'react-native';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useServices } from '../../../providers/contexts';
import { ListRow } from '../../ui/elements/ListRow';
import { ProBadge } from '../billing/ProBadge';
import { useProGate } from '../billing/use-pro-gate';

/** The actions that need coordinates. Put it in a <RowGroup>. */
export function PlaceActionRows({ place }: { place: LocatedPlace }) {
  const navigation = useNavigation();
  const { linking } = useServices();
  const runWithPro = useProGate();
  const openMaps = useAsyncAction(
    () => linking.openUrl(getMapsUrl(place, Platform.OS === 'android' ? 'android' : 'ios')),
    { default: 'No maps app on this phone can open this place.' },
  );
  const openShareForm = () => navigation.navigate('SharePlace', { placeId: place.id });

  return (
    <>
      <ListRow role="link" icon={MapIcon} title="Open in Maps" onPress={openMaps.run} />
      <ListRow
        aria-label="Share"
        icon={QrCodeIcon}
        title="Share"
        trailing={<ProBadge />}
        hasChevron
        onPress={() => runWithPro('placeSharing', openShareForm)}
      />
    </>
  );
}
