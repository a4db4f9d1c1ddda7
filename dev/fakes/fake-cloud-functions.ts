import { CodedError } from '@wellmet/core';
import { awaitWithTimeout } from '@wellmet/mobile/src/client/async/timeout';
import type { CloudFunctions } from '@wellmet/mobile/src/client/services/cloud-functions';
import type { FakeEnvironment, FakeServerEnvironment } from './fake-environment';

/** One round trip, as the Firebase adapters make it: rejects with `unavailable` on a timeout too. */
export async function sendFakeRequest(
  { clock, network }: FakeEnvironment,
  timeoutMs: number,
): Promise<void> {
  try {
    await awaitWithTimeout(clock, network.sendRequest(), timeoutMs);
  } catch (cause) {
    throw new CodedError('unavailable', `network mode is ${network.getMode()}`, { cause });
  }
}

export function createFakeCloudFunctions(
  server: FakeServerEnvironment,
  environment: FakeEnvironment,
): CloudFunctions {
  return {
    async callFunction(name, request, timeoutMs = 15_000) {
      await sendFakeRequest(environment, timeoutMs);
      const handler = server.functionHandlers.get(name);
      if (!handler) throw new CodedError('not-found', `no handler for function ${name}`);
      const userId = environment.getUserId();
      if (userId === null)
        throw new CodedError('unauthenticated', `function ${name} requires a user`);
      return handler(request, userId);
    },
  };
}
