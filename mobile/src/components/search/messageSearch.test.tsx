import { AppError } from '@poppet/core';
import { act, screen } from '@testing-library/react-native';
import { unsendEvent } from '../../state/composer/changeThunks';
import { buildEvent, CONVERSATION_ID } from '../../state/testing/documents';
import { flushPromises } from '../../state/testing/flushPromises';
import { enterText, getButton, pressButton } from '../../testing/controls';
import { advanceTime, installFakeTimers } from '../../testing/fakeTimers';
import { renderChat } from '../chat/testing/renderChat';

beforeEach(installFakeTimers);

const SAVED_EVENT = buildEvent({ clientId: 'saved', body: 'The Door is open' });
const OLD_MESSAGE = { ...SAVED_EVENT, clientId: 'old', body: 'door code 4821', createdAt: 1 };

async function renderSearch(messages, options?) {
  const responses = { searchMessages: { messages, nextCursor: null } };
  const session = await renderChat({ events: [SAVED_EVENT], responses, ...options });
  await pressButton('Search this chat');
  return session;
}

async function runSearch(text, label = 'Search messages') {
  await enterText(label, text);
  await advanceTime(300);
  await act(flushPromises);
  await advanceTime(100);
}

function getResultLabels() {
  const rows = screen.queryAllByRole('button', { name: /^Message, / });
  return rows.map(({ props }) => props.accessibilityLabel.split(', ')[2]);
}

it('sends one debounced request, and lists its results', async () => {
  const { backend } = await renderSearch([OLD_MESSAGE]);
  await enterText('Search messages', 'doo');

  await runSearch(' door ');

  expect(backend.endpoints.searchMessages.mock.calls).toEqual([
    [{ query: 'door', conversationId: CONVERSATION_ID, cursor: null }],
  ]);
  expect(getResultLabels()).toEqual(['door code 4821']);
});

it('excludes the messages that "Delete for me" hides', async () => {
  const newMessage = { ...OLD_MESSAGE, clientId: 'new', body: 'new door', createdAt: 2 };
  const user = { chatSettings: { [CONVERSATION_ID]: { clearedUntil: 1 } } };
  await renderSearch([newMessage, OLD_MESSAGE], { user });

  await runSearch('door');

  expect(getResultLabels()).toEqual(['new door']);
});

it('continues from the cursor', async () => {
  const { backend } = await renderSearch([OLD_MESSAGE]);
  const nextCursor = { conversationId: CONVERSATION_ID, clientId: 'saved' };
  backend.endpoints.searchMessages.mockResolvedValueOnce({ messages: [SAVED_EVENT], nextCursor });
  await runSearch('door');

  await pressButton('Search older messages');
  await advanceTime(100);

  expect(backend.endpoints.searchMessages.mock.lastCall[0].cursor).toEqual(nextCursor);
  expect(getResultLabels()).toEqual(['The Door is open', 'door code 4821']);
});

it('searches the saved events when offline, and says so', async () => {
  const { environment } = await renderSearch([OLD_MESSAGE]);
  await act(async () => environment.setOnline(false));

  await runSearch('DÓOR');

  expect(getResultLabels()).toEqual(['The Door is open']);
  expect(screen.getByText(/only the recent messages saved on this phone/)).toBeOnTheScreen();
});

it('does not find a text whose unsend is waiting for a connection', async () => {
  const ownEvent = { ...SAVED_EVENT, senderId: 'ann' };
  const session = await renderSearch([], { events: [ownEvent] });
  await act(async () => session.environment.setOnline(false));
  await act(() => session.dispatch(unsendEvent(ownEvent)));

  await runSearch('door');

  expect(getResultLabels()).toEqual([]);
});

it('searches the saved events and offers a retry when the server fails', async () => {
  const { backend } = await renderSearch([]);
  backend.endpoints.searchMessages.mockRejectedValue(new AppError('timeout', 'no response'));

  await runSearch('door');

  expect(getResultLabels()).toEqual(['The Door is open']);
  expect(getButton('Try again')).toBeOnTheScreen();
});

it('excludes a result that is known to be unsent', async () => {
  await renderSearch([SAVED_EVENT], { events: [{ ...SAVED_EVENT, body: null, deletedAt: 2000 }] });

  await runSearch('door');

  expect(getResultLabels()).toEqual([]);
});

it('masks the text of a match', async () => {
  await renderSearch([{ ...OLD_MESSAGE, body: 'shit door' }], { conversation: { isMatch: true } });

  await runSearch('door');

  expect(getResultLabels()).toEqual(['**** door']);
});

it('searches from Chats, and excludes a chat that is not listed', async () => {
  const hiddenMessage = { ...OLD_MESSAGE, conversationId: 'ann_blocked', body: 'door of another' };
  const { backend } = await renderSearch([hiddenMessage, OLD_MESSAGE]);
  await pressButton('Back');
  await pressButton('Back');

  await runSearch('door', 'Search chats');

  expect(backend.endpoints.searchMessages.mock.lastCall[0].conversationId).toBeNull();
  expect(getResultLabels()).toEqual(['door code 4821']);
});
