import { getPairId, type LimitedProfile } from '@poppet/core';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { writeInBatches } from '../../database/batches';
import type { Database } from '../../database/database';
import type { StoredUser } from '../../database/documents';
import { withUpdateTime } from '../../database/updateTime';
import type { ServiceContext } from '../context';
import { anonymizeConversations } from '../conversations/anonymizeConversations';
import { findActiveUser, getLimitedProfile } from '../users/users';

async function findProfile(database: Database, userId: string) {
  const user = findActiveUser(await database.users.doc(userId).get());
  return user && getLimitedProfile(user);
}

function getCopyPath(userId: string): string {
  return `memberProfiles.${userId}`;
}

/** Returns the results of `queries` that `userId` shares with a user whom they have not blocked. */
async function findSharedDocuments(database: Database, userId: string, queries: Query[]) {
  const [blocks, ...results] = await Promise.all([
    database.userBlocks.where('blockerId', '==', userId).get(),
    ...queries.map(query =>
      query.where('memberIds', 'array-contains', userId).select(getCopyPath(userId)).get(),
    ),
  ]);
  const blockedPairIds = new Set(
    blocks.docs.map(block => getPairId(userId, block.data().blockedId)),
  );
  return results.flatMap(result => result.docs).filter(({ id }) => !blockedPairIds.has(id));
}

/** Skips current copies, so the late triggers of a burst of changes write nothing. */
async function writeOutdatedCopies(
  database: Database,
  { userId, profile }: { userId: string; profile: LimitedProfile },
  queries: Query[],
) {
  const copyPath = getCopyPath(userId);
  const documents = await findSharedDocuments(database, userId, queries);
  await writeInBatches(
    database.firestore,
    documents.filter(document => !isDeepStrictEqual(document.get(copyPath), profile)),
    (batch, { ref }) => batch.update(ref, withUpdateTime({ [copyPath]: profile })),
  );
}

/**
 * Writes the current profile to `memberProfiles` in the results of `queries`. A concurrent run can
 * hold an older profile, so each run repeats until the profile is the one that it wrote.
 */
async function copyProfile(database: Database, userId: string, queries: Query[]): Promise<void> {
  let writtenProfile: LimitedProfile | undefined;
  let profile = await findProfile(database, userId);
  while (profile && !isDeepStrictEqual(profile, writtenProfile)) {
    await writeOutdatedCopies(database, { userId, profile }, queries);
    writtenProfile = profile;
    profile = await findProfile(database, userId);
  }
  if (writtenProfile && !profile) await anonymizeConversations(database, userId);
}

/** An invitee's notification is created before Avatar Setup, so it starts without an avatar. */
async function copyProfileToNotifications(database: Database, userId: string, user: StoredUser) {
  const { docs } = await database.allNotifications.where('actorId', '==', userId).select().get();
  await writeInBatches(database.firestore, docs, (batch, { ref }) =>
    batch.update(ref, { actorProfile: getLimitedProfile(user) }),
  );
}

function queryActiveConversations(database: Database): Query {
  return database.conversations.where('status', '==', 'active');
}

export function copyProfileToPartner(database: Database, userId: string, partnerId: string) {
  const queries = [queryActiveConversations(database), database.friendships].map(query =>
    query.where(FieldPath.documentId(), '==', getPairId(userId, partnerId)),
  );
  return copyProfile(database, userId, queries);
}

export async function propagateProfileChange(
  { database }: ServiceContext,
  userId: string,
  { before, after }: { before: StoredUser; after: StoredUser },
): Promise<void> {
  if (before.displayName !== after.displayName || !isDeepStrictEqual(before.avatar, after.avatar)) {
    await copyProfile(database, userId, [queryActiveConversations(database), database.friendships]);
    if (!before.avatar) await copyProfileToNotifications(database, userId, after);
  } else if (before.mood !== after.mood) {
    await copyProfile(database, userId, [queryActiveConversations(database)]);
  }
}
