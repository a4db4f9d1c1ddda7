import {
  ACCOUNT_REQUEST_TIMEOUT_SECONDS,
  CodedError,
  getErrorCode,
  SECOND_MS,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import { awaitWithTimeout } from '../async/timeout';

const REACHABILITY_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects with `unreachable` if nothing was sent. After any other failure the result is unknown. */
export async function callAccountFunction(
  account: AccountContext,
  name: 'createCloudCopy' | 'removeCloudCopy' | 'deleteAccount',
): Promise<unknown> {
  const { userId, services } = account;
  if (!(await isServerReachable(account))) {
    throw new CodedError('unreachable', `function ${name} was not called: no server response`);
  }
  const timeoutMs = ACCOUNT_REQUEST_TIMEOUT_SECONDS * SECOND_MS;
  return services.cloudFunctions.callFunction(name, { userId }, timeoutMs);
}

/** These functions can run for minutes, so a short read first tells a hanging network apart. */
async function isServerReachable({ userId, services }: AccountContext): Promise<boolean> {
  const { clock, cloudRecords, networkStatus } = services;
  if (!networkStatus.isOnline()) return false;
  try {
    await awaitWithTimeout(clock, cloudRecords.fetchEpoch(userId), REACHABILITY_TIMEOUT_MS);
    return true;
  } catch (error) {
    return getErrorCode(error) === 'rejected';
  }
}
