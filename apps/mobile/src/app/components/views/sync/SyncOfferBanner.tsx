import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { shouldOfferSync, SYNC_STATE, updateSyncState } from '../../../../client/sync/sync-state';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useLocalValue, useRecords } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { Banner } from '../../ui/elements/Banner';

export function SyncOfferBanner() {
  const navigation = useNavigation();
  const account = useAccount();
  const syncState = useLocalValue(SYNC_STATE);
  const connectionCount = useRecords('connections').length;
  const dismiss = useAsyncAction(() => updateSyncState(account, { wasOffered: true }));

  function openSyncScreen() {
    navigation.navigate('Sync');
    void dismiss.run();
  }

  if (!shouldOfferSync(syncState, connectionCount)) return null;
  return (
    <Banner
      icon={CloudUpload}
      title="Keep your notes safe"
      message="Without sync, they’re gone if you lose this phone."
      action={{ label: 'Set up sync', onPress: openSyncScreen }}
      secondaryAction={{ label: 'Not now', onPress: dismiss.run }}
    />
  );
}
