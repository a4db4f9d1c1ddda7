import type { Nudge } from '@wellmet/core';

/** The server side of the app's Push interface. */
export interface PushTransport {
  /**
   * Sends to every registered phone of `userId`. It must be a data message: each phone decides
   * whether to show it, so that no nudge shows twice.
   */
  sendMessage(userId: string, payload: Nudge): Promise<'sent' | 'unavailable'>;
}

/** Wellmet uses no push vendor. Local notifications carry every nudge. */
export const unavailablePushTransport: PushTransport = {
  sendMessage: async () => 'unavailable',
};
