import { AppError, getPartnerId } from '@poppet/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { StoredConversation, StoredUser } from '../../database/documents';
import { getBlockStatus, type BlockStatus } from '../users/blockStatus';
import { requireCaller } from '../users/users';

export interface Membership {
  conversation: StoredConversation;
  partnerId: string;
  blockStatus: BlockStatus;
  caller: DocumentSnapshot<StoredUser>;
}

export function assertIsMember(
  conversation: StoredConversation | undefined,
  userId: string,
  conversationId: string,
): asserts conversation is StoredConversation {
  if (!conversation?.memberIds.includes(userId)) {
    throw new AppError(
      'conversation_not_found',
      `user ${userId} has no conversation ${conversationId}`,
    );
  }
}

export async function requireMembership(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<Membership> {
  const conversation = (await database.conversations.doc(conversationId).get()).data();
  assertIsMember(conversation, userId, conversationId);
  const partnerId = getPartnerId(conversation.memberIds, userId);
  const [blockStatus, caller] = await Promise.all([
    getBlockStatus(database, userId, partnerId),
    database.users.doc(userId).get(),
  ]);
  return { conversation, partnerId, blockStatus, caller };
}

/** Accepts a sender whom the partner blocked, because an error would reveal the block. */
export function assertCanSend({ conversation, partnerId, blockStatus, caller }: Membership): void {
  requireCaller(caller);
  if (conversation.status !== 'active') {
    throw new AppError('conversation_read_only', `closedReason is ${conversation.closedReason}`);
  }
  if (blockStatus === 'blocked_by_caller') {
    throw new AppError('user_blocked', `the caller blocked user ${partnerId}`);
  }
}

/** The app of a blocked sender shows events that were never stored, and can refer to them. */
export function assertMissingEventIsExpected({ blockStatus }: Membership, clientId: string): void {
  if (blockStatus !== 'blocked_by_partner') {
    throw new AppError('event_not_found', `event ${clientId} does not exist`);
  }
}
