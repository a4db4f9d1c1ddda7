import { z } from 'zod';

export const planIdSchema = z.enum(['yearly', 'monthly']);
export type PlanId = z.infer<typeof planIdSchema>;

/** In the order in which the Paywall lists them. */
export const PLAN_IDS = planIdSchema.options;

/** The app and its subscription products, as App Store Connect identifies them. */
export const STORE_BUNDLE_ID = 'app.wellmet';
export const STORE_PRODUCT_IDS = {
  yearly: 'app.wellmet.pro.yearly',
  monthly: 'app.wellmet.pro.monthly',
} as const satisfies Record<PlanId, string>;

/** A plan as the store offers it to this user. */
export interface SubscriptionPlan {
  id: PlanId;
  /** In the store's currency. Only for comparing plans. */
  price: number;
  /** Formatted by the store, with its currency. */
  displayPrice: string;
  /** Absent unless this user is eligible. */
  freeTrial?: { count: number; unit: 'day' | 'month' | 'year' };
}

/** Compared with 12 monthly payments, and rounded down. 0 without a saving or without both plans. */
export function getYearlySavingsPercent(plans: readonly SubscriptionPlan[]): number {
  const yearly = plans.find(({ id }) => id === 'yearly');
  const monthly = plans.find(({ id }) => id === 'monthly');
  if (!yearly || !monthly) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly.price) / (12 * monthly.price)));
}
