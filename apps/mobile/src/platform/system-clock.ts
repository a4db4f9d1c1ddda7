import type { Clock } from '../client/services/clock';

export function createSystemClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    scheduleTimeout(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
