// SCAFFOLD
export type DeviceContacts = object;
