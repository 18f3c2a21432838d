import type { Database } from '../../database/database';
import { getHashedId } from '../../database/hashedId';

/** An inviter has one invite for each target, which holds the time of the latest e-mail. */
export function getInviteRef(database: Database, inviterId: string, target: string) {
  return database.invites.doc(`${inviterId}_${getHashedId(target)}`);
}
