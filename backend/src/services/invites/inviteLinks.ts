import {
  AppError,
  findInviteCode,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LINK_RETENTION_DAYS,
  type EndpointRequest,
  type InviteLink,
  type InvitePreview,
} from '@poppet/core';
import { randomInt } from 'node:crypto';
import { deleteQueryResults } from '../../database/batches';
import { getHashedId } from '../../database/hashedId';
import { addDaysToTime } from '../calendarDays';
import type { ServiceContext } from '../context';
import { getFriendshipRef } from '../friendships/friendshipDocuments';
import { assertQuotaAvailable, consumeQuota } from '../quotas';
import { getBlockRef } from '../users/blockStatus';
import { getVisibleProfile } from '../users/pairHistories';
import { findUnsuspendedUser, requireCaller } from '../users/users';
import { getWebUrl } from '../webUrls';

export async function createInviteLink(
  context: ServiceContext,
  inviterId: string,
): Promise<InviteLink> {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  const code = Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
  const createdAt = context.getTime();
  await context.database.inviteLinks.doc(code).create({
    inviterId,
    isUsed: false,
    createdAt,
    expiresAt: addDaysToTime(createdAt, INVITE_LINK_RETENTION_DAYS),
  });
  return { url: getWebUrl(context, `invite/${code}`), code };
}

export async function getInviteLink(
  context: ServiceContext,
  callerId: string,
): Promise<InviteLink> {
  requireCaller(await context.database.users.doc(callerId).get());
  await consumeQuota(context, { userId: callerId, quotaName: 'inviteLinks' });
  return createInviteLink(context, callerId);
}

export async function revokeInviteLinks(
  { database }: ServiceContext,
  callerId: string,
): Promise<void> {
  await deleteQueryResults(database.inviteLinks.where('inviterId', '==', callerId));
}

/**
 * Returns the code in `input`, and its inviter. Only an unknown code counts toward the limit of
 * `clientId`, because a messenger fetches the previews of many links from one address.
 */
export async function requireInvite(context: ServiceContext, input: string, clientId: string) {
  const { database } = context;
  const code = findInviteCode(input);
  if (!code) throw new AppError('invite_not_found', 'code has an invalid format');

  const usage = { userId: clientId, quotaName: 'unknownInviteCodes' } as const;
  await assertQuotaAvailable(context, usage);
  const link = (await database.inviteLinks.doc(code).get()).data();
  const isCurrent = link !== undefined && link.expiresAt > context.getTime();
  const inviter = isCurrent && findUnsuspendedUser(await database.users.doc(link.inviterId).get());
  if (inviter) return { code, inviter };

  await consumeQuota(context, usage);
  throw new AppError('invite_not_found', 'code matches no link of an active user');
}

/** Omits whether the link would create a friendship at once, because that would reveal a block. */
export async function getInvitePreview(
  context: ServiceContext,
  callerId: string | null,
  request: EndpointRequest<'getInvitePreview'>,
  { ipAddress }: { ipAddress: string },
): Promise<InvitePreview> {
  const { database } = context;
  const { inviter } = await requireInvite(
    context,
    request.code,
    callerId ?? getHashedId(ipAddress),
  );
  const [block, friendship] = callerId
    ? await Promise.all([
        getBlockRef(database, inviter.id, callerId).get(),
        getFriendshipRef(database, inviter.id, callerId).get(),
      ])
    : [];
  const { displayName, avatar } = getVisibleProfile(inviter, { block: block?.data() });
  if (inviter.id === callerId) return { displayName, avatar, relation: 'self' };
  return {
    displayName,
    avatar,
    relation: friendship?.data()?.status === 'accepted' ? 'friend' : 'stranger',
  };
}
