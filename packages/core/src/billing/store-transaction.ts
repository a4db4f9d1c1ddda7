import { z } from 'zod';
import { toIsoDateTime } from '../common';
import { FREE_ENTITLEMENT, type Entitlement } from './entitlement';
import { STORE_BUNDLE_ID, STORE_PRODUCT_IDS } from './plans';

/**
 * The fields that Wellmet keeps of Apple's JWSTransactionDecodedPayload. Another app, product or
 * environment does not match. Dates are epoch milliseconds.
 */
export const storeTransactionSchema = z.object({
  bundleId: z.literal(STORE_BUNDLE_ID),
  productId: z.enum(STORE_PRODUCT_IDS),
  /** App Review and TestFlight buy in the sandbox, against the production server. */
  environment: z.enum(['Production', 'Sandbox']),
  /** Shared by all renewals, plan changes and resubscriptions of one Apple Account. */
  originalTransactionId: z.string().min(1),
  /** Identifies the Wellmet account that bought it. Absent for a purchase outside the app. */
  appAccountToken: z.string().toLowerCase().optional(),
  offerDiscountType: z.string().optional(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  /** Set by a refund. */
  revocationDate: z.number().optional(),
  signedDate: z.number(),
});
export type StoreTransaction = z.infer<typeof storeTransactionSchema>;

export function isStoreTransactionActive(transaction: StoreTransaction, nowMs: number): boolean {
  return transaction.revocationDate === undefined && nowMs < transaction.expiresDate;
}

function getEndMs({ expiresDate, revocationDate = Infinity }: StoreTransaction): number {
  return Math.min(expiresDate, revocationDate);
}

/** `transactions` holds the latest transaction of each subscription that the account owns. */
export function deriveEntitlement(
  transactions: readonly StoreTransaction[],
  nowMs: number,
): Entitlement {
  const sortedTransactions = [...transactions].sort(
    (first, second) => getEndMs(second) - getEndMs(first),
  );
  const transaction =
    sortedTransactions.find((candidate) => isStoreTransactionActive(candidate, nowMs)) ??
    sortedTransactions[0];
  if (!transaction) return FREE_ENTITLEMENT;

  const expiresAt = toIsoDateTime(getEndMs(transaction));
  return {
    pro: isStoreTransactionActive(transaction, nowMs),
    plan: transaction.productId === STORE_PRODUCT_IDS.yearly ? 'yearly' : 'monthly',
    expiresAt,
    ...(transaction.offerDiscountType === 'FREE_TRIAL' && { trialEndsAt: expiresAt }),
  };
}
