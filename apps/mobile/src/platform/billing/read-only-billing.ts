import { CodedError } from '@wellmet/core';
import type { Billing, BillingErrorCode } from '../../client/services/billing';
import type { CloudFunctions } from '../../client/services/cloud-functions';
import { requestVerification } from './request-verification';

async function rejectStoreRequest(): Promise<never> {
  throw new CodedError<BillingErrorCode>('unsupported', 'canPurchase is false');
}

/** Sells nothing, and reads an entitlement that the account bought on another phone. */
export function createReadOnlyBilling(cloudFunctions: CloudFunctions): Billing {
  const getEntitlement = async () => (await requestVerification(cloudFunctions, [])).entitlement;
  return {
    canPurchase: false,
    getPlans: rejectStoreRequest,
    purchase: rejectStoreRequest,
    restore: getEntitlement,
    getEntitlement,
    onStoreChange: () => () => {},
  };
}
