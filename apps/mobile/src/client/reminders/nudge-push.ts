import {
  canShowPushedNudge,
  createNudgeNotification,
  toIsoDateTime,
  type Nudge,
} from '@wellmet/core';
import { isSameDay } from 'date-fns/isSameDay';
import type { AccountContext } from '../account/account-context';
import { getLastNudgeMs, saveNudgeTimes } from './nudge-times';

/** Sends each scheduled nudge to the account's other phones when it falls due, where push exists. */
interface NudgeSender {
  /** Call after each reconciliation. Never rejects: local notifications do not depend on push. */
  updateSchedule(nudges: readonly Nudge[], nowMs: number): Promise<void>;
}

export function createNudgeSender({ userId, services: { push } }: AccountContext): NudgeSender {
  let scheduledNudges: readonly Nudge[] = [];
  let isRegistered = false;

  return {
    async updateSchedule(nudges, nowMs) {
      const dueNudge = scheduledNudges.find(
        ({ dueAt }) => Date.parse(dueAt) <= nowMs && isSameDay(dueAt, nowMs),
      );
      scheduledNudges = nudges;
      try {
        isRegistered ||= (await push.register()) === 'registered';
        if (isRegistered && dueNudge) await push.send(userId, dueNudge);
      } catch {
        // This phone has shown the nudge already, and the other phones schedule their own.
      }
    },
  };
}

/** Reconcile afterwards, which cancels the local nudge that this one replaces. */
export async function showPushedNudge(account: AccountContext, nudge: Nudge): Promise<void> {
  const { clock, localNotifications } = account.services;
  const nowMs = clock.getNowMs();
  if (!canShowPushedNudge(nudge, getLastNudgeMs(account, nowMs), nowMs)) return;
  await saveNudgeTimes(account, nowMs, []);
  await localNotifications.showNotification(
    createNudgeNotification(account.userId, { ...nudge, dueAt: toIsoDateTime(nowMs) }),
  );
}
