import { AppError, DELETED_USER_PROFILE, getPairId, type EndpointRequest } from '@poppet/core';
import { deleteQueryResults } from '../../database/batches';
import type { ServiceContext } from '../context';
import { deletePendingRequest, isPendingFrom } from '../friendships/friendshipDocuments';
import { readPairDocuments } from '../friendships/relationship';
import { clearNotification } from '../notifications/sendEventPush';
import { copyProfileToPartner } from '../profiles/profileCopies';
import { createBlock, deleteBlock } from '../users/blockStatus';
import { getVisibleProfile } from '../users/pairHistories';
import { findActiveUser, getLimitedProfile, requireCaller } from '../users/users';

/** A later unsend sends no push to the blocker, so the displayed notification is removed now. */
async function clearBlockedChatNotification(
  context: ServiceContext,
  blockerId: string,
  conversationId: string,
): Promise<void> {
  const conversation = (await context.database.conversations.doc(conversationId).get()).data();
  if (!conversation?.unread[blockerId]) return;
  const readUntil = context.getTime().toMillis();
  await clearNotification(context, blockerId, { conversationId, readUntil });
}

/**
 * Cancels the blocker's pending request, and changes nothing else that the blocked user can read.
 * A deleted user can be blocked through their conversation, which the block hides.
 */
export async function blockUser(
  context: ServiceContext,
  blockerId: string,
  { userId: blockedId }: EndpointRequest<'blockUser'>,
): Promise<void> {
  const { database, getTime } = context;
  const conversationId = getPairId(blockerId, blockedId);
  if (blockedId === blockerId) throw new AppError('self_target', 'userId is the caller');

  await database.firestore.runTransaction(async transaction => {
    const { caller, partner, friendship, callerBlock, partnerBlock, history } =
      await readPairDocuments(database, transaction, { callerId: blockerId, partnerId: blockedId });
    const blocker = requireCaller(caller);
    if (callerBlock.exists) return;

    const blockedUser = findActiveUser(partner);
    const conversationRef = database.conversations.doc(conversationId);
    if (!blockedUser && !(await conversationRef.get()).exists) {
      throw new AppError('user_not_found', `user ${blockedId} has no profile and no conversation`);
    }

    createBlock(database, transaction, caller, {
      blockerId,
      blockedId,
      blockedProfile: blockedUser
        ? getVisibleProfile(blockedUser, { block: partnerBlock.data(), history: history.data() })
        : DELETED_USER_PROFILE,
      blockerProfile: getLimitedProfile(blocker),
      blockerLastActiveAt: blocker.lastActiveAt,
      createdAt: getTime(),
    });
    if (isPendingFrom(friendship.data(), blockerId)) {
      deletePendingRequest(database, transaction, {
        requesterId: blockerId,
        recipientId: blockedId,
      });
    }
  });
  await deleteQueryResults(database.getNotifications(blockerId).where('actorId', '==', blockedId));
  await clearBlockedChatNotification(context, blockerId, conversationId);
}

export async function unblockUser(
  { database }: ServiceContext,
  blockerId: string,
  { userId: blockedId }: EndpointRequest<'unblockUser'>,
): Promise<void> {
  await deleteBlock(database, blockerId, blockedId);
  await copyProfileToPartner(database, blockerId, blockedId);
}
