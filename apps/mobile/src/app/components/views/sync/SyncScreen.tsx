import { formatCount } from '@wellmet/core';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import { SYNC_STATE } from '../../../../client/sync/sync-state';
import { useIsOnline } from '../../../hooks/use-is-online';
import { useLocalValue } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { Banner } from '../../ui/elements/Banner';
import { ListRow } from '../../ui/elements/ListRow';
import { Screen } from '../../ui/layout/Screen';
import { FactList, type Fact } from '../account/FactList';
import { ReauthenticationCard } from '../sign-in/ReauthenticationCard';
import { SyncNotices } from './SyncNotices';
import { SyncStatusDetails } from './SyncStatusDetails';
import { SyncStatusIcon } from './SyncStatusIcon';
import { useCloudCopyLookup } from './use-cloud-copy-lookup';
import { useSyncActions } from './use-sync-actions';
import { useSyncStatus } from './use-sync-status';

const SYNC_FACTS: Fact[] = [
  {
    icon: Copy,
    title: 'What is copied',
    text: 'Your card and its key, connections, private notes, photos, meetups, reminders, events, recommendations, blocked people, and places with their locations.',
  },
  {
    icon: Server,
    title: 'Where it goes',
    text: 'Your account on Wellmet’s servers, at Google Cloud.',
  },
  {
    icon: Eye,
    title: 'Who can read it',
    text: 'You. Your connections see only your latest card. The copy isn’t end-to-end encrypted, so the servers’ operators could read it.',
  },
];

export function SyncScreen() {
  const { isEnabled, cloudCopy, unreadableKeys = [] } = useLocalValue(SYNC_STATE);
  const { setSyncEnabled, isEnabling, offerRemoval, isRemoving } = useSyncActions();
  const lookup = useCloudCopyLookup();
  const hasCloudCopy = lookup === 'found' || (lookup !== 'absent' && cloudCopy !== undefined);

  return (
    <Screen title="Cloud sync">
      <ReauthenticationCard />
      <SyncNotices />
      <SwitchRow
        title="Sync this phone"
        subtitle={
          isEnabling ? 'Turning on…' : 'Keeps a private cloud copy, in case you lose your phone.'
        }
        isOn={isEnabled || isEnabling}
        disabled={isEnabling || isRemoving}
        onChange={setSyncEnabled}
      />
      {isEnabled && <SyncStatusPanel />}
      {isEnabled && unreadableKeys.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableKeys.length, 'item')} can’t sync to this phone`}
          message="Nothing is lost. Update Wellmet to sync everything."
        />
      )}
      {!isEnabled && !isEnabling && hasCloudCopy && (
        <Banner
          title="You have a cloud copy"
          message="This phone doesn’t update it while sync is off."
          action={{ label: 'Remove cloud copy', isLoading: isRemoving, onPress: offerRemoval }}
        />
      )}
      <FactList facts={SYNC_FACTS} />
    </Screen>
  );
}

function SyncStatusPanel() {
  const { syncEngine } = useAccount();
  const status = useSyncStatus();
  const isOnline = useIsOnline();
  return (
    <>
      <ListRow
        leading={<SyncStatusIcon status={status} />}
        title={status.title}
        subtitle={status.advice}
      >
        <SyncStatusDetails status={status} />
      </ListRow>
      <Button
        label="Sync now"
        icon={RefreshCw}
        isLoading={status.kind === 'syncing'}
        isDisabled={!isOnline}
        onPress={syncEngine.syncNow}
      />
    </>
  );
}
