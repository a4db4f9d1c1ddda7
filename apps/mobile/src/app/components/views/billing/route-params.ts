import type { ProFeature } from '@wellmet/core';

export type BillingParams = {
  Paywall: { feature?: ProFeature };
};
