import { addToDeviceContacts } from '@wellmet/mobile/src/client/contact-files/add-to-device-contacts';
import { expect, it } from 'vitest';
import { buildConnection } from '../../dev/sample-data/sample-connections';
import { createClientWorld } from '../support/client-world';

const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);
const PHOTO_URI = 'data:image/jpeg;base64,/9j/';
const ivo = buildConnection('Ivo Tarn', {
  notes: 'Private note',
  tags: ['Private tag'],
  metPlace: 'Private place',
  card: {
    headline: 'Chemist',
    company: 'Tessel',
    photoUri: 'ivo.jpg',
    phones: ['+1 415 555 0132'],
    emails: ['ivo@example.com'],
    socials: [{ network: 'github', handle: 'ivo' }],
  },
});
const typedContact = {
  givenName: 'Ivo',
  familyName: '',
  phones: ['(415) 555-0132'],
  emails: [],
  links: [],
};

async function startPhone() {
  const phone = await createClientWorld().startPhone('Ada Okafor');
  await phone.account.photos.writePhoto('ivo.jpg', PHOTO_BYTES);
  const { contactsById } = phone.fakes.deviceContacts;
  const addConnection = (connection) => addToDeviceContacts(phone.account, connection);
  return { phone, contactsById, addConnection };
}

it('copies the card and photo, and nothing private', async () => {
  const { contactsById, addConnection } = await startPhone();
  await addConnection(ivo);
  expect([...contactsById.values()]).toEqual([
    {
      givenName: 'Ivo',
      familyName: 'Tarn',
      jobTitle: 'Chemist',
      company: 'Tessel',
      photoUri: PHOTO_URI,
      phones: ['+1 415 555 0132'],
      emails: ['ivo@example.com'],
      links: [{ label: 'GitHub', url: 'https://github.com/ivo' }],
    },
  ]);
});

it('passes no photo whose file is missing', async () => {
  const { phone, contactsById, addConnection } = await startPhone();
  await phone.account.photos.deletePhoto('ivo.jpg');
  await addConnection(ivo);
  expect([...contactsById.values()]).toMatchObject([{ photoUri: undefined }]);
});

it.each([false, true])(
  'changes nothing the second time, with limited access %s',
  async (isLimited) => {
    const { phone, addConnection } = await startPhone();
    phone.fakes.deviceContacts.isAccessLimited = isLimited;
    expect([await addConnection(ivo), await addConnection(ivo)]).toEqual(['created', 'unchanged']);
  },
);

it('finds the contact after a restart, although the whole card has changed', async () => {
  const { phone, contactsById, addConnection } = await startPhone();
  await addConnection(ivo);
  await phone.restart();
  await addConnection(buildConnection('Dr. T', { id: ivo.id, card: { phones: ['555 0199'] } }));
  expect([...contactsById.values()]).toMatchObject([{ phones: ['+1 415 555 0132', '555 0199'] }]);
});

it('creates the contact again after the user deleted it', async () => {
  const { contactsById, addConnection } = await startPhone();
  await addConnection(ivo);
  contactsById.clear();
  expect(await addConnection(ivo)).toBe('created');
});

it('completes a contact that the user already had', async () => {
  const { contactsById, addConnection } = await startPhone();
  contactsById.set('typed', typedContact);
  await addConnection(ivo);
  expect([...contactsById.values()]).toMatchObject([
    {
      familyName: '',
      phones: ['(415) 555-0132'],
      emails: ['ivo@example.com'],
      photoUri: PHOTO_URI,
    },
  ]);
});

it('keeps the photo that a contact already has', async () => {
  const { contactsById, addConnection } = await startPhone();
  contactsById.set('typed', { ...typedContact, photoUri: 'file:///own.jpg' });
  await addConnection(ivo);
  expect(contactsById.get('typed').photoUri).toBe('file:///own.jpg');
});

it('does not match a colleague with the same number', async () => {
  const { contactsById, addConnection } = await startPhone();
  contactsById.set('typed', { ...typedContact, givenName: 'Ana' });
  expect(await addConnection(ivo)).toBe('created');
});

it('makes no duplicate of a name after storing the contact id failed', async () => {
  const { phone, addConnection } = await startPhone();
  phone.fakes.disk.remainingWriteCount = 0;
  await expect(addConnection(buildConnection('Sam'))).rejects.toMatchObject({
    code: 'storageFailed',
  });
  phone.fakes.disk.remainingWriteCount = Infinity;
  expect(await addConnection(buildConnection('Sam'))).toBe('unchanged');
});
