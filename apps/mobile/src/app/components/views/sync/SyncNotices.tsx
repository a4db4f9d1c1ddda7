import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@wellmet/core';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { SYNC_STATE, updateSyncState } from '../../../../client/sync/sync-state';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useLocalValue, useRecords } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { Banner } from '../../ui/elements/Banner';

/** What sync did by itself that the user must know about. */
export function SyncNotices() {
  const navigation = useNavigation();
  const account = useAccount();
  const { wasCloudCopyRemoved } = useLocalValue(SYNC_STATE);
  const recoveredCount = useRecords('recoveredRecords').length;
  const dismiss = useAsyncAction(() => updateSyncState(account, { wasCloudCopyRemoved: false }));

  return (
    <>
      {wasCloudCopyRemoved && (
        <Banner
          tone="warning"
          title="Sync has stopped"
          message="Your cloud copy was removed. Everything is still on this phone."
          action={{ label: 'Got it', onPress: dismiss.run }}
        />
      )}
      {recoveredCount > 0 && (
        <Banner
          icon={NotebookPen}
          title={formatCount(recoveredCount, 'recovered item')}
          message="Changed on one phone, but deleted on another."
          action={{ label: 'Review', onPress: () => navigation.navigate('RecoveredRecords') }}
        />
      )}
    </>
  );
}
