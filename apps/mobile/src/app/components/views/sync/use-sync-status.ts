import { useStore } from 'zustand';
import { SYNC_STATE } from '../../../../client/sync/sync-state';
import { useIsOnline } from '../../../hooks/use-is-online';
import { useNowMs } from '../../../hooks/use-now-ms';
import { useLocalValue } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { describeSyncStatus, type SyncStatus } from './describe-sync-status';

export function useSyncStatus(): SyncStatus {
  const state = useLocalValue(SYNC_STATE);
  const activity = useStore(useAccount().syncEngine.store);
  return describeSyncStatus({ ...state, ...activity, isOnline: useIsOnline(), nowMs: useNowMs() });
}
