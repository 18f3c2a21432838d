import { act, screen } from '@testing-library/react-native';
import { buildConversation, CONVERSATION_ID, USER_ID } from '../../../state/testing/documents';
import { flushPromises } from '../../../state/testing/flushPromises';
import { enterText } from '../../../testing/controls';
import { renderScreen } from '../../../testing/renderScreen';

/** Events up to this time are read, and do not play when the chat opens. */
export const READ_UNTIL = 1000;

/** `conversation` holds fields of `buildConversation`. The other options go to `renderScreen`. */
export async function renderChat({ conversation, ...options } = {}) {
  const session = await renderScreen({
    route: { name: 'Chat', params: { conversationId: CONVERSATION_ID } },
    conversations: [buildConversation({ lastReadAt: { [USER_ID]: READ_UNTIL }, ...conversation })],
    ...options,
  });
  await act(flushPromises);
  return session;
}

export function receiveEvent({ backend }, event) {
  return act(async () => backend.addEvent(event));
}

export function typeMessage(text) {
  return enterText('Message', text);
}

export function getScene(label) {
  return screen.getByRole('img', { name: label });
}
