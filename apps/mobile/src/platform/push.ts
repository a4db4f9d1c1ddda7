import { CodedError } from '@wellmet/core';
import type { Push } from '../client/services/push';

/** Wellmet uses no push vendor. Local notifications carry every nudge, and no count leaves the phone. */
export function createPush(): Push {
  return {
    register: async () => 'unavailable',
    onMessage: () => () => {},
    send: () => Promise.reject(new CodedError('unavailable', 'no push vendor is configured')),
  };
}
