import { nudgeSchema } from '@wellmet/core';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { hasPro } from '../billing/has-pro';
import { createCallable } from '../common/callable';
import type { PushTransport } from './push-transport';

const requestSchema = z.strictObject({ userId: z.string(), payload: nudgeSchema });

/** Sends a Pro caller's nudge to that caller's own phones, and stores nothing. */
export function createSendNudge(transport: PushTransport) {
  return createCallable(requestSchema, async (callerId, { userId, payload }) => {
    if (userId !== callerId)
      throw new HttpsError('permission-denied', `userId is not the caller ${callerId}`);
    if (!(await hasPro(callerId)))
      throw new HttpsError('permission-denied', `userId ${callerId} has no Pro entitlement`);
    if ((await transport.sendMessage(callerId, payload)) === 'unavailable')
      throw new HttpsError('unavailable', 'the push transport is unavailable');
  });
}
