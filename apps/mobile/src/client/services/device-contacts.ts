import type { AddressBookDetails } from '@wellmet/core';
import type { Permission } from './permission';

export interface DeviceContact extends AddressBookDetails {
  /** Valid on this phone only. It can change when the system links or syncs contacts. */
  id: string;
  displayName: string;
}

export interface NewDeviceContact extends AddressBookDetails {
  givenName: string;
  familyName: string;
  company?: string;
  jobTitle?: string;
  /** The URI of an existing local image file. */
  photoUri?: string;
}

/** The phone's address book. Each method rejects without the permission. */
export interface DeviceContacts extends Permission {
  /** With limited access on iOS, only the contacts that the user shared or this app created. */
  listContacts(): Promise<DeviceContact[]>;
  /** Resolves with the new contact's id. */
  createContact(contact: NewDeviceContact): Promise<string>;
  /** Appends `details`; the contact's other values stay. */
  addDetails(id: string, details: AddressBookDetails): Promise<void>;
  hasPhoto(id: string): Promise<boolean>;
  setPhoto(id: string, photoUri: string): Promise<void>;
}
