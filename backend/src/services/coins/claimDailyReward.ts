import { DAILY_LOGIN_COINS, type EndpointRequest, type EndpointResponse } from '@poppet/core';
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
  const userRef = context.database.users.doc(userId);

  return context.database.firestore.runTransaction(async transaction => {
    const user = requireCaller(await transaction.get(userRef));
    // The comparison is strict, so that a change of time zone cannot pay a day twice.
    const isDue = day > user.lastDailyRewardDay;
    const lastDailyRewardDay = isDue ? day : user.lastDailyRewardDay;

    transaction.update(userRef, { timeZone, lastDailyRewardDay, lastActiveAt: now });
    if (isDue) {
      addLedgerEntry(context, transaction, {
        userId,
        delta: DAILY_LOGIN_COINS,
        reason: 'daily_login',
        refId: day,
      });
    }
    return {
      awardedCoins: isDue ? DAILY_LOGIN_COINS : 0,
      day,
      nextRewardAt: getNextDayStartMs(lastDailyRewardDay, timeZone),
      remainingDayMs: getNextDayStartMs(day, timeZone) - now.toMillis(),
    };
  });
}
