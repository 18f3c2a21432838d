import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { friendApi } from '../friends/friendRequests';
import type { StartListening } from '../store';

interface AnnouncementsState {
  hasSignUpCoinsCard: boolean;
  /** The user has sent an invite or searched for a match. */
  hasSoughtPartner: boolean;
  /** The last celebrated count of days together, by conversation id. */
  celebratedDayCounts: Record<string, number>;
}

const initialState: AnnouncementsState = {
  hasSignUpCoinsCard: false,
  hasSoughtPartner: false,
  celebratedDayCounts: {},
};

/** Tracks the cards and celebrations that this device shows only once. */
export const announcementsSlice = createSlice({
  name: 'announcements',
  initialState,
  reducers: {
    firstAvatarSaved(state) {
      state.hasSignUpCoinsCard = true;
    },
    signUpCoinsCardClosed(state) {
      state.hasSignUpCoinsCard = false;
    },
    partnerSought(state) {
      state.hasSoughtPartner = true;
    },
    milestoneCelebrated(
      state,
      { payload }: PayloadAction<{ conversationId: string; dayCount: number }>,
    ) {
      state.celebratedDayCounts[payload.conversationId] = payload.dayCount;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(friendApi.endpoints.sendInvite.matchFulfilled, state => {
      state.hasSoughtPartner = true;
    }),
});

export const { milestoneCelebrated, partnerSought, signUpCoinsCardClosed } =
  announcementsSlice.actions;

export function addFirstAvatarListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, { user }, previousState) =>
      previousState.user.document?.avatar === null && Boolean(user.document?.avatar),
    effect: (_action, { dispatch }) => {
      dispatch(announcementsSlice.actions.firstAvatarSaved());
    },
  });
}
