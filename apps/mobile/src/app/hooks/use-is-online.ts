import { useSyncExternalStore } from 'react';
import { useServices } from '../providers/contexts';

export function useIsOnline(): boolean {
  const { networkStatus } = useServices();
  return useSyncExternalStore(networkStatus.onChange, networkStatus.isOnline);
}
