import { getNextEventBoundaryMs, MINUTE_MS } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { Unsubscribe } from '../services/subscription';

/** Bounds the effect of a change to the system clock, which a running timer ignores. */
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Calls `listener` with the time: at once, and whenever an event's status may have changed. */
export function watchEventTime(
  { records, services: { appLifecycle, clock } }: AccountContext,
  listener: (nowMs: number) => void,
): Unsubscribe {
  let cancelTimer: Unsubscribe | undefined;

  function reportTime() {
    cancelTimer?.();
    const nowMs = clock.getNowMs();
    const boundaryMs = getNextEventBoundaryMs(records.events.getAll(), nowMs);
    if (boundaryMs !== undefined)
      cancelTimer = clock.scheduleTimeout(reportTime, Math.min(boundaryMs - nowMs, MAX_DELAY_MS));
    listener(nowMs);
  }

  const subscriptions = [
    records.events.store.subscribe(reportTime),
    appLifecycle.onStateChange(reportTime),
  ];
  reportTime();

  return () => {
    cancelTimer?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
