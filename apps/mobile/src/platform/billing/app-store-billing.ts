import {
  CodedError,
  MAX_TRANSACTIONS_PER_VERIFICATION,
  PLAN_IDS,
  STORE_PRODUCT_IDS,
  type Entitlement,
  type VerifyPurchasesResponse,
} from '@wellmet/core';
import type { SignedTransaction, StorePurchases } from '../../../modules/store-purchases/types';
import type { Billing, BillingErrorCode } from '../../client/services/billing';
import type { CloudFunctions } from '../../client/services/cloud-functions';
import { requestVerification } from './request-verification';

const PRODUCT_IDS = Object.values(STORE_PRODUCT_IDS);

function assertNoOtherOwner({ entitlement, outcomes }: VerifyPurchasesResponse) {
  if (!entitlement.pro && outcomes.includes('otherAccount')) {
    throw new CodedError<BillingErrorCode>('otherAccount', 'another account owns the subscription');
  }
}

export function createAppStoreBilling(
  store: StorePurchases,
  cloudFunctions: CloudFunctions,
): Billing {
  /** Finishes a transaction only once the server has recorded it; the store keeps the others. */
  async function submitTransactions(
    transactions: SignedTransaction[],
  ): Promise<VerifyPurchasesResponse> {
    const batch = transactions.slice(0, MAX_TRANSACTIONS_PER_VERIFICATION);
    const response = await requestVerification(
      cloudFunctions,
      batch.map(({ jws }) => jws),
    );
    for (const [index, { id }] of batch.entries()) {
      if (response.outcomes[index] !== 'rejected') await store.finishTransaction(id);
    }
    const remainingTransactions = transactions.slice(batch.length);
    return remainingTransactions.length > 0 ? submitTransactions(remainingTransactions) : response;
  }

  async function submitStoredTransactions() {
    return submitTransactions(await store.getTransactions(PRODUCT_IDS));
  }

  async function confirmPurchase(transaction: SignedTransaction): Promise<Entitlement> {
    try {
      const { entitlement, outcomes } = await submitTransactions([transaction]);
      if (!entitlement.pro) throw new Error(`outcome ${outcomes[0]} granted no entitlement`);
      return entitlement;
    } catch (cause) {
      const message = `the server did not confirm transaction ${transaction.id}`;
      throw new CodedError<BillingErrorCode>('unconfirmed', message, { cause });
    }
  }

  return {
    canPurchase: true,
    async getPlans() {
      const products = await store.getProducts(PRODUCT_IDS);
      const plans = PLAN_IDS.flatMap((planId) => {
        const product = products.find(({ id }) => id === STORE_PRODUCT_IDS[planId]);
        return product ? [{ ...product, id: planId }] : [];
      });
      if (plans.length > 0) return plans;
      throw new CodedError<BillingErrorCode>('storeFailed', `the store has none of ${PRODUCT_IDS}`);
    },
    async purchase(planId) {
      // The server is asked first, so nobody pays twice or while it cannot record the purchase.
      const response = await submitStoredTransactions();
      if (response.entitlement.pro) return response.entitlement;
      assertNoOtherOwner(response);
      return confirmPurchase(
        await store.purchaseProduct(STORE_PRODUCT_IDS[planId], response.appAccountToken),
      );
    },
    async restore() {
      await store.syncTransactions();
      const response = await submitStoredTransactions();
      assertNoOtherOwner(response);
      return response.entitlement;
    },
    getEntitlement: async () => (await submitStoredTransactions()).entitlement,
    onStoreChange(listener) {
      const subscription = store.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
