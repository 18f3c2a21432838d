import type { PushDevice } from '@poppet/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AuthUser } from '../../api/firebaseClient';

interface SessionState {
  userId: string;
  /** Null until Firebase Auth confirms `userId`, which a cold start reads from storage. */
  authUser: AuthUser | null;
  isOnline: boolean;
  isForeground: boolean;
  pushToken: PushDevice | null;
}

export function createSessionState(userId: string): SessionState {
  return { userId, authUser: null, isOnline: true, isForeground: true, pushToken: null };
}

function canSendRequests(session: SessionState): boolean {
  return session.isOnline && session.authUser !== null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: createSessionState(''),
  reducers: {
    authUserChanged(state, { payload: authUser }: PayloadAction<AuthUser | null>) {
      state.authUser = authUser?.userId === state.userId ? authUser : null;
    },
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }: PayloadAction<boolean>) {
      state.isForeground = isForeground;
    },
    pushTokenReceived(state, { payload: pushToken }: PayloadAction<PushDevice>) {
      state.pushToken = pushToken;
    },
  },
  selectors: {
    selectUserId: session => session.userId,
    selectAuthUser: session => session.authUser,
    selectIsOnline: session => session.isOnline,
    selectIsForeground: session => session.isForeground,
    selectPushToken: session => session.pushToken,
    selectCanSendRequests: canSendRequests,
    /** True while the app is in the foreground and can send requests. */
    selectIsActive: session => session.isForeground && canSendRequests(session),
  },
});

export const { authUserChanged, connectivityChanged, foregroundChanged, pushTokenReceived } =
  sessionSlice.actions;

export const {
  selectAuthUser,
  selectCanSendRequests,
  selectIsActive,
  selectIsForeground,
  selectIsOnline,
  selectPushToken,
  selectUserId,
} = sessionSlice.selectors;
