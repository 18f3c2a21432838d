import {
  AppError,
  EMPTY_EVENT_CONTENT,
  getPairId,
  INVITE_LINK_INSTANT_DAYS,
  WAVE_ACTION_ID,
  type EndpointRequest,
  type EndpointResponse,
} from '@poppet/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/database';
import type { InviteLinkDocument, StoredConversation } from '../../database/documents';
import { isWithinDays } from '../calendarDays';
import type { ServiceContext } from '../context';
import { writeAcceptedRequest } from '../friendships/friendshipDocuments';
import { readRelationship } from '../friendships/relationship';
import { sendFriendRequest } from '../friendships/sendFriendRequest';
import { notifyUser, type UserNotification } from '../notifications/notifyUser';
import { getEmailRecordRef } from '../users/emailRecords';
import type { User } from '../users/users';
import { requireInvite } from './inviteLinks';
import { rewardInviter } from './referrals';

type Relationship = Awaited<ReturnType<typeof readRelationship>>;

/** Whether the inviter blocked, removed, declined or left the caller. */
function wasRejectedByInviter(
  { caller, partner: inviter, partnerBlock, friendship, history }: Relationship,
  conversation: StoredConversation | undefined,
): boolean {
  const isDeclinedByCaller =
    friendship?.status === 'declined' && friendship.requestedBy === inviter.id;
  const wasDeclined = history?.wasRequestDeclined === true && !isDeclinedByCaller;
  const wasRemoved =
    conversation?.closedReason === 'friend_removed' && history?.friendRemoverId !== caller.id;
  const wasLeft = history?.matchLeaverIds?.includes(inviter.id) ?? false;
  return partnerBlock !== undefined || wasDeclined || wasRemoved || wasLeft;
}

/**
 * Returns true if `invitee` signed up after the link was created, and neither their account nor
 * their e-mail address has earned an inviter a reward before.
 */
async function isRewardDue(
  database: Database,
  transaction: Transaction,
  invitee: User,
  link: InviteLinkDocument,
) {
  if (invitee.createdAt < link.createdAt) return false;
  const [emailRecord, rewards] = await Promise.all([
    transaction.get(getEmailRecordRef(database, invitee.email)),
    transaction.get(database.coinLedger.where('refId', '==', invitee.id).limit(1)),
  ]);
  return !emailRecord.data()?.hasRewardedInviter && rewards.empty;
}

function writeWave(
  database: Database,
  transaction: Transaction,
  senderId: string,
  conversationId: string,
) {
  const clientId = randomUUID();
  transaction.create(database.getEvents(conversationId).doc(clientId), {
    ...EMPTY_EVENT_CONTENT,
    type: 'action',
    itemId: WAVE_ACTION_ID,
    conversationId,
    clientId,
    senderId,
    night: false,
    createdAt: FieldValue.serverTimestamp(),
  });
}

/** Returns the inviter's notification if this call created the friendship, and null otherwise. */
async function redeemLink(
  context: ServiceContext,
  transaction: Transaction,
  { code, callerId, inviterId }: { code: string; callerId: string; inviterId: string },
): Promise<UserNotification | null> {
  const { database } = context;
  const conversationId = getPairId(callerId, inviterId);
  const linkRef = database.inviteLinks.doc(code);
  const link = (await transaction.get(linkRef)).data();
  if (!link) throw new AppError('invite_not_found', 'the link was revoked');

  const relationship = await readRelationship(database, transaction, {
    callerId,
    partnerId: inviterId,
  });
  const { caller: invitee, partner: inviter, friendship, hasPartnerRequested } = relationship;
  if (friendship?.status === 'accepted') return null;

  const conversation = (await transaction.get(database.conversations.doc(conversationId))).data();
  const wasRejected = wasRejectedByInviter(relationship, conversation);
  const isLinkActive =
    !link.isUsed && isWithinDays(link.createdAt, context.getTime(), INVITE_LINK_INSTANT_DAYS);
  const isRewarded = !wasRejected && (await isRewardDue(database, transaction, invitee, link));
  const createsFriendship = hasPartnerRequested || (isLinkActive && !wasRejected);

  if (createsFriendship) {
    // No friend request is stored: sharing the link counts as the inviter's request.
    await writeAcceptedRequest(context, transaction, {
      requester: inviter,
      recipient: invitee,
      isImplicit: true,
    });
    transaction.update(linkRef, { isUsed: true });
    writeWave(database, transaction, inviterId, conversationId);
  }
  if (isRewarded) rewardInviter(context, transaction, { inviter, invitee });
  return createsFriendship ? { type: 'invite_accepted', recipient: inviter, actor: invitee } : null;
}

export async function acceptInvite(
  context: ServiceContext,
  callerId: string,
  request: EndpointRequest<'acceptInvite'>,
): Promise<EndpointResponse<'acceptInvite'>> {
  const { code, inviter } = await requireInvite(context, request.code, callerId);
  const accepted = { status: 'accepted', conversationId: getPairId(callerId, inviter.id) } as const;
  const notification = await context.database.firestore.runTransaction(transaction =>
    redeemLink(context, transaction, { code, callerId, inviterId: inviter.id }),
  );
  if (notification) {
    await notifyUser(context, notification);
    return accepted;
  }

  const { status } = await sendFriendRequest(context, callerId, { userId: inviter.id });
  return status === 'accepted' ? accepted : { status };
}
