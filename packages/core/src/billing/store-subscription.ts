import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { storeTransactionSchema, type StoreTransaction } from './store-transaction';

const APP_ACCOUNT_TOKEN_NAMESPACE = '5d0c7f3e-92b4-4c61-8a57-e1f06b3d29c8';

/** StoreKit signs one UUID of the app's choice into each purchase; a user id is not a UUID. */
export function getAppAccountToken(userId: string): string {
  return createUuidV5(userId, APP_ACCOUNT_TOKEN_NAMESPACE);
}

/** The server's record of one Apple Account's subscription. */
export const storeSubscriptionSchema = z.object({
  latestTransaction: storeTransactionSchema,
  /** The app account token of its only owner; null after that account was deleted. */
  ownerToken: z.string().nullable(),
});
export type StoreSubscription = z.infer<typeof storeSubscriptionSchema>;

export function getStoreSubscriptionId(transaction: StoreTransaction): string {
  return `${transaction.environment}-${transaction.originalTransactionId}`;
}

/** The store signs old periods again on request, so `signedDate` only orders one period's versions. */
function isNewerTransaction(received: StoreTransaction, stored: StoreTransaction): boolean {
  return received.purchaseDate === stored.purchaseDate
    ? received.signedDate > stored.signedDate
    : received.purchaseDate > stored.purchaseDate;
}

/**
 * Applies a verified transaction that the account `senderToken` sent. The owner is the account that
 * bought it, whoever sends it. Only a subscription without an owner goes to the sender.
 */
export function applyStoreTransaction(
  stored: StoreSubscription | undefined,
  received: StoreTransaction,
  senderToken: string,
): StoreSubscription {
  const latestTransaction =
    !stored || isNewerTransaction(received, stored.latestTransaction)
      ? received
      : stored.latestTransaction;

  // Renewals repeat the first buyer's token, even after that account was deleted.
  const buyerToken = latestTransaction.appAccountToken;
  if (buyerToken && buyerToken !== stored?.latestTransaction.appAccountToken) {
    return { latestTransaction, ownerToken: buyerToken };
  }
  return { latestTransaction, ownerToken: stored?.ownerToken ?? senderToken };
}
