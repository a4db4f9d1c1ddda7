import type { SubscriptionPlan } from '@wellmet/core';
import { useEffect, useState } from 'react';
import { loadPlans } from '../../../../client/billing/load-plans';
import { useIsOnline } from '../../../hooks/use-is-online';
import { useServices } from '../../../providers/contexts';

export type PlansStatus = 'unsupported' | 'offline' | 'loading' | 'failed' | 'loaded';

interface PlansState {
  status: PlansStatus;
  /** Empty unless `status` is `loaded`. */
  plans: SubscriptionPlan[];
}

/** Loads the store's plans, and again after each reconnection. */
export function usePlans(): PlansState & { reloadPlans(): void } {
  const services = useServices();
  const isOnline = useIsOnline();
  const [state, setState] = useState<PlansState>({ status: 'loading', plans: [] });
  const [attemptCount, setAttemptCount] = useState(1);
  const { canPurchase } = services.billing;

  useEffect(() => {
    if (!canPurchase || !isOnline) return;
    let isCurrent = true;
    loadPlans(services).then(
      (plans) => isCurrent && setState({ status: 'loaded', plans }),
      () => isCurrent && setState({ status: 'failed', plans: [] }),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, canPurchase, isOnline, services]);

  function reloadPlans() {
    setState({ status: 'loading', plans: [] });
    setAttemptCount(attemptCount + 1);
  }

  if (!canPurchase) return { status: 'unsupported', plans: [], reloadPlans };
  if (!isOnline) return { status: 'offline', plans: [], reloadPlans };
  return { ...state, reloadPlans };
}
