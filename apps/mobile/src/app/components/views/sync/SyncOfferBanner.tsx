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
  const recoveredCount = useRecords('recoveredRecords').length;
  const dismiss = useAsyncAction(() => updateSyncState(account, { wasOffered: true }));

  function openSyncScreen() {
    navigation.navigate('Sync');
    void dismiss.run();
  }

  // Together with <SyncNotices>, the offer would fill a small screen.
  const hasNotice = syncState.wasCloudCopyRemoved || recoveredCount > 0;
  if (hasNotice || !shouldOfferSync(syncState, connectionCount)) return null;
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
