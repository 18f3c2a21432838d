import { AppError, normalizeEmail, SIGN_UP_COINS, type EndpointRequest } from '@poppet/core';
import type { Timestamp } from 'firebase-admin/firestore';
import type { StoredUser } from '../../database/documents';
import { getCalendarDay } from '../calendarDays';
import { addLedgerEntry } from '../coins/ledger';
import type { ServiceContext } from '../context';
import { findReferrals, rewardInviter, writeReferralRequest } from '../invites/referrals';
import { notifyUser } from '../notifications/notifyUser';
import { parseDisplayName, reserveName, assertNameAvailable } from '../profiles/nameReservations';
import { findAuthUser } from '../users/authUsers';
import { getEmailRecordRef } from '../users/emailRecords';
import { findUnsuspendedUser } from '../users/users';

type SignUpFields = Pick<StoredUser, 'email' | 'displayName' | 'timeZone'>;

function buildUser(fields: SignUpFields, now: Timestamp): StoredUser {
  return {
    ...fields,
    avatar: null,
    mood: null,
    moodUpdatedAt: null,
    coins: 0,
    privateOnly: true,
    adultConfirmedAt: null,
    pushToken: null,
    pushPlatform: null,
    notificationSettings: { messages: true, friendRequests: true, matches: true },
    mutedConversationIds: [],
    blockedUserIds: [],
    lastDailyRewardDay: getCalendarDay(now, fields.timeZone),
    rewardedInviteCount: 0,
    deletionStartedAt: null,
    createdAt: now,
    lastActiveAt: now,
  };
}

/** Does nothing if the profile exists. */
export async function createProfile(
  context: ServiceContext,
  userId: string,
  { displayName: nameInput, timeZone, inviterName = '' }: EndpointRequest<'createProfile'>,
): Promise<void> {
  const { database } = context;
  const displayName = parseDisplayName(nameInput);
  const authUser = await findAuthUser(context.auth, userId);
  if (!authUser?.email) {
    throw new AppError('unauthenticated', `user ${userId} has no e-mail account`);
  }

  const email = normalizeEmail(authUser.email);
  const referrals = await findReferrals(context, { inviterName, email });
  const storedUser = buildUser({ email, displayName, timeZone }, context.getTime());
  const invitee = { ...storedUser, id: userId };
  const userRef = database.users.doc(userId);

  const notifications = await database.firestore.runTransaction(async transaction => {
    if ((await transaction.get(userRef)).exists) return [];
    const emailRecord = (await transaction.get(getEmailRecordRef(database, email))).data();
    if (emailRecord?.suspendedUserId) {
      throw new AppError('account_disabled', `the address of user ${userId} is suspended`);
    }
    const validReferrals = [];
    for (const referral of referrals) {
      const inviter = findUnsuspendedUser(
        await transaction.get(database.users.doc(referral.inviterId)),
      );
      if (inviter) validReferrals.push({ ...referral, inviter, invitee });
    }
    await assertNameAvailable(database, transaction, { userId, displayName });

    reserveName(database, transaction, { userId, displayName });
    transaction.create(userRef, storedUser);
    addLedgerEntry(context, transaction, {
      userId,
      delta: SIGN_UP_COINS,
      reason: 'signup_bonus',
      refId: null,
    });
    if (validReferrals[0] && !emailRecord?.hasRewardedInviter) {
      rewardInviter(context, transaction, validReferrals[0]);
    }
    return validReferrals.map(referral => writeReferralRequest(context, transaction, referral));
  });

  await Promise.all(notifications.map(notification => notifyUser(context, notification)));
}
