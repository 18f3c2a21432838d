import Contacts from 'react-native-contacts';
import { check, request } from 'react-native-permissions';
import { createNativeContactsService } from './nativeContactsService';

jest.mock('react-native-contacts', () => ({ getAllWithoutPhotos: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

function storeContact(fields) {
  Contacts.getAllWithoutPhotos.mockResolvedValue([
    { recordID: '1', emailAddresses: [], phoneNumbers: [], ...fields },
  ]);
}

beforeEach(() => jest.clearAllMocks());

it.each(['granted', 'limited'])('reads the address book when access is %s', async status => {
  check.mockResolvedValueOnce(status);
  storeContact({ displayName: 'Ann', emailAddresses: [{ email: 'Ann@Example.com' }] });

  const contacts = await createNativeContactsService().getContacts();

  expect(contacts).toEqual([{ id: '1', name: 'Ann', emails: ['Ann@Example.com'] }]);
});

it.each(['denied', 'blocked'])('does not read the address book when access is %s', async status => {
  check.mockResolvedValueOnce(status);

  await createNativeContactsService().getContacts();

  expect(Contacts.getAllWithoutPhotos).not.toHaveBeenCalled();
});

it.each([
  { fields: { givenName: 'Ann', familyName: 'Lee' }, expected: 'Ann Lee' },
  { fields: { givenName: null, familyName: 'Lee' }, expected: 'Lee' },
  { fields: { company: 'Bakery' }, expected: 'Bakery' },
  { fields: { emailAddresses: [{ email: 'a@example.com' }] }, expected: 'a@example.com' },
])('names a contact without a displayName $expected', async ({ fields, expected }) => {
  storeContact(fields);

  const [contact] = await createNativeContactsService().getContacts();

  expect(contact.name).toBe(expected);
});

it('omits a contact that has neither a name nor an e-mail address', async () => {
  storeContact({});

  expect(await createNativeContactsService().getContacts()).toEqual([]);
});

it('reports a denied request', async () => {
  request.mockResolvedValueOnce('blocked');

  expect(await createNativeContactsService().requestPermission()).toBe('denied');
});

it('rejects when the address book cannot be read', async () => {
  Contacts.getAllWithoutPhotos.mockRejectedValue(new Error('provider failed'));

  await expect(createNativeContactsService().getContacts()).rejects.toThrow('provider failed');
});

it('prefers the mobile number', async () => {
  const phoneNumbers = [
    { label: 'home', number: '555 0100' },
    { label: 'mobile', number: '555 0101' },
  ];
  storeContact({ displayName: 'Ann', phoneNumbers });

  const [contact] = await createNativeContactsService().getContacts();

  expect(contact.phoneNumber).toBe('555 0101');
});
