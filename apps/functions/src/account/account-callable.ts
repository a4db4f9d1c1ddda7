import { ACCOUNT_REQUEST_TIMEOUT_SECONDS, accountRequestSchema } from '@wellmet/core';
import { HttpsError } from 'firebase-functions/https';
import { createCallable } from '../common/callable';

/** A callable that acts on the caller's whole account, which the request must name. */
export function createAccountCallable<Response>(
  handleRequest: (userId: string) => Promise<Response>,
) {
  return createCallable(
    accountRequestSchema,
    (userId, request) => {
      if (request.userId === userId) return handleRequest(userId);
      throw new HttpsError('unauthenticated', `userId ${request.userId} is not the ID token's`);
    },
    { timeoutSeconds: ACCOUNT_REQUEST_TIMEOUT_SECONDS, memory: '512MiB' },
  );
}
