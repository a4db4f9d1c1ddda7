import { getErrorCode } from '@wellmet/core';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { BILLING_ERROR_MESSAGES } from './billing-messages';

export function useRestore() {
  const { proAccess } = useAccount();
  const showToast = useToast();

  return useAsyncAction(async () => {
    try {
      await proAccess.restorePurchases();
    } catch (error) {
      if (getErrorCode(error) === 'cancelled') return;
      throw error;
    }
    showToast(
      proAccess.store.getState().isPro
        ? { message: 'Your Pro subscription is restored' }
        : { message: 'There’s no active subscription to restore.', tone: 'error' },
    );
  }, BILLING_ERROR_MESSAGES);
}
