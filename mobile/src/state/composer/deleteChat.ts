import { chatSettingsChanged } from '../chatSettings/chatSettingsChangesSlice';
import type { AppThunk } from '../store';
import { selectSentEvents } from '../timeline/timelineSelectors';
import { composerModeChanged } from './composerModesSlice';
import { draftChanged } from './draftsSlice';
import { discardVoiceDraft } from './voiceThunks';

/**
 * Hides the events up to the newest one that this device has received. Later events stay visible.
 */
export function deleteChatForUser(conversationId: string): AppThunk {
  return async (dispatch, getState) => {
    const clearedUntil = Math.max(
      getState().conversations.entities[conversationId]?.lastEventAt ?? 0,
      selectSentEvents(getState(), conversationId)[0]?.createdAt ?? 0,
    );
    dispatch(
      chatSettingsChanged({ conversationId, clearedUntil, isPinned: false, isArchived: false }),
    );
    dispatch(draftChanged({ conversationId, text: '' }));
    dispatch(composerModeChanged({ conversationId, mode: null }));
    await dispatch(discardVoiceDraft(conversationId));
  };
}
