import {
  AppError,
  INVITE_COOLDOWN_DAYS,
  INVITE_LIFETIME_DAYS,
  MAX_INVITES_PER_RECIPIENT,
  type InviteDocument,
} from '@poppet/core';
import { FieldValue, type Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import { getHashedId } from '../../database/hashedId';
import { isWithinDays } from '../calendarDays';
import type { ServiceContext } from '../context';
import { consumeQuotaInTransaction, refundQuota } from '../quotas';
import { getEmailRecordRef } from '../users/emailRecords';
import { createOptOutToken } from './optOut';

type Invite = InviteDocument<Timestamp>;

/**
 * The id is unique by inviter and `target`, or by inviter and `inviterName` if `target` is empty.
 */
export function getInviteRef(database: Database, { inviterId, target, inviterName }: Invite) {
  return database.invites.doc(`${inviterId}_${getHashedId(target || inviterName)}`);
}

/**
 * Stores `invite` before the e-mail goes out, so that concurrent calls send one. Returns null if the
 * recipient has opted out or has reached their limit, which still counts toward the inviter's quota.
 */
export function reserveInvite(context: ServiceContext, invite: Invite) {
  const { database } = context;
  const now = invite.createdAt;
  const inviteRef = getInviteRef(database, invite);
  const recordRef = getEmailRecordRef(database, invite.target);

  return database.firestore.runTransaction(async transaction => {
    const previousInvite = (await transaction.get(inviteRef)).data();
    if (previousInvite && isWithinDays(previousInvite.createdAt, now, INVITE_COOLDOWN_DAYS)) {
      throw new AppError(
        'invite_cooldown',
        `target was invited within ${INVITE_COOLDOWN_DAYS} days`,
      );
    }
    const record = (await transaction.get(recordRef)).data() ?? {};
    await consumeQuotaInTransaction(context, transaction, {
      userId: invite.inviterId,
      quotaName: 'inviteEmails',
    });

    const { inviteTimes = [], optOutToken = createOptOutToken() } = record;
    const recentTimes = inviteTimes.filter(time => isWithinDays(time, now, INVITE_LIFETIME_DAYS));
    if (record.isOptedOut || recentTimes.length >= MAX_INVITES_PER_RECIPIENT) return null;

    transaction.set(inviteRef, invite);
    transaction.set(recordRef, { ...record, inviteTimes: [...recentTimes, now], optOutToken });
    return { previousInvite, optOutToken };
  });
}

export async function rollBackInvite(database: Database, invite: Invite, previousInvite?: Invite) {
  const inviteRef = getInviteRef(database, invite);
  const batch = database.firestore.batch();
  if (previousInvite) batch.set(inviteRef, previousInvite);
  else batch.delete(inviteRef);
  batch.update(getEmailRecordRef(database, invite.target), {
    inviteTimes: FieldValue.arrayRemove(invite.createdAt),
  });
  refundQuota(database, batch, { userId: invite.inviterId, quotaName: 'inviteEmails' });
  await batch.commit();
}
