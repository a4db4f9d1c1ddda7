import type { Entitlement, PlanId, SubscriptionPlan } from '@wellmet/core';
import type { Unsubscribe } from './subscription';

/**
 * - `cancelled`: the user closed the store's dialog.
 * - `pending`: the purchase awaits approval; `onStoreChange` reports its completion.
 * - `notAllowed`: the phone's restrictions forbid purchases.
 * - `storeFailed`: any other failure of the store.
 * - `unconfirmed`: the store completed the purchase, but the server has not granted Pro.
 * - `otherAccount`: the store account's active subscription belongs to another Wellmet account.
 * - `unsupported`: `canPurchase` is false.
 */
export type BillingErrorCode =
  | 'cancelled'
  | 'pending'
  | 'notAllowed'
  | 'storeFailed'
  | 'unconfirmed'
  | 'otherAccount'
  | 'unsupported';

/**
 * Every entitlement comes from the server. Methods reject with a BillingErrorCode, or as
 * CloudFunctions does; `unavailable` also covers an unreachable store.
 */
export interface Billing {
  /** False on Android, where an existing entitlement is still honoured. */
  canPurchase: boolean;
  /** At least one plan. Has no timeout. */
  getPlans(): Promise<SubscriptionPlan[]>;
  /** Resolves with a Pro entitlement. Charges nothing if the account already has one. */
  purchase(planId: PlanId): Promise<Entitlement>;
  /** May ask the user to sign in to the store, so only a user's action calls it. */
  restore(): Promise<Entitlement>;
  /** Also sends the server this phone's renewals, refunds and unfinished purchases. */
  getEntitlement(): Promise<Entitlement>;
  /** Reports that the store has a new or changed transaction for `getEntitlement` to send. */
  onStoreChange(listener: () => void): Unsubscribe;
}
