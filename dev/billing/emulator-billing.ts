// SCAFFOLD
import type { CloudFunctions } from '@wellmet/mobile/src/client/services/cloud-functions';
import type { DeviceServices } from '@wellmet/mobile/src/client/services/services';
import type { FirebaseClients } from '@wellmet/mobile/src/platform/firebase/firebase-clients';
import type { Billing } from '@wellmet/mobile/src/client/services/billing';

export function createEmulatorBilling(
  _firebase: FirebaseClients,
  _cloudFunctions: CloudFunctions,
  _device: DeviceServices,
): Billing {
  return {} as Billing;
}
