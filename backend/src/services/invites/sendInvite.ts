import {
  AppError,
  INVITE_COOLDOWN_DAYS,
  isValidEmail,
  normalizeEmail,
  type EndpointRequest,
  type InviteDocument,
} from '@poppet/core';
import type { Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import { isWithinDays } from '../calendarDays';
import type { ServiceContext } from '../context';
import { consumeQuotaInTransaction, refundQuota } from '../quotas';
import { requireCaller } from '../users/users';
import { buildInviteEmail } from './inviteEmail';
import { getInviteRef } from './inviteRef';

type Invite = InviteDocument<Timestamp>;

/** Stores `invite` before the e-mail goes out, so that concurrent calls send one. */
function reserveInvite(context: ServiceContext, invite: Invite) {
  const inviteRef = getInviteRef(context.database, invite.inviterId, invite.target);
  return context.database.firestore.runTransaction(async transaction => {
    const previousInvite = (await transaction.get(inviteRef)).data();
    if (
      previousInvite &&
      isWithinDays(previousInvite.createdAt, invite.createdAt, INVITE_COOLDOWN_DAYS)
    ) {
      throw new AppError(
        'invite_cooldown',
        `target was invited within ${INVITE_COOLDOWN_DAYS} days`,
      );
    }
    await consumeQuotaInTransaction(context, transaction, {
      userId: invite.inviterId,
      quotaName: 'inviteEmails',
    });
    transaction.set(inviteRef, invite);
    return { previousInvite };
  });
}

async function rollBackInvite(database: Database, invite: Invite, previousInvite?: Invite) {
  const inviteRef = getInviteRef(database, invite.inviterId, invite.target);
  const batch = database.firestore.batch();
  if (previousInvite) batch.set(inviteRef, previousInvite);
  else batch.delete(inviteRef);
  refundQuota(database, batch, { userId: invite.inviterId, quotaName: 'inviteEmails' });
  await batch.commit();
}

export async function sendInvite(
  context: ServiceContext,
  inviterId: string,
  { channel, target: targetInput }: EndpointRequest<'sendInvite'>,
): Promise<void> {
  const { database } = context;
  const inviter = requireCaller(await database.users.doc(inviterId).get());
  const target = channel === 'facebook' ? '' : normalizeEmail(targetInput);
  const invite = {
    inviterId,
    inviterName: inviter.displayName.toLowerCase(),
    channel,
    target,
    joinedUserId: null,
    createdAt: context.getTime(),
  };
  if (channel === 'facebook') {
    await getInviteRef(database, inviterId, target).set(invite);
    return;
  }
  if (!isValidEmail(target)) throw new AppError('invalid_email', 'target is not an e-mail address');
  if (target === inviter.email) throw new AppError('self_target', "target is the caller's address");

  const { previousInvite } = await reserveInvite(context, invite);
  try {
    await context.mailer.sendEmail(buildInviteEmail(context, target, inviter.displayName));
  } catch (error) {
    context.logError(`invite e-mail of user ${inviterId} failed`, error);
    await rollBackInvite(database, invite, previousInvite);
    throw new AppError('invite_delivery_failed', 'the SMTP server did not accept the e-mail');
  }
}
