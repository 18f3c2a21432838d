import type { NotificationSettings } from '@poppet/core';
import { requireConnection } from '../session/requireConnection';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';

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
