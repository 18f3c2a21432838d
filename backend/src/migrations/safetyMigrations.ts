import { getPairId } from '@poppet/core';
import type {
  AbuseReportDocument,
  StoredBlock,
  StoredConversation,
  StoredFriendship,
  StoredUser,
} from '../database/documents';
import { deleteConversation } from '../services/accounts/deleteConversationData';
import { holdEventMedia } from '../services/evidence/mediaHolds';
import { updatePairHistory } from '../services/users/pairHistories';
import { findActiveUser, getLimitedProfile } from '../services/users/users';
import type { Migration } from './migration';

/** Takes the profile from `memberProfiles`, which has not been updated since the block. */
export const addBlockerProfiles: Migration<StoredBlock> = {
  name: 'addBlockerProfiles',
  getDocuments: database => database.userBlocks,
  migrateDocument: ({ database }, { ref }) =>
    database.firestore.runTransaction(async transaction => {
      const block = (await transaction.get(ref)).data();
      if (!block || block.blockerProfile) return;
      const { blockerId, blockedId, createdAt } = block;
      const pairId = getPairId(blockerId, blockedId);
      const [blocker, conversation, friendship] = await Promise.all([
        database.users.doc(blockerId).get().then(findActiveUser),
        database.conversations.doc(pairId).get(),
        database.friendships.doc(pairId).get(),
      ]);
      if (!blocker) return;

      const copy = (conversation.data() ?? friendship.data())?.memberProfiles[blockerId];
      transaction.update(ref, {
        blockerProfile: copy ?? getLimitedProfile(blocker),
        blockerLastActiveAt: blocker.lastActiveAt < createdAt ? blocker.lastActiveAt : createdAt,
      });
    }),
};

export const addBlockedUserIds: Migration<StoredUser> = {
  name: 'addBlockedUserIds',
  getDocuments: database => database.users,
  migrateDocument: ({ database }, { ref }) =>
    database.firestore.runTransaction(async transaction => {
      const user = findActiveUser(await transaction.get(ref));
      if (!user || user.blockedUserIds) return;
      const { docs } = await transaction.get(database.userBlocks.where('blockerId', '==', user.id));
      transaction.update(ref, { blockedUserIds: docs.map(block => block.data().blockedId) });
    }),
};

export const openReports: Migration<AbuseReportDocument> = {
  name: 'openReports',
  getDocuments: database => database.abuseReports,
  async migrateDocument({ database }, snapshot) {
    const { closedAt, latestEvents } = snapshot.data();
    if (closedAt !== undefined) return;
    await holdEventMedia(database, snapshot.ref, latestEvents);
    await snapshot.ref.update({ removedEvents: [], closedAt: null });
  },
};

export const recordDeclinedRequests: Migration<StoredFriendship> = {
  name: 'recordDeclinedRequests',
  getDocuments: database => database.friendships,
  async migrateDocument({ database }, snapshot) {
    const { status, memberIds } = snapshot.data();
    if (status !== 'declined') return;
    await database.firestore.runTransaction(async transaction =>
      updatePairHistory(database, transaction, memberIds, { wasRequestDeclined: true }),
    );
  },
};

/** Release 1.0.0 did not record who left a match, so both members count as having left. */
export const recordLeftMatches: Migration<StoredConversation> = {
  name: 'recordLeftMatches',
  getDocuments: database => database.conversations,
  async migrateDocument({ database }, snapshot) {
    const { closedReason, memberIds } = snapshot.data();
    if (closedReason !== 'match_left') return;
    await database.firestore.runTransaction(async transaction => {
      const history = await transaction.get(database.pairHistories.doc(snapshot.id));
      if (history.data()?.matchLeaverIds) return;
      updatePairHistory(database, transaction, memberIds, { matchLeaverIds: memberIds });
    });
  },
};

export const deleteAbandonedConversations: Migration<StoredConversation> = {
  name: 'deleteAbandonedConversations',
  getDocuments: database => database.conversations,
  async migrateDocument({ database }, snapshot) {
    const { closedReason, memberIds } = snapshot.data();
    if (closedReason !== 'account_deleted') return;
    const members = await Promise.all(memberIds.map(id => database.users.doc(id).get()));
    if (!members.some(member => member.exists)) await deleteConversation(database, snapshot.id);
  },
};
