// SCAFFOLD
import type { CloudFunctions } from '@wellmet/mobile/src/client/services/cloud-functions';
import type { Push } from '@wellmet/mobile/src/client/services/push';

export function createFakePush(_cloudFunctions: CloudFunctions): Push {
  return {} as Push;
}
