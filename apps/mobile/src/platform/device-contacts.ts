import type { AddressBookDetails } from '@wellmet/core';
import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { File } from 'expo-file-system';
import type { DeviceContacts } from '../client/services/device-contacts';
import { toPermissionStatus } from './expo-permission';

/** Without the note, which iOS releases only to apps with an entitlement. */
const LISTED_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.URL_ADDRESSES,
] as const;

function toExpoDetails({ phones, emails, links }: AddressBookDetails) {
  return {
    phones: phones.map((number) => ({ number })),
    emails: emails.map((address) => ({ address })),
    urlAddresses: links.map(({ label, url }) => ({ label, url })),
  };
}

export function createDeviceContacts(): DeviceContacts {
  return {
    getPermission: async () => toPermissionStatus(await getPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await requestPermissionsAsync()),
    async listContacts() {
      const contacts = await Contact.getAllDetails(LISTED_FIELDS);
      // The native records declare every list nullable, although the TypeScript types do not.
      return contacts.map(({ id, fullName, phones, emails, urlAddresses }) => ({
        id,
        displayName: fullName ?? '',
        phones: (phones ?? []).flatMap(({ number }) => number ?? []),
        emails: (emails ?? []).flatMap(({ address }) => address ?? []),
        links: (urlAddresses ?? []).flatMap(({ label, url }) =>
          url ? { label: label ?? '', url } : [],
        ),
      }));
    },
    async createContact({ givenName, familyName, company, jobTitle, photoUri, ...details }) {
      const contact = await Contact.create({
        givenName,
        familyName,
        company,
        jobTitle,
        image: photoUri,
        ...toExpoDetails(details),
      });
      return contact.id;
    },
    async addDetails(id, details) {
      const contact = new Contact(id);
      const { phones, emails, urlAddresses } = toExpoDetails(details);
      // One at a time: on iOS each call reads and saves the whole contact.
      for (const phone of phones) await contact.addPhone(phone);
      for (const email of emails) await contact.addEmail(email);
      for (const urlAddress of urlAddresses) await contact.addUrlAddress(urlAddress);
    },
    async hasPhoto(id) {
      const uri = await new Contact(id).getThumbnail();
      // iOS copies the thumbnail into the app's cache; Android returns a content URI.
      if (uri?.startsWith('file:')) new File(uri).delete();
      return Boolean(uri);
    },
    async setPhoto(id, photoUri) {
      await new Contact(id).setImage(photoUri);
    },
  };
}
