import { DELETED_USER_PROFILE, getPairId } from '@poppet/core';
import { deleteQueryResults, writeInBatches } from '../../database/batches';
import type { Database } from '../../database/database';
import { retryOnConflict } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';
import { anonymizeConversations } from '../conversations/anonymizeConversations';
import { deleteFriendship } from '../friendships/friendshipDocuments';
import { deleteUnsentMediaFiles } from '../media/mediaFiles';
import { deleteBlock } from '../users/blockStatus';
import { deleteConversationData } from './deleteConversationData';

async function deleteFriendships(database: Database, userId: string): Promise<void> {
  const query = database.friendships.where('memberIds', 'array-contains', userId);
  const { docs } = await query.select().get();
  await writeInBatches(database.firestore, docs, (batch, { id }) =>
    deleteFriendship(database, batch, id),
  );
}

/** The entry stays, because the inviter's balance is the sum of their ledger. */
async function anonymizeInviteReward(database: Database, userId: string): Promise<void> {
  const { docs } = await database.coinLedger.where('refId', '==', userId).select().get();
  await writeInBatches(database.firestore, docs, (batch, { ref }) =>
    batch.update(ref, { refId: null }),
  );
}

/** Keeps a block of the deleted user only if it hides a conversation from the blocker. */
async function anonymizeBlocks(database: Database, userId: string): Promise<void> {
  const { docs } = await database.userBlocks.where('blockedId', '==', userId).get();
  for (const block of docs) {
    const { blockerId } = block.data();
    const conversationRef = database.conversations.doc(getPairId(userId, blockerId));
    await retryOnConflict(async () => {
      const [conversation, current] = await Promise.all([conversationRef.get(), block.ref.get()]);
      if (conversation.exists && current.exists)
        await block.ref.update({ blockedProfile: DELETED_USER_PROFILE });
      else await deleteBlock(database, blockerId, userId);
    });
  }
}

/**
 * Deletes the user's data, except the user document, the chats that partners keep, and evidence.
 */
export async function deleteUserData(
  context: ServiceContext,
  {
    userId,
    emails,
    erasesSentContent,
  }: { userId: string; emails: string[]; erasesSentContent: boolean },
): Promise<void> {
  const { database } = context;
  // In this order, a concurrent pairing either fails or is among the conversations that get closed.
  await database.matchQueue.doc(userId).delete();
  await anonymizeConversations(database, userId);
  await deleteFriendships(database, userId);
  await deleteConversationData(context, { userId, erasesSentContent });

  const queries = [
    database.names.where('userId', '==', userId),
    database.nameSkeletons.where('userId', '==', userId),
    database.pushTokenOwners.where('userId', '==', userId),
    database.ownership.where('userId', '==', userId),
    database.coinLedger.where('userId', '==', userId),
    database.dailyActivity.where('userId', '==', userId),
    database.rateLimits.where('userId', '==', userId),
    database.getRemovedFriendships(userId),
    database.userBlocks.where('blockerId', '==', userId),
    database.pairHistories.where('memberIds', 'array-contains', userId),
    database.inviteLinks.where('inviterId', '==', userId),
    database.pictureChunks.where('userIds', 'array-contains', userId),
    database.invites.where('inviterId', '==', userId),
    database.invites.where('joinedUserId', '==', userId),
    ...emails.map(email => database.invites.where('target', '==', email)),
    database.getNotifications(userId),
    database.allNotifications.where('actorId', '==', userId),
  ];
  await Promise.all([
    ...queries.map(deleteQueryResults),
    anonymizeInviteReward(database, userId),
    anonymizeBlocks(database, userId),
    deleteUnsentMediaFiles(database, userId),
  ]);
}
