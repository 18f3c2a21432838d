import { AppError, type EndpointRequest } from '@poppet/core';
import { FieldValue } from 'firebase-admin/firestore';
import type { ServiceContext } from '../context';
import { getClosedFields } from '../conversations/lifecycle';
import { updatePairHistory } from '../users/pairHistories';

export function leaveMatch(
  { database }: ServiceContext,
  userId: string,
  { conversationId }: EndpointRequest<'leaveMatch'>,
): Promise<void> {
  const conversationRef = database.conversations.doc(conversationId);
  return database.firestore.runTransaction(async transaction => {
    const conversation = (await transaction.get(conversationRef)).data();
    if (!conversation?.isMatch || !conversation.memberIds.includes(userId)) {
      throw new AppError('conversation_not_found', `user ${userId} has no match ${conversationId}`);
    }
    if (conversation.closedReason === 'account_deleted') return;
    transaction.update(conversationRef, { ...getClosedFields('match_left'), wasMatchLeft: true });
    updatePairHistory(database, transaction, conversation.memberIds, {
      matchLeaverIds: FieldValue.arrayUnion(userId),
    });
  });
}
