import { getPairId, type LimitedProfile } from '@poppet/core';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { writeInBatches } from '../../database/batches';
import type { Database } from '../../database/database';
import type { StoredUser } from '../../database/documents';
import { withUpdateTime } from '../../database/updateTime';
import { retryOnConflict } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';
import { anonymizeConversations } from '../conversations/anonymizeConversations';
import { findActiveUser, getLimitedProfile } from '../users/users';

interface CopyLocations {
  /** Conversations and friendships. */
  pairQueries: Query[];
  /** Updated only for the partners in the results of `pairQueries`. */
  notifications?: Query;
}

async function findProfile(database: Database, userId: string) {
  const user = findActiveUser(await database.users.doc(userId).get());
  return user && getLimitedProfile(user);
}

function getCopyPath(userId: string): string {
  return `memberProfiles.${userId}`;
}

/** Returns the results of `queries` that `userId` shares with a user who may see their profile. */
async function findSharedDocuments(database: Database, userId: string, queries: Query[]) {
  const [blocks, ...results] = await Promise.all([
    database.userBlocks.where('blockerId', '==', userId).get(),
    ...queries.map(query =>
      query
        .where('memberIds', 'array-contains', userId)
        .select(getCopyPath(userId), 'hiddenMemberId')
        .get(),
    ),
  ]);
  const blockedPairIds = new Set(
    blocks.docs.map(block => getPairId(userId, block.data().blockedId)),
  );
  return results
    .flatMap(result => result.docs)
    .filter(
      document => !blockedPairIds.has(document.id) && document.get('hiddenMemberId') !== userId,
    );
}

/** Skips current copies, so the late triggers of a burst of changes write nothing. */
async function writeOutdatedCopies(
  database: Database,
  { userId, profile }: { userId: string; profile: LimitedProfile },
  { pairQueries, notifications }: CopyLocations,
) {
  const copyPath = getCopyPath(userId);
  const documents = await findSharedDocuments(database, userId, pairQueries);
  await writeInBatches(
    database.firestore,
    documents.filter(document => !isDeepStrictEqual(document.get(copyPath), profile)),
    (batch, { ref }) => batch.update(ref, withUpdateTime({ [copyPath]: profile })),
  );
  if (!notifications) return;

  const partnerIds = new Set(documents.flatMap(({ id }) => id.split('_')));
  const { docs } = await notifications.where('actorId', '==', userId).select('actorProfile').get();
  await writeInBatches(
    database.firestore,
    docs.filter(
      notification =>
        partnerIds.has(notification.ref.parent.parent?.id ?? '') &&
        !isDeepStrictEqual(notification.get('actorProfile'), profile),
    ),
    (batch, { ref }) => batch.update(ref, { actorProfile: profile }),
  );
}

/**
 * Writes the current profile to `locations`. A concurrent run can hold an older profile, so each
 * run repeats until the profile is the one that it wrote.
 */
async function copyProfile(database: Database, userId: string, locations: CopyLocations) {
  let writtenProfile: LimitedProfile | undefined;
  let profile = await findProfile(database, userId);
  while (profile && !isDeepStrictEqual(profile, writtenProfile)) {
    const change = { userId, profile };
    await retryOnConflict(() => writeOutdatedCopies(database, change, locations));
    writtenProfile = profile;
    profile = await findProfile(database, userId);
  }
  if (writtenProfile && !profile) await anonymizeConversations(database, userId);
}

function queryActiveConversations(database: Database): Query {
  return database.conversations.where('status', '==', 'active');
}

export function copyProfileToPartner(database: Database, userId: string, partnerId: string) {
  return copyProfile(database, userId, {
    pairQueries: [queryActiveConversations(database), database.friendships].map(query =>
      query.where(FieldPath.documentId(), '==', getPairId(userId, partnerId)),
    ),
    notifications: database.getNotifications(partnerId),
  });
}

function copyProfileToAllPartners(database: Database, userId: string) {
  return copyProfile(database, userId, {
    pairQueries: [queryActiveConversations(database), database.friendships],
    notifications: database.allNotifications,
  });
}

export async function propagateProfileChange(
  { database }: ServiceContext,
  userId: string,
  { before, after }: { before: StoredUser; after: StoredUser },
): Promise<void> {
  if (before.displayName !== after.displayName || !isDeepStrictEqual(before.avatar, after.avatar)) {
    await copyProfileToAllPartners(database, userId);
  } else if (before.mood !== after.mood) {
    await copyProfile(database, userId, { pairQueries: [queryActiveConversations(database)] });
  }
}
