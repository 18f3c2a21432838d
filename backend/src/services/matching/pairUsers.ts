import { getPairId } from '@poppet/core';
import type { Database } from '../../database/database';
import type { StoredConversation } from '../../database/documents';
import { retryOnConflict } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';
import { openConversation } from '../conversations/lifecycle';
import { getBlockStatus } from '../users/blockStatus';
import { findUnsuspendedUser, type User } from '../users/users';

type PairingResult =
  | { status: 'paired'; members: [User, User] }
  | { status: 'caller_unavailable' }
  | { status: 'candidate_unavailable' };

/** Only a match that Private Chats Only closed, and that nobody left, can open again. */
function canOpenAsMatch(conversation: StoredConversation | undefined): boolean {
  return (
    !conversation || (conversation.closedReason === 'private_mode' && !conversation.wasMatchLeft)
  );
}

async function findEligiblePair(database: Database, callerId: string, candidateId: string) {
  const pairId = getPairId(callerId, candidateId);
  const [caller, candidate, friendship, conversation, history, blockStatus] = await Promise.all([
    database.users.doc(callerId).get().then(findUnsuspendedUser),
    database.users.doc(candidateId).get().then(findUnsuspendedUser),
    database.friendships.doc(pairId).get(),
    database.conversations.doc(pairId).get(),
    database.pairHistories.doc(pairId).get(),
    getBlockStatus(database, callerId, candidateId),
  ]);
  if (!caller || !candidate || caller.privateOnly || candidate.privateOnly) return null;
  if (blockStatus !== 'none' || (friendship.exists && friendship.get('status') !== 'pending'))
    return null;
  if (history.data()?.wasRequestDeclined || history.data()?.hiddenInvitee) return null;
  if (!canOpenAsMatch(conversation.data())) return null;

  const members: [User, User] = [caller, candidate];
  return { members, conversation };
}

/**
 * Marks both queue entries as matched and opens the conversation in one batch, if neither entry
 * changed.
 */
export function pairUsers(
  { database, getTime }: ServiceContext,
  callerId: string,
  candidateId: string,
): Promise<PairingResult> {
  return retryOnConflict<PairingResult>(async () => {
    const [callerEntry, candidateEntry] = await Promise.all([
      database.matchQueue.doc(callerId).get(),
      database.matchQueue.doc(candidateId).get(),
    ]);
    if (callerEntry.data()?.status !== 'waiting') return { status: 'caller_unavailable' };
    if (candidateEntry.data()?.status !== 'waiting') return { status: 'candidate_unavailable' };
    const pair = await findEligiblePair(database, callerId, candidateId);
    if (!pair) return { status: 'candidate_unavailable' };

    const { members, conversation } = pair;
    const batch = database.firestore.batch();
    for (const entry of [callerEntry, candidateEntry]) {
      const changes = { status: 'matched', conversationId: conversation.id };
      batch.update(entry.ref, changes, { lastUpdateTime: entry.updateTime });
    }
    openConversation(batch, conversation, { members, isMatch: true, now: getTime() });
    await batch.commit();
    return { status: 'paired', members };
  });
}
