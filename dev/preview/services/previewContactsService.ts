import type { ContactsService, DeviceContact } from '@poppet/mobile/src/services/deviceServices';
import { getPermission, requestPermission } from '../permissions';

/** A JSON array of `DeviceContact` under this localStorage key replaces the sample contacts. */
const CONTACTS_STORAGE_KEY = 'preview.contacts';

const SAMPLE_CONTACTS: DeviceContact[] = [
  { name: 'Theo Okafor', emails: ['theo@poppet.test'] },
  { name: 'Mika Tanaka', emails: ['mika.tanaka@work.test', 'Mika@Poppet.TEST'] },
  { name: 'Noor Haddad', emails: [' noor@poppet.test '] },
  { name: 'Sam Lindqvist', emails: ['sam@poppet.test'] },
  { name: 'Sam (climbing)', emails: ['SAM@poppet.test'] },
  { name: 'Priya Raman', emails: ['priya@mail.test'] },
  { name: 'Priya Raman', emails: ['Priya@Mail.test'] },
  { name: 'Émile Fournier', emails: ['emile@mail.test'] },
  { name: 'Grandma Rose', emails: [], phoneNumber: '+1 202 555 0147' },
  {
    name: 'Alexandria Montgomery-Featherstone',
    emails: ['alexandria.featherstone@university.test'],
  },
  { name: '王芳', emails: ['fang.wang@mail.test'] },
].map((contact, index) => ({ id: `contact-${index}`, ...contact }));

export const previewContactsService: ContactsService = {
  getPermission: async () => getPermission('contacts'),
  requestPermission: () => requestPermission('contacts'),

  async getContacts() {
    const permission = getPermission('contacts');
    if (permission !== 'granted' && permission !== 'limited') return [];
    const storedJson = localStorage.getItem(CONTACTS_STORAGE_KEY);
    return storedJson ? (JSON.parse(storedJson) as DeviceContact[]) : SAMPLE_CONTACTS;
  },
};
