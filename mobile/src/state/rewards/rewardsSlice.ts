import type { DailyActivityDocument, EndpointResponse } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userReceived } from '../user/userSlice';

interface RewardsState {
  /** Today by the server's clock, or null until `dailyLogin` has answered. */
  day: string | null;
  nextRewardAt: number | null;
  /** Coins of a daily reward that the app has not shown yet. */
  uncelebratedCoins: number;
  todayEventCount: number;
  /** Null until the first user document, whose streak reward is from an earlier session. */
  streak: { rewardDay: string | undefined; isUnannounced: boolean } | null;
}

const initialState: RewardsState = {
  day: null,
  nextRewardAt: null,
  uncelebratedCoins: 0,
  todayEventCount: 0,
  streak: null,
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
    },
    streakRewardAnnounced(state) {
      if (state.streak) state.streak.isUnannounced = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(userReceived, (state, { payload: user }) => {
      if (!user) return;
      const rewardDay = user.lastStreakRewardDay;
      if (state.streak && state.streak.rewardDay === rewardDay) return;
      state.streak = { rewardDay, isUnannounced: state.streak !== null };
    }),
  selectors: {
    selectRewardDay: state => state.day,
    selectNextRewardAt: state => state.nextRewardAt,
    selectUncelebratedCoins: state => state.uncelebratedCoins,
    selectIsStreakUnannounced: state => state.streak?.isUnannounced === true,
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
