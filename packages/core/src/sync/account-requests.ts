import { z } from 'zod';

/**
 * The request of `createCloudCopy`, `removeCloudCopy` and `deleteAccount`. It names the account that
 * is open on the phone, so that the call cannot act on another account's server session.
 */
export const accountRequestSchema = z.strictObject({ userId: z.string() });

export const createCloudCopyResponseSchema = z.object({ epoch: z.string() });

/** Deleting the cloud copy of a large account takes tens of thousands of writes. */
export const ACCOUNT_REQUEST_TIMEOUT_SECONDS = 300;
