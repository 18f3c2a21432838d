import type { DailyActivityDocument, EndpointResponse } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface RewardsState {
  /** Today by the server's clock, or null until `dailyLogin` has answered. */
  day: string | null;
  nextRewardAt: number | null;
  /** Coins of a daily reward that the app has not shown yet. */
  uncelebratedCoins: number;
  todayEventCount: number;
  /**
   * The status becomes `unannounced` only from `pending`, so a reward of an earlier session is not
   * shown.
   */
  streakStatus: 'unknown' | 'pending' | 'unannounced' | 'announced';
}

const initialState: RewardsState = {
  day: null,
  nextRewardAt: null,
  uncelebratedCoins: 0,
  todayEventCount: 0,
  streakStatus: 'unknown',
};

export const rewardsSlice = createSlice({
  name: 'rewards',
  initialState,
  reducers: {
    dailyLoginSucceeded(state, { payload }: PayloadAction<EndpointResponse<'dailyLogin'>>) {
      if (payload.day !== state.day) state.todayEventCount = 0;
      state.day = payload.day;
      state.nextRewardAt = payload.nextRewardAt;
      state.uncelebratedCoins += payload.awardedCoins;
    },
    dailyRewardCelebrated(state) {
      state.uncelebratedCoins = 0;
    },
    dailyActivityReceived(state, { payload }: PayloadAction<DailyActivityDocument | null>) {
      state.todayEventCount = payload?.eventCount ?? 0;
      if (!payload?.isRewarded) state.streakStatus = 'pending';
      else if (state.streakStatus === 'pending') state.streakStatus = 'unannounced';
    },
    streakRewardAnnounced(state) {
      state.streakStatus = 'announced';
    },
  },
  selectors: {
    selectRewardDay: state => state.day,
    selectNextRewardAt: state => state.nextRewardAt,
    selectUncelebratedCoins: state => state.uncelebratedCoins,
    selectIsStreakUnannounced: state => state.streakStatus === 'unannounced',
    selectTodayEventCount: state => state.todayEventCount,
  },
});

export const {
  dailyActivityReceived,
  dailyLoginSucceeded,
  dailyRewardCelebrated,
  streakRewardAnnounced,
} = rewardsSlice.actions;

export const {
  selectIsStreakUnannounced,
  selectNextRewardAt,
  selectRewardDay,
  selectTodayEventCount,
  selectUncelebratedCoins,
} = rewardsSlice.selectors;
