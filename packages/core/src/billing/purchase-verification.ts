import { z } from 'zod';
import { entitlementSchema } from './entitlement';
import type { StoreSubscription } from './store-subscription';
import { isStoreTransactionActive } from './store-transaction';

export const MAX_TRANSACTIONS_PER_VERIFICATION = 20;
const MAX_SIGNED_TRANSACTION_LENGTH = 20_000;

export const verifyPurchasesRequestSchema = z.object({
  /** Compact JWS. An empty list only reads the entitlement. */
  signedTransactions: z
    .array(z.string().max(MAX_SIGNED_TRANSACTION_LENGTH))
    .max(MAX_TRANSACTIONS_PER_VERIFICATION),
});

/** `otherAccount` is recorded too, but as the active subscription of another Wellmet account. */
const transactionOutcomeSchema = z.enum(['recorded', 'otherAccount', 'rejected']);
export type TransactionOutcome = z.infer<typeof transactionOutcomeSchema>;

export const verifyPurchasesResponseSchema = z.object({
  entitlement: entitlementSchema,
  /** One for each of `signedTransactions`, in order. */
  outcomes: z.array(transactionOutcomeSchema),
  /** The caller passes it to the store with a new purchase. */
  appAccountToken: z.uuid(),
});
export type VerifyPurchasesResponse = z.infer<typeof verifyPurchasesResponseSchema>;

export function getTransactionOutcome(
  { ownerToken, latestTransaction }: StoreSubscription,
  senderToken: string,
  nowMs: number,
): TransactionOutcome {
  return ownerToken !== senderToken && isStoreTransactionActive(latestTransaction, nowMs)
    ? 'otherAccount'
    : 'recorded';
}
