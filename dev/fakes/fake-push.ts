import { CodedError } from '@wellmet/core';
import type { CloudFunctions } from '@wellmet/mobile/src/client/services/cloud-functions';
import type { Push, PushMessage } from '@wellmet/mobile/src/client/services/push';
import { createEmitter } from './emitter';
import type { FakeServerEnvironment } from './fake-environment';

export interface FakePush extends Push {
  /** False behaves as production does. */
  isAvailable: boolean;
  /** The messages that the server accepted. */
  sentMessages: PushMessage[];
  /** Delivers a message that another phone sent. */
  receiveMessage(message: PushMessage): void;
}

/** Sends through the `sendNudge` function, then delivers the message to this phone. */
export function createFakePush(cloudFunctions: CloudFunctions): FakePush {
  const messages = createEmitter<PushMessage>();
  let isRegistered = false;

  const push: FakePush = {
    isAvailable: true,
    sentMessages: [],
    onMessage: messages.subscribe,
    async register() {
      isRegistered = push.isAvailable;
      return isRegistered ? 'registered' : 'unavailable';
    },
    async send(userId, payload) {
      if (!push.isAvailable) throw new CodedError('unavailable', 'isAvailable is false');
      const message = { userId, payload };
      await cloudFunctions.callFunction('sendNudge', message);
      push.sentMessages.push(message);
      push.receiveMessage(message);
    },
    receiveMessage(message) {
      if (isRegistered) messages.emit(message);
    },
  };
  return push;
}

/** The in-memory `sendNudge`. tests/firebase covers the real function's authorization. */
export function createFakePushServer({ functionHandlers }: FakeServerEnvironment) {
  const requests: unknown[] = [];
  functionHandlers.set('sendNudge', (request) => void requests.push(request));
  return { requests };
}
