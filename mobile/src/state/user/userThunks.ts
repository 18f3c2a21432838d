import type { NotificationSettings, PrivacySettings } from '@poppet/core';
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

export function setPrivacySetting(name: keyof PrivacySettings, isShared: boolean): AppThunk {
  return async (_dispatch, getState, { firebaseClient: { writes } }) => {
    requireConnection(getState());
    await writes.setPrivacySetting(selectUserId(getState()), name, isShared);
  };
}
