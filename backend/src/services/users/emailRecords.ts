import type { Database } from '../../database/database';
import { getHashedId } from '../../database/hashedId';

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns the mailbox that receives the normalized `email`: no "+tag", and no dots at Gmail. */
export function getMailbox(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const name = localPart.replace(/(?<=.)\+.*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

export function getEmailRecordRef(database: Database, email: string) {
  return database.emailRecords.doc(getHashedId(getMailbox(email)));
}
