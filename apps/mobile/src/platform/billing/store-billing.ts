// SCAFFOLD
import type { CloudFunctions } from '../../client/services/cloud-functions';
import type { FirebaseClients } from '../firebase/firebase-clients';
import type { Billing } from '../../client/services/billing';

export function createStoreBilling(
  _firebase: FirebaseClients,
  _cloudFunctions: CloudFunctions,
): Billing {
  return {} as Billing;
}
