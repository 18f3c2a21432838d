import { AppError, INVITE_COINS, MAX_REWARDED_INVITE_COUNT } from '@poppet/core';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import { addLedgerEntry } from '../coins/ledger';
import type { ServiceContext } from '../context';
import { writePendingRequest } from '../friendships/friendshipDocuments';
import { findNameOwnerId } from '../profiles/nameReservations';
import type { User } from '../users/users';
import { getInviteRef } from './inviteRef';

interface Referral {
  inviterId: string;
  /** Null if the inviter shared a link and sent no e-mail to the invitee. */
  inviteRef: DocumentReference | null;
}

/** Prefers the inviter whom the new user names over the first one who e-mailed their address. */
export async function findReferral(
  database: Database,
  { inviterName, email }: { inviterName: string; email: string },
): Promise<Referral | null> {
  if (inviterName.trim() === '') {
    const query = database.invites.where('target', '==', email).orderBy('createdAt').limit(1);
    const [invite] = (await query.get()).docs;
    return invite ? { inviterId: invite.data().inviterId, inviteRef: invite.ref } : null;
  }

  const inviterId = await findNameOwnerId(database, inviterName);
  if (!inviterId) throw new AppError('inviter_not_found', 'inviterName matches no display name');
  const invite = await getInviteRef(database, inviterId, email).get();
  return { inviterId, inviteRef: invite.exists ? invite.ref : null };
}

export function redeemReferral(
  context: ServiceContext,
  transaction: Transaction,
  { referral, inviter, invitee }: { referral: Referral; inviter: User; invitee: User },
): void {
  if (referral.inviteRef) transaction.update(referral.inviteRef, { joinedUserId: invitee.id });
  // Anyone can name an inviter, so the inviter is the one who accepts.
  writePendingRequest(context, transaction, { requester: invitee, recipient: inviter });
  if (inviter.rewardedInviteCount >= MAX_REWARDED_INVITE_COUNT) return;

  transaction.update(context.database.users.doc(inviter.id), {
    rewardedInviteCount: inviter.rewardedInviteCount + 1,
  });
  addLedgerEntry(context, transaction, {
    userId: inviter.id,
    delta: INVITE_COINS,
    reason: 'first_invite_joined',
    refId: invitee.id,
  });
}
