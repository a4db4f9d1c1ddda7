import type { SubscriptionPlan } from '@wellmet/core';
import { awaitWithTimeout } from '../async/timeout';
import type { Services } from '../services/services';

const PLANS_TIMEOUT_MS = 15_000;

/** Rejects as `Billing.getPlans` does, or with the code `timeout`. */
export function loadPlans({ clock, billing }: Services): Promise<SubscriptionPlan[]> {
  return awaitWithTimeout(clock, billing.getPlans(), PLANS_TIMEOUT_MS);
}
