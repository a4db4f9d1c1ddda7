import { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import { defineLocalValue } from '../storage/local-values';

/**
 * The times of the last shown nudge and of the scheduled ones. The system does not report a
 * delivery to a closed app, so a time that has passed counts as shown.
 */
const NUDGE_TIMES_MS = defineLocalValue('nudgeTimesMs', z.array(z.number()), []);

/** 0 if this phone has never shown a nudge. */
export function getLastNudgeMs(account: AccountContext, nowMs: number): number {
  return Math.max(
    0,
    ...account.localValues.get(NUDGE_TIMES_MS).filter((timeMs) => timeMs <= nowMs),
  );
}

export async function saveNudgeTimes(
  account: AccountContext,
  lastNudgeMs: number,
  scheduledTimesMs: readonly number[],
): Promise<void> {
  const timesMs = lastNudgeMs > 0 ? [lastNudgeMs, ...scheduledTimesMs] : [...scheduledTimesMs];
  if (timesMs.join() === account.localValues.get(NUDGE_TIMES_MS).join()) return;
  await account.localValues.set(NUDGE_TIMES_MS, timesMs);
}
