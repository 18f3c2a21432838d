import { DAILY_LOGIN_COINS, type EndpointRequest, type EndpointResponse } from '@poppet/core';
import { retryOnConflict, upsertIfUnchanged } from '../../database/writeConflicts';
import { getCalendarDay, getNextDayStartMs } from '../calendarDays';
import type { ServiceContext } from '../context';
import { requireCaller } from '../users/users';
import { addLedgerEntry } from './ledger';

export function claimDailyReward(
  context: ServiceContext,
  userId: string,
  { timeZone }: EndpointRequest<'dailyLogin'>,
): Promise<EndpointResponse<'dailyLogin'>> {
  const now = context.getTime();
  const day = getCalendarDay(now, timeZone);

  return retryOnConflict(async () => {
    const snapshot = await context.database.users.doc(userId).get();
    const user = requireCaller(snapshot);
    // The comparison is strict, so that a change of time zone cannot pay a day twice.
    const isDue = day > user.lastDailyRewardDay;
    const lastDailyRewardDay = isDue ? day : user.lastDailyRewardDay;

    const batch = context.database.firestore.batch();
    upsertIfUnchanged(batch, snapshot, { timeZone, lastDailyRewardDay, lastActiveAt: now });
    if (isDue) {
      addLedgerEntry(context, batch, {
        userId,
        delta: DAILY_LOGIN_COINS,
        reason: 'daily_login',
        refId: day,
      });
    }
    await batch.commit();
    return {
      awardedCoins: isDue ? DAILY_LOGIN_COINS : 0,
      day,
      nextRewardAt: getNextDayStartMs(lastDailyRewardDay, timeZone),
      remainingDayMs: getNextDayStartMs(day, timeZone) - now.toMillis(),
    };
  });
}
