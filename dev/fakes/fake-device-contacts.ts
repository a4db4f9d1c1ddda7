import type {
  DeviceContacts,
  NewDeviceContact,
} from '@wellmet/mobile/src/client/services/device-contacts';
import { createFakePermission, type FakePermission } from './fake-permission';

export interface FakeDeviceContacts extends DeviceContacts, FakePermission {
  /** The address book. A test edits it as the user does in the Contacts app. */
  contactsById: Map<string, NewDeviceContact>;
  /** As with limited access on iOS, hides every contact that the app did not create. */
  isAccessLimited: boolean;
}

export function createFakeDeviceContacts(): FakeDeviceContacts {
  const createdIds = new Set<string>();

  function checkPermission() {
    const { status } = contacts.permission;
    if (status !== 'granted') throw new Error(`contacts permission status is ${status}`);
  }

  function getVisibleContacts(): Map<string, NewDeviceContact> {
    checkPermission();
    const entries = [...contacts.contactsById];
    return new Map(entries.filter(([id]) => !contacts.isAccessLimited || createdIds.has(id)));
  }

  function getContact(id: string): NewDeviceContact {
    const contact = getVisibleContacts().get(id);
    if (!contact) throw new Error(`no contact has id ${id}`);
    return contact;
  }

  const contacts: FakeDeviceContacts = {
    ...createFakePermission('undetermined'),
    contactsById: new Map(),
    isAccessLimited: false,
    listContacts: async () =>
      Array.from(
        getVisibleContacts(),
        ([id, { givenName, familyName, phones, emails, links }]) => ({
          id,
          displayName: `${givenName} ${familyName}`.trim(),
          phones,
          emails,
          links,
        }),
      ),
    async createContact(contact) {
      checkPermission();
      const id = `created-${createdIds.size + 1}`;
      createdIds.add(id);
      contacts.contactsById.set(id, contact);
      return id;
    },
    async addDetails(id, { phones, emails, links }) {
      const contact = getContact(id);
      contacts.contactsById.set(id, {
        ...contact,
        phones: [...contact.phones, ...phones],
        emails: [...contact.emails, ...emails],
        links: [...contact.links, ...links],
      });
    },
    hasPhoto: async (id) => getContact(id).photoUri !== undefined,
    async setPhoto(id, photoUri) {
      contacts.contactsById.set(id, { ...getContact(id), photoUri });
    },
  };
  return contacts;
}
