// SCAFFOLD
import type { FakeEnvironment } from './fake-environment';
import type { FakeRecordServer } from './fake-record-server';
import type { CloudRecords } from '@wellmet/mobile/src/client/services/cloud-records';

export function createFakeCloudRecords(
  _server: FakeRecordServer,
  _environment: FakeEnvironment,
): CloudRecords {
  return {} as CloudRecords;
}
