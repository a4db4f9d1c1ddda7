import { verifyPurchasesResponseSchema, type VerifyPurchasesResponse } from '@wellmet/core';
import type { CloudFunctions } from '../../client/services/cloud-functions';

/** Allows for a cold start: the user may already have paid. */
const VERIFICATION_TIMEOUT_MS = 30_000;

export async function requestVerification(
  cloudFunctions: CloudFunctions,
  signedTransactions: string[],
): Promise<VerifyPurchasesResponse> {
  const response = await cloudFunctions.callFunction(
    'verifyPurchases',
    { signedTransactions },
    VERIFICATION_TIMEOUT_MS,
  );
  return verifyPurchasesResponseSchema.parse(response);
}
