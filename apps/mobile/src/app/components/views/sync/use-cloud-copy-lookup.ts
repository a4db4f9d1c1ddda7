import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { SYNC_STATE, type SyncState } from '../../../../client/sync/sync-state';
import { useIsOnline } from '../../../hooks/use-is-online';
import { useLocalValue } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';

type CloudCopyLookup = 'pending' | 'found' | 'absent' | 'failed';

/** Asks whether the account has a cloud copy, and asks again on reconnect or a SYNC_STATE change. */
export function useCloudCopyLookup(): CloudCopyLookup {
  const { userId, services, syncEngine } = useAccount();
  const syncState = useLocalValue(SYNC_STATE);
  const hasOwnSession = useStore(syncEngine.store, (activity) => activity.hasOwnSession);
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ lookup: CloudCopyLookup; syncState: SyncState }>();

  useEffect(() => {
    if (!isOnline || !hasOwnSession || syncState.isEnabled) return;
    let isCurrent = true;
    services.cloudRecords.fetchEpoch(userId).then(
      (epoch) => isCurrent && setResult({ lookup: epoch ? 'found' : 'absent', syncState }),
      () => isCurrent && setResult({ lookup: 'failed', syncState }),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, userId, isOnline, hasOwnSession, syncState]);

  if (result?.syncState === syncState) return result.lookup;
  return isOnline ? 'pending' : 'failed';
}
