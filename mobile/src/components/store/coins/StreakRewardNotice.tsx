import { STREAK_COINS, STREAK_EVENT_COUNT } from '@poppet/core';
import { useEffect } from 'react';
import { useToast } from '../../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  selectIsStreakUnannounced,
  streakRewardAnnounced,
} from '../../../state/rewards/rewardsSlice';

/** Shows a toast when the day's streak reward is paid, on whichever screen is open. */
export function StreakRewardNotice() {
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const isUnannounced = useAppSelector(selectIsStreakUnannounced);

  useEffect(() => {
    if (!isUnannounced) return;
    showSuccess(`+${STREAK_COINS} coins for ${STREAK_EVENT_COUNT} messages today`);
    dispatch(streakRewardAnnounced());
  }, [dispatch, isUnannounced, showSuccess]);

  return null;
}
