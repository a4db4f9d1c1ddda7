import { getErrorCode, type PlanId } from '@wellmet/core';
import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { BILLING_ERROR_MESSAGES } from './billing-messages';

/** A purchase that neither failed nor granted Pro yet. */
export type IncompletePurchaseStatus = 'pending' | 'unconfirmed';

export function usePurchase() {
  const { proAccess } = useAccount();
  const [incompleteStatus, setIncompleteStatus] = useState<IncompletePurchaseStatus>();

  const purchase = useAsyncAction(async (planId: PlanId) => {
    try {
      await proAccess.purchasePlan(planId);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'pending' || code === 'unconfirmed') setIncompleteStatus(code);
      else if (code !== 'cancelled') throw error;
    }
  }, BILLING_ERROR_MESSAGES);

  return { ...purchase, incompleteStatus };
}
