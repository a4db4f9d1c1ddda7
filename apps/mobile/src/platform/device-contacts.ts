// SCAFFOLD
import type { DeviceContacts } from '../client/services/device-contacts';

export function createDeviceContacts(): DeviceContacts {
  return {} as DeviceContacts;
}
