import { eventQueued } from '../outbox/outboxSlice';
import { selectCanSendRequests, selectUserId } from '../session/sessionSlice';
import type { StartListening } from '../store';
import { partnerTyped, partnerTypingExpired } from '../timeline/openChatSlice';
import { draftChanged } from './draftsSlice';

const WRITE_INTERVAL_MS = 3000;
// Counted from the arrival of a write, so that the clocks of the two devices need not agree.
const EXPIRY_MS = 5000;

export function addTypingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: draftChanged,
    effect: async ({ payload: { conversationId, text } }, api) => {
      const state = api.getState();
      if (text.trim() === '' || !selectCanSendRequests(state)) return;
      if (state.user.document?.privacySettings?.sharesSeenAndTyping === false) return;

      const { writes } = api.extra.firebaseClient;
      writes
        .reportTyping(conversationId, selectUserId(state))
        .catch((error: unknown) => api.extra.errorReporter.reportError('reportTyping', error));
      api.unsubscribe();
      // An event clears the partner's indicator, so the next keystroke must write again.
      await api.take(eventQueued.match, WRITE_INTERVAL_MS);
      api.subscribe();
    },
  });

  startListening({
    actionCreator: partnerTyped,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(EXPIRY_MS);
      dispatch(partnerTypingExpired());
    },
  });
}
