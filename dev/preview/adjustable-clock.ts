import type { Clock } from '@wellmet/mobile/src/client/services/clock';

export interface AdjustableClock extends Clock {
  /** Moves the time forward; timers that are then overdue run once. */
  jump(durationMs: number): void;
}

interface Timer {
  dueAtMs: number;
  callback(): void;
  handle?: number;
}

/** Real time plus an offset. */
export function createAdjustableClock(): AdjustableClock {
  const timers = new Set<Timer>();
  let offsetMs = 0;
  const getNowMs = () => Date.now() + offsetMs;

  function startTimer(timer: Timer) {
    window.clearTimeout(timer.handle);
    timer.handle = window.setTimeout(
      () => {
        timers.delete(timer);
        timer.callback();
      },
      Math.ceil(timer.dueAtMs - getNowMs()),
    );
  }

  return {
    getNowMs,
    scheduleTimeout(callback, delayMs) {
      const timer: Timer = { dueAtMs: getNowMs() + delayMs, callback };
      timers.add(timer);
      startTimer(timer);
      return () => {
        window.clearTimeout(timer.handle);
        timers.delete(timer);
      };
    },
    jump(durationMs) {
      offsetMs += durationMs;
      [...timers].sort((first, second) => first.dueAtMs - second.dueAtMs).forEach(startTimer);
    },
  };
}
