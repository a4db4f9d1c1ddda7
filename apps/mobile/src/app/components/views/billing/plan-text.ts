import { formatCount, type PlanId, type SubscriptionPlan } from '@wellmet/core';

export const PLAN_NAMES: Record<PlanId, string> = { yearly: 'Yearly', monthly: 'Monthly' };
const PERIOD_NAMES: Record<PlanId, string> = { yearly: 'year', monthly: 'month' };

/** "Yearly · 7 days free" */
export function formatPlanTitle({ id, freeTrial }: SubscriptionPlan): string {
  const trialText = freeTrial ? ` · ${formatCount(freeTrial.count, freeTrial.unit)} free` : '';
  return PLAN_NAMES[id] + trialText;
}

/** "$39.99 a year" */
export function formatPlanPrice({ id, displayPrice }: SubscriptionPlan): string {
  return `${displayPrice} a ${PERIOD_NAMES[id]}`;
}

export function formatPurchaseLabel({ id, freeTrial }: SubscriptionPlan): string {
  return freeTrial
    ? `Start ${freeTrial.count}-${freeTrial.unit} free trial`
    : `Subscribe ${PLAN_NAMES[id].toLowerCase()}`;
}

export function formatRenewalTerms(plan: SubscriptionPlan): string {
  const { freeTrial } = plan;
  const trialText = freeTrial ? `${formatCount(freeTrial.count, freeTrial.unit)} free, then ` : '';
  return `${trialText}${formatPlanPrice(plan)}.\nRenews automatically until you cancel.`;
}
