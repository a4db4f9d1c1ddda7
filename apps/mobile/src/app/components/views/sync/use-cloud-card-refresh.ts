import { useEffect } from 'react';
import { useAccount } from '../../../providers/contexts';

/** With sync on, checks for a newer card once each time the connection is opened. */
export function useCloudCardRefresh(connectionId: string): void {
  const { syncEngine } = useAccount();
  useEffect(() => void syncEngine.refreshCard(connectionId), [syncEngine, connectionId]);
}
