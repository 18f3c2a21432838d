import {
  getDailyActivityId,
  STREAK_COINS,
  STREAK_EVENT_COUNT,
  type DailyActivityDocument,
} from '@poppet/core';
import { FieldValue, type Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import type { Database } from '../../database/database';
import { commitUnlessDuplicate } from '../../database/writeConflicts';
import { getCalendarDay } from '../calendarDays';
import type { ServiceContext } from '../context';
import type { User } from '../users/users';
import { addLedgerEntry } from './ledger';

export type StreakKey = Pick<DailyActivityDocument, 'userId' | 'day'>;

function getActivityRef(database: Database, { userId, day }: StreakKey) {
  return database.dailyActivity.doc(getDailyActivityId(userId, day));
}

function isRewardDue(activity: DailyActivityDocument | undefined): boolean {
  return (
    activity !== undefined && activity.eventCount >= STREAK_EVENT_COUNT && !activity.isRewarded
  );
}

/** Returns the streak of the user's day at `time`, or null if its reward is paid. */
export function findUnrewardedStreak(user: User, time: Timestamp): StreakKey | null {
  const day = getCalendarDay(time, user.timeZone);
  return day === user.lastStreakRewardDay ? null : { userId: user.id, day };
}

export function incrementStreak(database: Database, batch: WriteBatch, key: StreakKey): void {
  const changes = { ...key, eventCount: FieldValue.increment(1) };
  batch.set(getActivityRef(database, key), changes, { merge: true });
}

export async function rewardStreakIfDue(context: ServiceContext, key: StreakKey): Promise<void> {
  const { database } = context;
  const activityRef = getActivityRef(database, key);
  if (!isRewardDue((await activityRef.get()).data())) return;

  const batch = database.firestore.batch();
  addLedgerEntry(
    context,
    batch,
    { userId: key.userId, delta: STREAK_COINS, reason: 'message_streak', refId: key.day },
    database.coinLedger.doc(`${key.userId}_streak_${key.day}`),
  );
  batch.update(activityRef, { isRewarded: true });
  batch.update(database.users.doc(key.userId), { lastStreakRewardDay: key.day });
  await commitUnlessDuplicate(batch);
}
