import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useEffect, useState, type ReactNode } from 'react';
import { restoreCloudCopy } from '../../../../client/sync/restore-cloud-copy';
import { SYNC_STATE } from '../../../../client/sync/sync-state';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useLocalValue } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { Dialog } from '../../ui/modals/Dialog';
import { RestoreProgress } from './RestoreProgress';
import { useCloudCopyLookup } from './use-cloud-copy-lookup';

/** The longest that a user on a slow network waits for Profile Setup. */
const LOOKUP_TIMEOUT_MS = 1_500;

const OFFER = {
  title: 'Welcome back',
  message:
    'You have a cloud copy of your card, connections and notes. Restoring it turns on sync for this phone.',
};

/** Offers the account's cloud copy before Profile Setup, or over it if the answer comes late. */
export function RestoreGate({ children }: { children: ReactNode }) {
  const account = useAccount();
  const { services } = account;
  const { isEnabled, lastSyncedAt } = useLocalValue(SYNC_STATE);
  const lookup = useCloudCopyLookup();
  const [isDeclined, setIsDeclined] = useState(false);
  // Never reset, because unmounting Profile Setup would discard what the user has typed.
  const [isSetupShown, setIsSetupShown] = useState(false);
  const restore = useAsyncAction(() => restoreCloudCopy(account), {
    unreachable: 'Restoring needs a connection.',
  });
  const decline = () => setIsDeclined(true);

  if (!isSetupShown && (lookup === 'absent' || lookup === 'failed')) setIsSetupShown(true);
  useEffect(() => {
    if (lookup !== 'pending') return;
    return services.clock.scheduleTimeout(() => setIsSetupShown(true), LOOKUP_TIMEOUT_MS);
  }, [services, lookup]);

  if (isEnabled && !lastSyncedAt && !isDeclined) return <RestoreProgress onSkip={decline} />;
  if (lookup === 'pending' && !isSetupShown) {
    return (
      <Screen>
        <EmptyState isLoading title="Getting ready…" />
      </Screen>
    );
  }

  const isOffered = lookup === 'found' && !isEnabled && !isDeclined;
  const buttons = (
    <>
      <Button label="Restore my data" isLoading={restore.isRunning} onPress={restore.run} />
      <Button label="Not now" variant="plain" isDisabled={restore.isRunning} onPress={decline} />
    </>
  );
  if (isOffered && !isSetupShown) {
    return (
      <Screen footer={buttons}>
        <EmptyState icon={CloudDownload} {...OFFER} />
      </Screen>
    );
  }
  return (
    <>
      {children}
      {isOffered && (
        <Dialog {...OFFER} onClose={decline}>
          {buttons}
        </Dialog>
      )}
    </>
  );
}
