import type { NotificationSettings } from '@poppet/core';
import { requireConnection } from '../session/requireConnection';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { moodRequested, moodRequestEnded } from './pendingMoodSlice';
import { selectUser } from './userSlice';

/** Sets or clears the mood without an event in any conversation. */
export function setOwnMood(itemId: string | null): AppThunk {
  return async (dispatch, getState, { firebaseClient }) => {
    requireConnection(getState());
    dispatch(moodRequested(itemId));
    try {
      await firebaseClient.callEndpoint('setMood', { itemId });
    } catch (error) {
      dispatch(moodRequestEnded(itemId));
      throw error;
    }
    if (selectUser(getState()).mood === itemId) dispatch(moodRequestEnded(itemId));
  };
}

// The user listener reports the two writes below at once, and reverts one that the server refuses.

export function setNotificationSetting(
  name: keyof NotificationSettings,
  isEnabled: boolean,
): AppThunk {
  return async (_dispatch, getState, { firebaseClient: { writes } }) => {
    requireConnection(getState());
    await writes.setNotificationSetting(selectUserId(getState()), name, isEnabled);
  };
}

export function setChatMuted(conversationId: string, isMuted: boolean): AppThunk {
  return async (_dispatch, getState, { firebaseClient: { writes } }) => {
    requireConnection(getState());
    await writes.setConversationMuted(selectUserId(getState()), conversationId, isMuted);
  };
}
