import { fromBase64url } from '@exodus/bytes/base64.js';
import {
  applyStoreTransaction,
  deriveEntitlement,
  getAppAccountToken,
  getStoreSubscriptionId,
  getTransactionOutcome,
  storeTransactionSchema,
  verifyPurchasesRequestSchema,
  type StoreSubscription,
  type StoreTransaction,
  type VerifyPurchasesResponse,
} from '@wellmet/core';
import type { FakeServerEnvironment } from './fake-environment';

export interface FakeBillingServer {
  hasPro(userId: string): boolean;
  deletePurchaseData(userId: string): void;
}

function decodeTransaction(signedTransaction: string): StoreTransaction {
  const [, payload = ''] = signedTransaction.split('.');
  return storeTransactionSchema.parse(JSON.parse(new TextDecoder().decode(fromBase64url(payload))));
}

/** The verifyPurchases function in memory. It applies the same rules, but checks no signature. */
export function createFakeBillingServer({
  clock,
  functionHandlers,
}: FakeServerEnvironment): FakeBillingServer {
  const subscriptionsById = new Map<string, StoreSubscription>();

  function getOwnedSubscriptions(userId: string) {
    const token = getAppAccountToken(userId);
    return [...subscriptionsById.values()].filter(({ ownerToken }) => ownerToken === token);
  }

  function getEntitlement(userId: string) {
    const transactions = getOwnedSubscriptions(userId).map((owned) => owned.latestTransaction);
    return deriveEntitlement(transactions, clock.getNowMs());
  }

  function recordTransaction(transaction: StoreTransaction, senderToken: string) {
    const id = getStoreSubscriptionId(transaction);
    const subscription = applyStoreTransaction(subscriptionsById.get(id), transaction, senderToken);
    subscriptionsById.set(id, subscription);
    return getTransactionOutcome(subscription, senderToken, clock.getNowMs());
  }

  functionHandlers.set('verifyPurchases', (request, userId): VerifyPurchasesResponse => {
    const appAccountToken = getAppAccountToken(userId);
    const { signedTransactions } = verifyPurchasesRequestSchema.parse(request);
    const outcomes = signedTransactions
      .map(decodeTransaction)
      .map((transaction) => recordTransaction(transaction, appAccountToken));
    return { entitlement: getEntitlement(userId), outcomes, appAccountToken };
  });

  return {
    hasPro: (userId) => getEntitlement(userId).pro,
    deletePurchaseData(userId) {
      for (const subscription of getOwnedSubscriptions(userId)) subscription.ownerToken = null;
    },
  };
}
