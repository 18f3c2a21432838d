import { STREAK_COINS } from '@poppet/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const MINUTES_PER_HOUR = 60;

export function formatCoins(amount: number): string {
  return amount === 1 ? '1 coin' : `${amount} coins`;
}

export function getStreakText(remainingEventCount: number): string {
  if (remainingEventCount === 0) return `You earned today's +${STREAK_COINS} for chatting`;
  const noun = remainingEventCount === 1 ? 'message' : 'messages';
  return `Send ${remainingEventCount} more ${noun} today for +${STREAK_COINS}`;
}

/** `nextRewardAt` is null until the server has answered. */
export function getNextRewardText(nextRewardAt: number | null, currentTime: number): string {
  if (nextRewardAt === null) return 'Open Poppet once a day';
  if (nextRewardAt <= currentTime) return 'Ready when you are online';

  const minuteCount = differenceInMinutes(nextRewardAt, currentTime, { roundingMethod: 'ceil' });
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const hourText = hourCount > 0 ? `${hourCount}h ` : '';
  return `Next reward in ${hourText}${minuteCount % MINUTES_PER_HOUR}m`;
}
