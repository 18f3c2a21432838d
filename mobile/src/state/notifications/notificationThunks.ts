import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';

/** Never rejects: the listener reports the write at once, and the SDK sends it after a reconnect. */
export function markNotificationsRead(notificationIds: string[]): AppThunk {
  return async (_dispatch, getState, { errorReporter, firebaseClient: { writes } }) => {
    if (notificationIds.length === 0) return;
    const userId = selectUserId(getState());
    await writes
      .markNotificationsRead(userId, notificationIds)
      .catch((error: unknown) => errorReporter.reportError('markNotificationsRead', error));
  };
}
