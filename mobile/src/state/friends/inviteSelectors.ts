import { MAX_REWARDED_INVITE_COUNT } from '@poppet/core';
import { selectAuthUser } from '../session/sessionSlice';
import type { RootState } from '../store';
import { selectUser } from '../user/userSlice';

export function selectHasInviteRewardsLeft(state: RootState): boolean {
  return selectUser(state).rewardedInviteCount < MAX_REWARDED_INVITE_COUNT;
}

/** Auth has the current address, but the saved user document is available first. */
export function selectOwnEmail(state: RootState): string {
  return selectAuthUser(state)?.email ?? selectUser(state).email;
}
