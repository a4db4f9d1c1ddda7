import { PRO_GRACE_PERIOD_MS } from '@wellmet/core';
import type { ProAccessState } from '../../../../client/billing/pro-access';
import { formatDate } from '../../../formatting/dates';
import { PLAN_NAMES } from './plan-text';

export function describeSubscription(
  { isPro, entitlement: { plan, expiresAt, trialEndsAt } }: ProAccessState,
  nowMs: number,
): { title: string; subtitle: string } {
  if (!plan || !expiresAt) return { title: 'Get Pro', subtitle: 'You’re on the free plan' };
  if (!isPro) return { title: 'Get Pro', subtitle: `Pro ended ${formatDate(expiresAt)}` };

  const title = `Pro ${PLAN_NAMES[plan]}`;
  const expiresAtMs = Date.parse(expiresAt);
  if (nowMs >= expiresAtMs) {
    const graceEndDate = formatDate(expiresAtMs + PRO_GRACE_PERIOD_MS);
    return { title, subtitle: `Go online by ${graceEndDate} to confirm your renewal` };
  }
  if (trialEndsAt) return { title, subtitle: `Free trial ends ${formatDate(trialEndsAt)}` };
  // A transaction does not say whether automatic renewal is still on.
  return { title, subtitle: `Renews ${formatDate(expiresAt)} unless canceled` };
}
