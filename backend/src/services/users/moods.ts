import type { EndpointRequest } from '@poppet/core';
import type { Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import { retryOnConflict } from '../../database/writeConflicts';
import { assertItemsOwned, requireItemOfKind } from '../catalog/ownership';
import type { ServiceContext } from '../context';
import { findActiveUser, requireCaller } from './users';

interface MoodChange {
  mood: string | null;
  moodUpdatedAt: Timestamp;
}

/** Triggers run in any order, so a change older than the stored mood is ignored. */
export function applyMoodIfNewer(
  database: Database,
  userId: string,
  change: MoodChange,
): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await database.users.doc(userId).get();
    const user = findActiveUser(snapshot);
    if (!user || (user.moodUpdatedAt && user.moodUpdatedAt >= change.moodUpdatedAt)) return;
    await snapshot.ref.update({ ...change }, { lastUpdateTime: snapshot.updateTime });
  });
}

export async function setMood(
  { database, getTime }: ServiceContext,
  userId: string,
  { itemId }: EndpointRequest<'setMood'>,
): Promise<void> {
  const userRef = database.users.doc(userId);
  requireCaller(await userRef.get());
  if (itemId !== null) {
    await assertItemsOwned(database, userId, [requireItemOfKind('mood', itemId)]);
  }
  await userRef.update({ mood: itemId, moodUpdatedAt: getTime() });
}
