import { HttpsError, onCall, type CallableOptions } from 'firebase-functions/https';
import { z } from 'zod';

/** A callable function for signed-in users, whose request must match `requestSchema`. */
export function createCallable<Request, Response>(
  requestSchema: z.ZodType<Request>,
  handleRequest: (userId: string, request: Request) => Promise<Response>,
  options: CallableOptions = {},
) {
  return onCall(options, ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'the request has no valid ID token');
    const result = requestSchema.safeParse(data);
    if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
    return handleRequest(auth.uid, result.data);
  });
}
