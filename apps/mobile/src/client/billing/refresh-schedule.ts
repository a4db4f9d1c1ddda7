import { DAY_MS, HOUR_MS, MINUTE_MS, PRO_GRACE_PERIOD_MS, type Entitlement } from '@wellmet/core';

const MAX_ENTITLEMENT_AGE_MS = HOUR_MS;
const GRACE_PERIOD_RETRY_MS = 5 * MINUTE_MS;
/** Below the limit of a 32-bit timer. */
const MAX_TIMER_DELAY_MS = 20 * DAY_MS;

/** `verifiedAtMs` is undefined at launch and after a failed request. */
export function isRefreshDue(
  { pro, expiresAt }: Entitlement,
  verifiedAtMs: number | undefined,
  nowMs: number,
): boolean {
  if (verifiedAtMs === undefined || nowMs - verifiedAtMs >= MAX_ENTITLEMENT_AGE_MS) return true;
  return pro && expiresAt !== undefined && nowMs >= Date.parse(expiresAt);
}

/** The delay until the expiry, the next retry or the end of the grace period; undefined if free. */
export function getExpiryCheckDelayMs(
  { pro, expiresAt }: Entitlement,
  nowMs: number,
): number | undefined {
  if (!pro || expiresAt === undefined) return undefined;
  const remainingMs = Date.parse(expiresAt) - nowMs;
  if (remainingMs > 0) return Math.min(remainingMs, MAX_TIMER_DELAY_MS);
  const remainingGraceMs = remainingMs + PRO_GRACE_PERIOD_MS;
  return remainingGraceMs > 0 ? Math.min(remainingGraceMs, GRACE_PERIOD_RETRY_MS) : undefined;
}
