import { Platform } from 'react-native';
import Contacts, { type Contact } from 'react-native-contacts';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import type { ContactsService, DeviceContact } from '../deviceServices';
import { createPermissionMethods } from './permissionMethods';

const CONTACTS_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CONTACTS : PERMISSIONS.ANDROID.READ_CONTACTS;

const MOBILE_LABELS = ['mobile', 'iPhone'];

function toDeviceContact(contact: Contact): DeviceContact {
  const emails = contact.emailAddresses.map(({ email }) => email);
  const fullName = [contact.givenName, contact.familyName].filter(Boolean).join(' ');
  // Only Android has `displayName`.
  const name = contact.displayName || fullName || contact.company || emails[0] || '';
  const phone =
    contact.phoneNumbers.find(({ label }) => MOBILE_LABELS.includes(label)) ??
    contact.phoneNumbers[0];
  return { id: contact.recordID, name, emails, phoneNumber: phone?.number };
}

export function createNativeContactsService(): ContactsService {
  const permissionMethods = createPermissionMethods({
    check: () => check(CONTACTS_PERMISSION),
    request: () => request(CONTACTS_PERMISSION),
  });

  return {
    ...permissionMethods,

    async getContacts() {
      // Reading without the permission crashes the app on Android.
      const status = await permissionMethods.getPermission();
      if (status !== 'granted' && status !== 'limited') return [];

      const contacts = await Contacts.getAllWithoutPhotos();
      return contacts.map(toDeviceContact).filter(({ name }) => name !== '');
    },
  };
}
