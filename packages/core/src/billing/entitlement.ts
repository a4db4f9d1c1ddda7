import { z } from 'zod';
import { dateTimeSchema, DAY_MS } from '../common';
import { planIdSchema } from './plans';

export const entitlementSchema = z.looseObject({
  pro: z.boolean(),
  plan: planIdSchema.optional(),
  trialEndsAt: dateTimeSchema.optional(),
  expiresAt: dateTimeSchema.optional(),
});
/** `pro` was true or false when the server last checked. A lapsed entitlement keeps its dates. */
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { pro: false };

export type ProFeature =
  'reminders' | 'events' | 'insights' | 'recommendations' | 'placeSharing' | 'games';

export const PRO_GRACE_PERIOD_MS = 3 * DAY_MS;

/**
 * Whether a cached entitlement unlocks Pro on the phone. After `expiresAt`, any response from the
 * server renews it or clears `pro`, so the grace period applies only while no response arrives.
 */
export function hasProAccess({ pro, expiresAt }: Entitlement, nowMs: number): boolean {
  return pro && expiresAt !== undefined && nowMs < Date.parse(expiresAt) + PRO_GRACE_PERIOD_MS;
}
