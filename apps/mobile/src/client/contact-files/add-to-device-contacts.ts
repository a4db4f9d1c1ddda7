import {
  findAddressBookEntry,
  getAddressBookDetails,
  getMissingAddressBookDetails,
  splitDisplayName,
  type Connection,
  type Profile,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { DeviceContact } from '../services/device-contacts';
import { getDeviceContactId, setDeviceContactId } from './device-contact-ids';

type DeviceContactOutcome =
  'created' | 'updated' | 'unchanged' | 'permissionDenied' | 'permissionBlocked';

/** Copies the card, and never the notes or tags. An existing contact gets only what it lacks. */
export async function addToDeviceContacts(
  account: AccountContext,
  connection: Connection,
): Promise<DeviceContactOutcome> {
  const { deviceContacts } = account.services;
  const status = await deviceContacts.requestPermission();
  if (status !== 'granted') return status === 'blocked' ? 'permissionBlocked' : 'permissionDenied';

  const card = connection.cardSnapshot;
  const contacts = await deviceContacts.listContacts();
  const storedId = getDeviceContactId(account, connection.id);
  const contact =
    contacts.find(({ id }) => id === storedId) ?? findAddressBookEntry(contacts, card);
  const contactId = contact?.id ?? (await createContact(account, card));
  if (contactId !== storedId) await setDeviceContactId(account, connection.id, contactId);
  return contact ? completeContact(account, contact, card) : 'created';
}

function createContact(account: AccountContext, card: Profile): Promise<string> {
  return account.services.deviceContacts.createContact({
    ...splitDisplayName(card.displayName),
    ...getAddressBookDetails(card),
    company: card.company,
    jobTitle: card.headline,
    photoUri: getStoredPhotoUri(account, card),
  });
}

async function completeContact(account: AccountContext, contact: DeviceContact, card: Profile) {
  const { deviceContacts } = account.services;
  const missingDetails = getMissingAddressBookDetails(contact, card);
  const lacksDetails = Object.values(missingDetails).some((values) => values.length > 0);
  if (lacksDetails) await deviceContacts.addDetails(contact.id, missingDetails);

  const photoUri = getStoredPhotoUri(account, card);
  const lacksPhoto = photoUri !== undefined && !(await deviceContacts.hasPhoto(contact.id));
  if (lacksPhoto) await deviceContacts.setPhoto(contact.id, photoUri);
  return lacksDetails || lacksPhoto ? 'updated' : 'unchanged';
}

/** A synced card can name a photo whose file has not arrived. */
function getStoredPhotoUri({ photos }: AccountContext, { photoUri: photoName = '' }: Profile) {
  const uri = photos.getPhotoUri(photoName);
  return uri !== undefined && photos.hasPhoto(photoName) ? uri : undefined;
}
