import { z } from 'zod';
import { dateTimeSchema } from '../common';

export const entitlementSchema = z.looseObject({
  pro: z.boolean(),
  plan: z.enum(['monthly', 'yearly']).optional(),
  trialEndsAt: dateTimeSchema.optional(),
  expiresAt: dateTimeSchema.optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export type ProFeature =
  'reminders' | 'events' | 'insights' | 'recommendations' | 'placeSharing' | 'games';
