import type { PushTransport } from '@wellmet/functions/src/nudges/push-transport';
import { info } from 'firebase-functions/logger';

/** Writes each message to the emulator's log. The fake Push delivers it on the phone. */
export const loggingPushTransport: PushTransport = {
  async sendMessage(userId, payload) {
    info('push message', { userId, payload });
    return 'sent';
  },
};
