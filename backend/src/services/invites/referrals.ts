import {
  AppError,
  INVITE_COINS,
  INVITE_LIFETIME_DAYS,
  MAX_REWARDED_INVITE_COUNT,
  normalizeDisplayName,
} from '@poppet/core';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { addDaysToTime } from '../calendarDays';
import { addLedgerEntry } from '../coins/ledger';
import type { ServiceContext } from '../context';
import { writePendingRequest } from '../friendships/friendshipDocuments';
import type { UserNotification } from '../notifications/notifyUser';
import { findNameOwnerId } from '../profiles/nameReservations';
import { getEmailRecordRef } from '../users/emailRecords';
import { updatePairHistory } from '../users/pairHistories';
import type { User } from '../users/users';

interface Referral {
  inviterId: string;
  /** Whether the new user entered the inviter's name, which lets the inviter see their profile. */
  isNamed: boolean;
  /** Absent if the inviter sent no e-mail to the new user's address. */
  inviteRef?: DocumentReference;
}

type RedeemedReferral = Referral & { inviter: User; invitee: User };

const MAX_INVITE_COUNT = 10;

/** Returns the oldest invite first. */
async function findUnexpiredInvites(
  { database, getTime }: ServiceContext,
  field: 'target' | 'inviterName',
  value: string,
) {
  const { docs } = await database.invites
    .where(field, '==', value)
    .where('createdAt', '>', addDaysToTime(getTime(), -INVITE_LIFETIME_DAYS))
    .orderBy('createdAt')
    .limit(MAX_INVITE_COUNT)
    .get();
  return docs.map(snapshot => ({ ...snapshot.data(), ref: snapshot.ref }));
}

/** An invite keeps the name under which it was sent, so it still works after a rename. */
export async function requireInviterId(
  context: ServiceContext,
  inviterName: string,
): Promise<string> {
  const name = normalizeDisplayName(inviterName).toLowerCase();
  const inviterId =
    (await findNameOwnerId(context.database, inviterName)) ??
    (await findUnexpiredInvites(context, 'inviterName', name)).at(-1)?.inviterId;
  if (!inviterId) throw new AppError('inviter_not_found', 'inviterName matches no display name');
  return inviterId;
}

/** Returns the inviter whom the new user names, if any, and then those who e-mailed `email`. */
export async function findReferrals(
  context: ServiceContext,
  { inviterName, email }: { inviterName: string; email: string },
): Promise<Referral[]> {
  const invites = await findUnexpiredInvites(context, 'target', email);
  const referrals = invites.map(({ inviterId, ref }) => ({
    inviterId,
    isNamed: false,
    inviteRef: ref,
  }));
  const name = normalizeDisplayName(inviterName).toLowerCase();
  if (name === '') return referrals;

  const namedId =
    invites.find(invite => invite.inviterName === name)?.inviterId ??
    (await requireInviterId(context, inviterName));

  const inviteRef = referrals.find(({ inviterId }) => inviterId === namedId)?.inviteRef;
  const otherReferrals = referrals.filter(({ inviterId }) => inviterId !== namedId);
  return [{ inviterId: namedId, isNamed: true, inviteRef }, ...otherReferrals];
}

/**
 * Stores a friend request from the invitee if `isNamed`, or else from the inviter. Returns its
 * notification.
 */
export function writeReferralRequest(
  context: ServiceContext,
  transaction: Transaction,
  { isNamed, inviteRef, inviter, invitee }: RedeemedReferral,
): UserNotification {
  if (inviteRef) transaction.update(inviteRef, { joinedUserId: invitee.id });
  if (isNamed) {
    writePendingRequest(context, transaction, { requester: invitee, recipient: inviter });
    return { type: 'invite_joined', recipient: inviter, actor: invitee };
  }

  const history = { hiddenInvitee: { userId: invitee.id, email: invitee.email } };
  updatePairHistory(context.database, transaction, [inviter.id, invitee.id], {
    ...history,
    requestNotifiedAt: { [inviter.id]: context.getTime() },
  });
  writePendingRequest(context, transaction, { requester: inviter, recipient: invitee, history });
  return { type: 'friend_request', recipient: invitee, actor: inviter };
}

export function rewardInviter(
  context: ServiceContext,
  transaction: Transaction,
  { inviter, invitee }: { inviter: User; invitee: User },
): void {
  const { database } = context;
  if (inviter.rewardedInviteCount >= MAX_REWARDED_INVITE_COUNT) return;

  transaction.set(
    getEmailRecordRef(database, invitee.email),
    { hasRewardedInviter: true },
    { merge: true },
  );
  transaction.update(database.users.doc(inviter.id), {
    rewardedInviteCount: inviter.rewardedInviteCount + 1,
  });
  addLedgerEntry(context, transaction, {
    userId: inviter.id,
    delta: INVITE_COINS,
    reason: 'first_invite_joined',
    refId: invitee.id,
  });
}
