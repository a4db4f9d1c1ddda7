import type { Unsubscribe } from './subscription';

export interface Clock {
  getNowMs(): number;
  /**
   * Timers do not run while the app is suspended, so check deadlines again on foreground.
   * `delayMs` must be below 2^31 (24 days).
   */
  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe;
}
