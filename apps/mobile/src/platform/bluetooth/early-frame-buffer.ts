import type { Clock } from '../../client/services/clock';
import type { Unsubscribe } from '../../client/services/subscription';

const SUBSCRIPTION_TIMEOUT_MS = 1_000;

/**
 * Buffers the writes that precede their central's subscription. They expire, because iOS does not
 * report the disconnect of a central that never subscribed.
 */
export function createEarlyFrameBuffer(clock: Clock) {
  const entries = new Map<string, { frames: Uint8Array[]; cancelExpiry: Unsubscribe }>();

  function takeFrames(centralId: string): Uint8Array[] {
    const entry = entries.get(centralId);
    entries.delete(centralId);
    entry?.cancelExpiry();
    return entry?.frames ?? [];
  }

  function addFrame(centralId: string, frame: Uint8Array) {
    const entry = entries.get(centralId) ?? {
      frames: [],
      cancelExpiry: clock.scheduleTimeout(() => entries.delete(centralId), SUBSCRIPTION_TIMEOUT_MS),
    };
    entry.frames.push(frame);
    entries.set(centralId, entry);
  }

  return { addFrame, takeFrames };
}
