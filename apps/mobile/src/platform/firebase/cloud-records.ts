// SCAFFOLD
import type { FirebaseClients } from './firebase-clients';
import type { CloudRecords } from '../../client/services/cloud-records';

export function createCloudRecords(_firebase: FirebaseClients): CloudRecords {
  return {} as CloudRecords;
}
