import { MAX_REWARDED_INVITE_COUNT, STREAK_EVENT_COUNT } from '@poppet/core';
import type { RootState } from '../store';
import { selectUser } from '../user/userSlice';
import { selectTodayEventCount } from './rewardsSlice';

export function selectCoinBalance(state: RootState): number {
  return selectUser(state).coins;
}

/** Returns how many more events earn today's streak reward. */
export function selectRemainingEventCount(state: RootState): number {
  return Math.max(0, STREAK_EVENT_COUNT - selectTodayEventCount(state));
}

/** Returns how many more invitees earn a reward. */
export function selectRemainingInviteCount(state: RootState): number {
  return MAX_REWARDED_INVITE_COUNT - selectUser(state).rewardedInviteCount;
}

export function selectHasInviteRewardsLeft(state: RootState): boolean {
  return selectRemainingInviteCount(state) > 0;
}
