import { AppError, DAILY_LIMITS, type ErrorCode } from '@poppet/core';
import {
  FieldValue,
  type Timestamp,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import type { RateLimitDocument } from '../database/documents';
import { retryOnConflict, upsertIfUnchanged } from '../database/writeConflicts';
import { getCalendarDay } from './calendarDays';
import type { ServiceContext } from './context';

type QuotaName = keyof typeof DAILY_LIMITS;

interface QuotaUsage {
  userId: string;
  quotaName: QuotaName;
  amount?: number;
}

const LIMIT_ERROR_CODES: Record<QuotaName, ErrorCode> = {
  photoUploads: 'photo_limit_reached',
  voiceUploads: 'voice_limit_reached',
  messageSearches: 'search_limit_reached',
  inviteEmails: 'invite_limit_reached',
  inviteLinks: 'invite_link_limit_reached',
  unknownInviteCodes: 'invite_code_limit_reached',
  clipExports: 'export_limit_reached',
  friendRequests: 'friend_request_limit_reached',
  reports: 'report_limit_reached',
  searches: 'search_limit_reached',
  errorReports: 'too_many_attempts',
  contactEmails: 'contact_limit_reached',
  nameChecks: 'name_check_limit_reached',
  nameChanges: 'name_change_limit_reached',
  avatarChanges: 'avatar_change_limit_reached',
  matchSearches: 'match_limit_reached',
};

function getQuotaRef(database: Database, { userId, quotaName }: QuotaUsage) {
  return database.rateLimits.doc(`${userId}_${quotaName}`);
}

/** Returns the quota document after `usage`, and throws if that exceeds the limit. */
function addUsage(
  quota: RateLimitDocument | undefined,
  usage: QuotaUsage,
  now: Timestamp,
): RateLimitDocument {
  const { userId, quotaName, amount = 1 } = usage;
  const day = getCalendarDay(now, 'UTC');
  const usedCount = (quota?.day === day ? quota.usedCount : 0) + amount;
  if (usedCount > DAILY_LIMITS[quotaName]) {
    throw new AppError(
      LIMIT_ERROR_CODES[quotaName],
      `${quotaName} count ${usedCount} exceeds the daily limit ${DAILY_LIMITS[quotaName]}`,
    );
  }
  return { userId, day, usedCount };
}

/** Throws what `consumeQuota` would throw, and consumes nothing. */
export async function assertQuotaAvailable(
  { database, getTime }: ServiceContext,
  usage: QuotaUsage,
): Promise<void> {
  addUsage((await getQuotaRef(database, usage).get()).data(), usage, getTime());
}

/** Reads and then writes, so the call goes between the reads and the writes of `transaction`. */
export async function consumeQuotaInTransaction(
  { database, getTime }: ServiceContext,
  transaction: Transaction,
  usage: QuotaUsage,
): Promise<void> {
  const quotaRef = getQuotaRef(database, usage);
  const quota = (await transaction.get(quotaRef)).data();
  transaction.set(quotaRef, addUsage(quota, usage, getTime()));
}

export function consumeQuota(
  { database, getTime }: ServiceContext,
  usage: QuotaUsage,
): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await getQuotaRef(database, usage).get();
    const batch = database.firestore.batch();
    upsertIfUnchanged(batch, snapshot, addUsage(snapshot.data(), usage, getTime()));
    await batch.commit();
  });
}

export function refundQuota(database: Database, batch: WriteBatch, usage: QuotaUsage): void {
  const { amount = 1 } = usage;
  batch.update(getQuotaRef(database, usage), { usedCount: FieldValue.increment(-amount) });
}
