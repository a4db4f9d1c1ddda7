// SCAFFOLD
import type { DeviceContacts } from '@wellmet/mobile/src/client/services/device-contacts';

export function createFakeDeviceContacts(): DeviceContacts {
  return {} as DeviceContacts;
}
