import { AppError, MATCH_TIMEOUT_MS, type EndpointRequest } from '@poppet/core';
import { Timestamp } from 'firebase-admin/firestore';
import { writeInBatches } from '../../database/batches';
import { retryOnConflict } from '../../database/writeConflicts';
import type { ServiceContext } from '../context';
import { notifyUser } from '../notifications/notifyUser';
import { consumeQuota } from '../quotas';
import { requireCaller, type User } from '../users/users';
import { orderCandidates } from './orderCandidates';
import { pairUsers } from './pairUsers';

function getExpiryCutoff({ getTime }: ServiceContext): Timestamp {
  return Timestamp.fromMillis(getTime().toMillis() - MATCH_TIMEOUT_MS);
}

/** Every caller enqueues before this query, so of any two waiting users one finds the other. */
async function pairWithCandidate(
  context: ServiceContext,
  userId: string,
): Promise<[User, User] | null> {
  const { docs } = await context.database.matchQueue
    .where('status', '==', 'waiting')
    .where('enqueuedAt', '>', getExpiryCutoff(context))
    .orderBy('enqueuedAt')
    .get();
  const queue = docs.map(entry => ({
    userId: entry.id,
    enqueuedAtMs: entry.data().enqueuedAt.toMillis(),
  }));

  for (const candidateId of orderCandidates(queue, userId)) {
    const result = await pairUsers(context, userId, candidateId);
    if (result.status === 'paired') return result.members;
    if (result.status === 'caller_unavailable') break;
  }
  return null;
}

export async function joinMatchQueue(
  context: ServiceContext,
  userId: string,
  { requestId }: EndpointRequest<'joinMatchQueue'>,
): Promise<void> {
  const { database } = context;
  const entryRef = database.matchQueue.doc(userId);
  const [user, entry] = await Promise.all([database.users.doc(userId).get(), entryRef.get()]);
  if (requireCaller(user).privateOnly) {
    throw new AppError('private_mode_enabled', `privateOnly is true for user ${userId}`);
  }
  if (entry.data()?.requestId !== requestId) {
    await consumeQuota(context, { userId, quotaName: 'matchSearches' });
    await entryRef.set({ userId, requestId, status: 'waiting', enqueuedAt: context.getTime() });
  }

  const members = await pairWithCandidate(context, userId);
  if (!members) return;
  const [caller, partner] = members;
  await Promise.all([
    notifyUser(context, { type: 'match', recipient: caller, actor: partner }),
    notifyUser(context, { type: 'match', recipient: partner, actor: caller }),
  ]);
}

export async function leaveMatchQueue({ database }: ServiceContext, userId: string): Promise<void> {
  await database.matchQueue.doc(userId).delete();
}

export function expireMatchQueue(context: ServiceContext): Promise<void> {
  const { firestore, matchQueue } = context.database;
  return retryOnConflict(async () => {
    const { docs } = await matchQueue.where('enqueuedAt', '<=', getExpiryCutoff(context)).get();
    // The precondition keeps the entry of a user who joins again after the query.
    await writeInBatches(firestore, docs, (batch, { ref, updateTime }) =>
      batch.delete(ref, { lastUpdateTime: updateTime }),
    );
  });
}
