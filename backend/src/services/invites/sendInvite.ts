import {
  AppError,
  isValidEmail,
  normalizeEmail,
  type EndpointRequest,
  type EndpointResponse,
} from '@poppet/core';
import { RecipientRejectedError, type ServiceContext } from '../context';
import { sendFriendRequest } from '../friendships/sendFriendRequest';
import { consumeQuota } from '../quotas';
import { getMailbox } from '../users/emailRecords';
import { findUnsuspendedUser, requireCaller } from '../users/users';
import { buildInviteEmail } from './inviteEmail';
import { createInviteLink } from './inviteLinks';
import { getInviteRef, reserveInvite, rollBackInvite } from './inviteReservations';
import { getOptOutUrl } from './optOut';

type Response = EndpointResponse<'sendInvite'>;

/** Returns the member who gets the mail for `email`, and whether a search for it finds them. */
async function findMember({ auth, database }: ServiceContext, email: string) {
  const { users } = await auth.getUsers([{ email }, { email: getMailbox(email) }]);
  const authUser = users.find(user => user.email === email) ?? users[0];
  const profile = authUser && (await database.users.doc(authUser.uid).get());
  if (!authUser || !profile?.exists) return undefined;

  const isVerified = authUser.email === email && authUser.emailVerified && !authUser.disabled;
  return {
    userId: authUser.uid,
    isDiscoverable: isVerified && findUnsuspendedUser(profile) !== undefined,
  };
}

export async function sendInvite(
  context: ServiceContext,
  inviterId: string,
  { channel, target: targetInput }: EndpointRequest<'sendInvite'>,
): Promise<Response> {
  const { database } = context;
  const { displayName, email } = requireCaller(await database.users.doc(inviterId).get());
  const target = channel === 'facebook' ? '' : normalizeEmail(targetInput);
  const inviterName = displayName.toLowerCase();
  const invite = {
    inviterId,
    inviterName,
    channel,
    target,
    joinedUserId: null,
    createdAt: context.getTime(),
  };
  if (channel === 'facebook') {
    await getInviteRef(database, invite).set(invite);
    return { status: 'sent' };
  }
  if (!isValidEmail(target)) throw new AppError('invalid_email', 'target is not an e-mail address');
  if (target === email) throw new AppError('self_target', "target is the caller's address");

  const member = await findMember(context, target);
  if (member?.isDiscoverable) return sendFriendRequest(context, inviterId, member);
  if (member) {
    await consumeQuota(context, { userId: inviterId, quotaName: 'inviteEmails' });
    return { status: 'not_sent' };
  }

  const reservation = await reserveInvite(context, invite);
  if (!reservation) return { status: 'not_sent' };
  try {
    const link = await createInviteLink(context, inviterId);
    const optOutUrl = getOptOutUrl(context, reservation.optOutToken);
    await context.mailer.sendEmail(
      buildInviteEmail(context, { to: target, displayName, link, optOutUrl }),
    );
    return { status: 'sent' };
  } catch (error) {
    await rollBackInvite(database, invite, reservation.previousInvite);
    if (error instanceof RecipientRejectedError) {
      throw new AppError('invite_delivery_failed', 'the SMTP server refused the recipient');
    }
    context.logError(`invite e-mail of user ${inviterId} failed`, error);
    throw new AppError('mail_unavailable', 'the SMTP server did not accept the e-mail');
  }
}
