import { createDeviceContacts } from '@wellmet/mobile/src/platform/device-contacts';
import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));
jest.mock('expo-contacts', () => ({
  ContactField: {},
  Contact: Object.assign(jest.fn(), {
    create: jest.fn(async () => ({ id: '7' })),
    getAllDetails: jest.fn(),
  }),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const DETAILS = {
  phones: ['555 0100'],
  emails: ['ivo@example.com'],
  links: [{ label: 'Blog', url: 'https://example.com' }],
};
const EXPO_DETAILS = {
  phones: [{ number: '555 0100' }],
  emails: [{ address: 'ivo@example.com' }],
  urlAddresses: [{ label: 'Blog', url: 'https://example.com' }],
};

/** As on iOS, each addition reads and saves the whole contact, so concurrent ones lose values. */
function mockAddressBook(contactsById) {
  jest.mocked(Contact).mockImplementation((id) => {
    const createAppender = (field: string) => async (value) => {
      const contact = await Promise.resolve(contactsById[id]);
      contactsById[id] = { ...contact, [field]: [...(contact[field] ?? []), value] };
    };
    return {
      addPhone: createAppender('phones'),
      addEmail: createAppender('emails'),
      addUrlAddress: createAppender('urlAddresses'),
      getThumbnail: async () => contactsById[id].image ?? null,
      setImage: async (image) => Object.assign(contactsById[id], { image }),
    };
  });
  return contactsById;
}

beforeEach(() => mockDeleteFile.mockClear());

describe.each([
  ['getPermission', getPermissionsAsync],
  ['requestPermission', requestPermissionsAsync],
])('%s', (methodName, expoFunction) => {
  it.each([
    [{ granted: true, status: 'granted', accessPrivileges: 'all' }, 'granted'],
    [{ granted: true, status: 'granted', accessPrivileges: 'limited' }, 'granted'],
    [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
    [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
  ])('maps %j to %s', async (response, expectedStatus) => {
    jest.mocked(expoFunction).mockResolvedValueOnce(response);
    expect(await createDeviceContacts()[methodName]()).toBe(expectedStatus);
  });
});

it('creates a contact with expo-contacts’ field names', async () => {
  const name = { givenName: 'Ivo', familyName: 'Tarn' };
  await createDeviceContacts().createContact({ ...name, ...DETAILS, photoUri: 'file:///ivo.jpg' });
  expect(Contact.create).toHaveBeenCalledWith({
    ...name,
    ...EXPO_DETAILS,
    image: 'file:///ivo.jpg',
  });
});

it('lists a contact whose native fields are null', async () => {
  jest
    .mocked(Contact.getAllDetails)
    .mockResolvedValue([{ id: '7', fullName: null, phones: [{ number: null }], emails: null }]);
  expect(await createDeviceContacts().listContacts()).toEqual([
    { id: '7', displayName: '', phones: [], emails: [], links: [] },
  ]);
});

it('adds every detail to an existing contact', async () => {
  const contactsById = mockAddressBook({ ivo: {} });
  await createDeviceContacts().addDetails('ivo', DETAILS);
  expect(contactsById.ivo).toEqual(EXPO_DETAILS);
});

it.each([
  [null, false],
  ['file:///ivo.jpg', true],
])('maps the thumbnail %s to hasPhoto %s', async (image, expected) => {
  mockAddressBook({ ivo: { image } });
  expect(await createDeviceContacts().hasPhoto('ivo')).toBe(expected);
});

it.each([
  ['file:///cache/Contacts/ivo.png', 1],
  ['content://com.android.contacts/contacts/7/photo', 0],
])('for the thumbnail %s deletes %i files', async (image, expectedCount) => {
  mockAddressBook({ ivo: { image } });
  await createDeviceContacts().hasPhoto('ivo');
  expect(mockDeleteFile).toHaveBeenCalledTimes(expectedCount);
});

it('sets the photo of an existing contact', async () => {
  const contactsById = mockAddressBook({ ivo: {} });
  await createDeviceContacts().setPhoto('ivo', 'file:///ivo.jpg');
  expect(contactsById.ivo).toEqual({ image: 'file:///ivo.jpg' });
});
