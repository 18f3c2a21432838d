import { deleteQueryResults, writeInBatches } from '../../database/batches';
import type { Database } from '../../database/database';
import { anonymizeConversations } from '../conversations/anonymizeConversations';
import { deleteFriendship } from '../friendships/friendshipDocuments';
import { deleteUnsentMediaFiles } from '../media/mediaFiles';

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

/** Removes all that names the user, except their profile, sent events and abuse reports. */
export async function deleteUserData(
  database: Database,
  userId: string,
  emails: string[],
): Promise<void> {
  // In this order, a concurrent pairing either fails or is among the conversations that get closed.
  await database.matchQueue.doc(userId).delete();
  await anonymizeConversations(database, userId);
  await deleteFriendships(database, userId);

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
    database.userBlocks.where('blockedId', '==', userId),
    database.invites.where('inviterId', '==', userId),
    database.invites.where('joinedUserId', '==', userId),
    ...emails.map(email => database.invites.where('target', '==', email)),
    database.getNotifications(userId),
    database.allNotifications.where('actorId', '==', userId),
  ];
  await Promise.all([
    ...queries.map(deleteQueryResults),
    anonymizeInviteReward(database, userId),
    deleteUnsentMediaFiles(database, userId),
  ]);
}
