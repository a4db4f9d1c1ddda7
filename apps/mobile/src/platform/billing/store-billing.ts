import { Platform } from 'react-native';
import { requireStorePurchases } from '../../../modules/store-purchases';
import type { Billing } from '../../client/services/billing';
import type { CloudFunctions } from '../../client/services/cloud-functions';
import { createAppStoreBilling } from './app-store-billing';
import { createReadOnlyBilling } from './read-only-billing';

/** Google Play sells only through its billing library, which the app does not include. */
export function createStoreBilling(cloudFunctions: CloudFunctions): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireStorePurchases(), cloudFunctions)
    : createReadOnlyBilling(cloudFunctions);
}
