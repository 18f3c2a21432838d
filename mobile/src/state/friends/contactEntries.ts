import { isValidEmail, normalizeEmail, normalizeSearchText, type FoundUser } from '@poppet/core';
import type { DeviceContact } from '../../services/deviceServices';
import type { ContactLookups } from './contactLookupsSlice';

export interface Contact {
  name: string;
  /** The normalized name, for sorting and searching. */
  searchName: string;
  emails: string[];
  phoneNumber?: string;
}

export type ContactEntry = { key: string; contact: Contact } & (
  { type: 'user'; user: FoundUser } | { type: 'email'; email: string } | { type: 'link' }
);

/**
 * Returns the contacts in name order. Contacts with the same name are merged, and each valid
 * address stays with the first contact that has it. A contact whose addresses all belong to an
 * earlier contact or to the user is a duplicate.
 */
export function mergeContacts(deviceContacts: DeviceContact[], ownEmail: string): Contact[] {
  const contactsByName = new Map<string, Contact>();
  const knownEmails = new Set([ownEmail]);

  for (const { name, emails, phoneNumber } of deviceContacts) {
    const validEmails = new Set(emails.filter(isValidEmail).map(normalizeEmail));
    const newEmails = [...validEmails].filter(email => !knownEmails.has(email));
    if (validEmails.size > 0 && newEmails.length === 0) continue;

    const searchName = normalizeSearchText(name);
    const contact: Contact = contactsByName.get(searchName) ?? {
      name: name.trim(),
      searchName,
      emails: [],
    };
    contact.emails.push(...newEmails);
    contact.phoneNumber ??= phoneNumber;
    contactsByName.set(searchName, contact);
    for (const email of newEmails) knownEmails.add(email);
  }

  return [...contactsByName.values()].sort((first, second) =>
    first.searchName < second.searchName ? -1 : 1,
  );
}

function getEntries(contact: Contact, lookups: ContactLookups): ContactEntry[] {
  const users = contact.emails.flatMap(email => lookups[email] ?? []);
  if (users.length > 0)
    return users.map(user => ({ type: 'user', key: `user:${user.userId}`, contact, user }));
  if (contact.emails.length === 0)
    return [{ type: 'link', key: `link:${contact.searchName}`, contact }];
  return contact.emails.map(email => ({ type: 'email', key: `email:${email}`, contact, email }));
}

/** Lists the contacts who have an account first. Any other contact has an entry for each address. */
export function buildContactEntries(contacts: Contact[], lookups: ContactLookups): ContactEntry[] {
  const entries = contacts.flatMap(contact => getEntries(contact, lookups));
  return [
    ...entries.filter(({ type }) => type === 'user'),
    ...entries.filter(({ type }) => type !== 'user'),
  ];
}

export function filterContactEntries(entries: ContactEntry[], searchText: string): ContactEntry[] {
  const normalizedText = normalizeSearchText(searchText);
  return entries.filter(
    ({ contact: { searchName, emails } }) =>
      searchName.includes(normalizedText) || emails.some(email => email.includes(normalizedText)),
  );
}
