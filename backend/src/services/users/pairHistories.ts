import { getPairId, type LimitedProfile } from '@poppet/core';
import type { PartialWithFieldValue, Transaction } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import type { PairHistoryDocument, StoredBlock } from '../../database/documents';
import { getLimitedProfile, type User } from './users';

export function getPairHistoryRef(database: Database, firstUserId: string, secondUserId: string) {
  return database.pairHistories.doc(getPairId(firstUserId, secondUserId));
}

export function updatePairHistory(
  database: Database,
  transaction: Transaction,
  memberIds: [string, string],
  changes: PartialWithFieldValue<PairHistoryDocument>,
): void {
  const historyRef = getPairHistoryRef(database, ...memberIds);
  transaction.set(historyRef, { ...changes, memberIds: memberIds.toSorted() }, { merge: true });
}

function getHiddenProfile(invitedEmail: string): LimitedProfile {
  return { displayName: invitedEmail, avatar: null, mood: null };
}

export interface ProfileRelations {
  /** The block of the viewer by the user whose profile is shown. */
  block?: StoredBlock;
  history?: Pick<PairHistoryDocument, 'hiddenInvitee'>;
}

/** Returns what another user may learn of `user`. */
export function getVisibleProfile(
  user: User,
  { block, history }: ProfileRelations,
): LimitedProfile {
  const invitee = history?.hiddenInvitee;
  if (invitee?.userId === user.id) return getHiddenProfile(invitee.email);
  return block?.blockerProfile ?? getLimitedProfile(user);
}
