import { type EndpointRequest, AppError, MAX_MOOD_CHANGES_PER_DAY } from '@poppet/core';
import { Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import { retryOnConflict } from '../../database/writeConflicts';
import { getCalendarDay, getNextDayStartMs } from '../calendarDays';
import { assertItemsOwned, requireItemOfKind } from '../catalog/ownership';
import type { ServiceContext } from '../context';
import { updateCaller } from './updateCaller';
import { findActiveUser, type User } from './users';

interface MoodChange {
  mood: string | null;
  moodUpdatedAt: Timestamp;
}

function getMoodChangeCount({ moodQuota }: User, time: Timestamp): number {
  return moodQuota && time < moodQuota.resetsAt ? moodQuota.usedCount : 0;
}

function incrementMoodQuota(user: User, time: Timestamp): User['moodQuota'] {
  const resetsAtMs = getNextDayStartMs(getCalendarDay(time, 'UTC'), 'UTC');
  return {
    usedCount: getMoodChangeCount(user, time) + 1,
    resetsAt: Timestamp.fromMillis(resetsAtMs),
  };
}

/** The check that the rules make for a mood event. */
export function assertMoodQuotaLeft(user: User, time: Timestamp): void {
  if (getMoodChangeCount(user, time) >= MAX_MOOD_CHANGES_PER_DAY) {
    throw new AppError(
      'mood_change_limit_reached',
      `user ${user.id} made ${MAX_MOOD_CHANGES_PER_DAY} mood changes today`,
    );
  }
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
    const moodQuota = incrementMoodQuota(user, change.moodUpdatedAt);
    await snapshot.ref.update({ ...change, moodQuota }, { lastUpdateTime: snapshot.updateTime });
  });
}

export async function setMood(
  { database, getTime }: ServiceContext,
  userId: string,
  { itemId }: EndpointRequest<'setMood'>,
): Promise<void> {
  await updateCaller(database, userId, async user => {
    if (itemId !== null) {
      await assertItemsOwned(database, userId, [requireItemOfKind('mood', itemId)]);
    }
    const now = getTime();
    assertMoodQuotaLeft(user, now);
    return { mood: itemId, moodUpdatedAt: now, moodQuota: incrementMoodQuota(user, now) };
  });
}
