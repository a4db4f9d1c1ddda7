import type { Clock } from '@wellmet/mobile/src/client/services/clock';
import { setImmediate } from 'node:timers/promises';

export interface VirtualClock extends Clock {
  /** Runs each timer that falls due, in order, and lets promises settle after each. */
  advance(durationMs: number): Promise<void>;
  /** Advances timer by timer until `isDone`, and resolves with the elapsed time. */
  advanceUntil(isDone: () => boolean, timeoutMs: number): Promise<number>;
  /** Moves the time without running timers, as while an app is suspended. */
  jump(durationMs: number): void;
  getTimerCount(): number;
}

interface Timer {
  dueAtMs: number;
  callback(): void;
}

/** A clock that moves only when told to. For tests and benchmarks in Node. */
export function createVirtualClock(startMs = Date.parse('2027-03-10T12:00:00Z')): VirtualClock {
  let nowMs = startMs;
  /** Sorted by `dueAtMs`, then by creation. */
  const timers: Timer[] = [];

  async function runTimers(endMs: number, isDone: () => boolean) {
    await setImmediate();
    while (!isDone()) {
      const timer = timers[0];
      if (!timer || timer.dueAtMs > endMs) return;
      timers.shift();
      nowMs = Math.max(nowMs, timer.dueAtMs);
      timer.callback();
      await setImmediate();
    }
  }

  return {
    getNowMs: () => nowMs,
    getTimerCount: () => timers.length,
    scheduleTimeout(callback, delayMs) {
      if (delayMs >= 2 ** 31) throw new Error(`delayMs ${delayMs} overflows a 32-bit timer`);
      const timer = { dueAtMs: nowMs + Math.max(0, delayMs), callback };
      timers.splice(timers.findLastIndex(({ dueAtMs }) => dueAtMs <= timer.dueAtMs) + 1, 0, timer);
      return () => {
        const index = timers.indexOf(timer);
        if (index >= 0) timers.splice(index, 1);
      };
    },
    async advance(durationMs) {
      const endMs = nowMs + durationMs;
      await runTimers(endMs, () => false);
      nowMs = endMs;
    },
    async advanceUntil(isDone, timeoutMs) {
      const startedAtMs = nowMs;
      await runTimers(nowMs + timeoutMs, isDone);
      if (!isDone()) throw new Error(`condition not met within timeoutMs ${timeoutMs}`);
      return nowMs - startedAtMs;
    },
    jump(durationMs) {
      nowMs += durationMs;
    },
  };
}
