import type { Auth, UserRecord } from 'firebase-admin/auth';
import { splitIntoBatches } from '../../database/batches';

const MAX_IDENTIFIERS_PER_LOOKUP = 100;

export async function findAuthUser(auth: Auth, userId: string): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users[0];
}

/** Maps user id to address. Anyone can sign up with any address, so only a verified one counts. */
export async function findVerifiedEmails(
  auth: Auth,
  emails: string[],
): Promise<Map<string, string>> {
  const identifiers = emails.map(email => ({ email }));
  const results = await Promise.all(
    splitIntoBatches(identifiers, MAX_IDENTIFIERS_PER_LOOKUP).map(batch => auth.getUsers(batch)),
  );
  const emailsByUserId = new Map<string, string>();
  for (const user of results.flatMap(result => result.users)) {
    if (user.email && user.emailVerified && !user.disabled) {
      emailsByUserId.set(user.uid, user.email);
    }
  }
  return emailsByUserId;
}
