import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { toIsoDateTime } from '../common';
import type { Connection } from '../connections/connection';
import { canNeedFollowUp, getFollowUpDueMs } from '../insights/follow-ups';
import type { Nudge } from './nudge';
import type { OpenReminder } from './open-reminders';
import { countTimesUntil, sortTimes } from './sorted-times';

const NUDGE_LOCAL_HOUR = 11;
const DAYTIME_START_HOUR = 9;
const DAYTIME_END_HOUR = 20;
/** With nothing new to report, a nudge repeats after this many days. */
const REPEAT_AFTER_DAYS = 7;
const PLANNED_DAY_COUNT = 60;
/** Each nudge takes one of the system's pending slots from the reminders. */
const MAX_PLANNED_NUDGE_COUNT = 8;

interface NudgePlanInput {
  /** Without blocked people. */
  connections: readonly Connection[];
  openReminders: readonly OpenReminder[];
  /** When this phone last showed a nudge; 0 if it never has. */
  lastNudgeMs: number;
  nowMs: number;
}

/** The nudges to show after `nowMs` if the user does nothing, each with the counts of its own day. */
export function planNudges({
  connections,
  openReminders,
  lastNudgeMs,
  nowMs,
}: NudgePlanInput): Nudge[] {
  const alertTimes = sortTimes(openReminders.map(({ alertMs }) => alertMs));
  const followUpTimes = sortTimes(
    connections
      .filter((connection) => !connection.isFollowUpMuted && canNeedFollowUp(connection))
      .map(getFollowUpDueMs),
  );
  const createNudge = (dueMs: number): Nudge => ({
    dueAt: toIsoDateTime(dueMs),
    overdueCount: countTimesUntil(alertTimes, startOfDay(dueMs).getTime() - 1),
    followUpCount: countTimesUntil(followUpTimes, dueMs),
  });

  const nudges: Nudge[] = [];
  let previousNudge = createNudge(lastNudgeMs);
  for (let dayOffset = 0; dayOffset < PLANNED_DAY_COUNT; dayOffset += 1) {
    const dueMs = addDays(nowMs, dayOffset).setHours(NUDGE_LOCAL_HOUR, 0, 0, 0);
    const nudge = createNudge(dueMs);
    if (dueMs <= nowMs || !shouldShowNudge(nudge, previousNudge)) continue;
    nudges.push(nudge);
    previousNudge = nudge;
    if (nudges.length === MAX_PLANNED_NUDGE_COUNT) break;
  }
  return nudges;
}

/** A pushed nudge shows only on its own day, in daytime, and as that day's first nudge. */
export function canShowPushedNudge(nudge: Nudge, lastNudgeMs: number, nowMs: number): boolean {
  const localHour = new Date(nowMs).getHours();
  const isDaytime = localHour >= DAYTIME_START_HOUR && localHour < DAYTIME_END_HOUR;
  return isDaytime && isSameDay(nudge.dueAt, nowMs) && !isSameDay(lastNudgeMs, nowMs);
}

function shouldShowNudge(nudge: Nudge, previousNudge: Nudge): boolean {
  const elapsedDays = differenceInCalendarDays(nudge.dueAt, previousNudge.dueAt);
  if (elapsedDays < 1 || countItems(nudge) === 0) return false;
  return countItems(nudge) > countItems(previousNudge) || elapsedDays >= REPEAT_AFTER_DAYS;
}

function countItems({ overdueCount, followUpCount }: Nudge): number {
  return overdueCount + followUpCount;
}
