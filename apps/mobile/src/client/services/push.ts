import type { Nudge } from '@wellmet/core';
import type { Unsubscribe } from './subscription';

export interface PushMessage {
  /** The recipient. */
  userId: string;
  payload: Nudge;
}

export interface Push {
  /** Makes this phone a recipient of the signed-in user's messages. */
  register(): Promise<'registered' | 'unavailable'>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /**
   * Sends to every registered phone of `userId`, this one included. Rejects with `unavailable`,
   * or with `permission-denied` unless `userId` is the signed-in user and has Pro.
   */
  send(userId: string, payload: Nudge): Promise<void>;
}
