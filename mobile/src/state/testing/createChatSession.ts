import { draftChanged } from '../composer/draftsSlice';
import { sendDraft } from '../composer/sendThunks';
import { chatOpened } from '../sync/timelineActions';
import { selectTimelineEvents } from '../timeline/timelineSelectors';
import { createTestSession } from './createTestSession';
import { buildConversation, CONVERSATION_ID } from './documents';

/** Starts a session in which the conversation CONVERSATION_ID is open. */
export async function createChatSession(options = {}) {
  const session = await createTestSession({ conversations: [buildConversation()], ...options });
  await session.dispatch(chatOpened(CONVERSATION_ID));
  return { ...session, writes: session.services.firebaseClient.writes };
}

export function sendText(session, text, conversationId = CONVERSATION_ID) {
  session.store.dispatch(draftChanged({ conversationId, text }));
  return session.dispatch(sendDraft(conversationId));
}

export function getTimeline(session) {
  return session.select(selectTimelineEvents, CONVERSATION_ID);
}

/** Returns "body: status" for each event, oldest first. */
export function describeTimeline(session) {
  return getTimeline(session)
    .map(({ body, type, delivery }) => `${body ?? type}: ${delivery.status}`)
    .reverse();
}

export function getServerBodies({ backend }) {
  return backend.data.events.map(({ body, type }) => body ?? type);
}
