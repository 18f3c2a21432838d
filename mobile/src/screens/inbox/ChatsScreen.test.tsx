import { DEFAULT_AVATAR } from '@poppet/core';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { FlatList, StyleSheet } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { READ_UNTIL, receiveEvent, renderChat } from '../../components/chat/testing/renderChat';
import { draftChanged } from '../../state/composer/draftsSlice';
import { buildConversation, buildEvent, buildFriendship } from '../../state/testing/documents';
import { mockEndpoints } from '../../state/testing/fakeBackend';
import {
  enterText,
  getButton,
  pressButton,
  pressConfirmButton,
  queryButton,
} from '../../testing/controls';
import { advanceTime, installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

mockEndpoints({ setMood: null });

function renderChatList(conversationFields = {}) {
  return renderScreen({ conversations: [buildConversation(conversationFields)] });
}

beforeEach(installFakeTimers);

describe('ChatsScreen', () => {
  it('summarizes the last event', async () => {
    await renderChatList({
      lastEvent: buildEvent({ type: 'gift', body: null, itemId: 'gift_kitten', giftTo: 'ann' }),
    });

    expect(screen.getByText('sent you a kitten')).toBeOnTheScreen();
  });

  it('has no gap between the cells of a list, which would make it mount every item', async () => {
    await renderChatList();

    const gaps = screen
      .UNSAFE_getAllByType(FlatList)
      .map(({ props }) => StyleSheet.flatten(props.contentContainerStyle).gap);

    expect(gaps).toEqual([undefined, undefined]);
  });

  it('masks profanity in the summary of a match', async () => {
    await renderChatList({ isMatch: true, lastEvent: buildEvent({ body: 'oh shit' }) });

    expect(screen.getByText('oh ****')).toBeOnTheScreen();
  });

  it.each([
    ['active', 'Draft: see you'],
    ['read_only', 'bye'],
  ])('summarizes a chat with a draft and status %s as "%s"', async (status, expected) => {
    const { dispatch } = await renderChatList({ status, lastEvent: buildEvent({ body: 'bye' }) });

    await act(() => dispatch(draftChanged({ conversationId: 'ann_theo', text: 'see you' })));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['active', 'Say hello'],
    ['read_only', 'No messages'],
  ])('summarizes a chat without events and with status %s as "%s"', async (status, expected) => {
    await renderChatList({ status, lastEvent: null });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('caps the unread badge at 99+', async () => {
    await renderChatList({ unread: { ann: 100 } });

    expect(screen.getByText('99+')).toBeOnTheScreen();
  });

  it('reports a search without results', async () => {
    const { backend } = await renderChatList();
    backend.endpoints.searchMessages.mockResolvedValue({ messages: [], nextCursor: null });

    await fireEventAsync.changeText(screen.getByLabelText('Search chats'), 'Mika');

    expect(await screen.findByText('No messages with “Mika”.')).toBeOnTheScreen();
  });

  it('sets the mood from the picker', async () => {
    const { backend } = await renderChatList();

    await pressButton('Your mood');
    await pressButton('Happy');

    expect(backend.endpoints.setMood).toHaveBeenCalledWith({ itemId: 'mood_happy' });
  });
});

describe('under an open chat', () => {
  const event = buildEvent({ body: 'on my way', createdAt: READ_UNTIL + 1 });
  const queryRow = () =>
    screen.queryByLabelText(/^Chat with Theo, on my way/, { includeHiddenElements: true });

  it('does not render a new event', async () => {
    const session = await renderChat();

    await receiveEvent(session, event);

    expect(queryRow()).toBeNull();
  });

  it('shows the event after Back', async () => {
    await receiveEvent(await renderChat(), event);

    await pressButton('Back');

    expect(queryRow()).toBeOnTheScreen();
  });

  it('shows the event when a back swipe starts', async () => {
    await receiveEvent(await renderChat(), event);

    await fireEventAsync(screen.UNSAFE_getAllByType(ScreenStackItem)[0], 'willAppear');

    expect(queryRow()).not.toBeNull();
  });
});

describe("a chat's menu", () => {
  async function chooseFromMenu(title) {
    await fireEventAsync(getButton(/^Chat with Theo/), 'longPress');
    await pressButton(title);
  }

  beforeEach(() => renderChatList({ lastEvent: buildEvent(), unread: { ann: 2 } }));

  it('pins the chat', async () => {
    await chooseFromMenu('Pin');

    expect(getButton(/^Chat with Theo.*, pinned$/)).toBeOnTheScreen();
  });

  it('mutes the chat until the chosen time has passed', async () => {
    await chooseFromMenu('Mute');
    await pressConfirmButton('For 1 hour');
    expect(getButton(/^Chat with Theo.*, muted$/)).toBeOnTheScreen();

    await advanceTime(3_660_000);

    expect(queryButton(/^Chat with Theo.*, muted$/)).toBeNull();
  });

  it('moves the chat and its unread count to Archived', async () => {
    await chooseFromMenu('Archive');

    expect(queryButton(/^Chat with Theo/)).toBeNull();
    expect(getButton('Archived, 1 chat, 2 unread')).toBeOnTheScreen();
  });

  it('keeps an archived chat in the search', async () => {
    await chooseFromMenu('Archive');

    await enterText('Search chats', 'theo');

    expect(screen.getByLabelText(/^Chat with Theo/, { includeHiddenElements: true })).toBeTruthy();
  });

  it('deletes the chat after a confirmation', async () => {
    await chooseFromMenu('Delete for me');

    await pressConfirmButton('Delete for me');

    expect(screen.queryByLabelText(/^Chat with Theo/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('without chats', () => {
  it('opens the practice chat', async () => {
    await renderScreen();

    await pressButton('Practice with Pip');

    expect(screen.getByText('Practice · nothing is sent')).toBeOnTheScreen();
  });

  it.each([
    ['theo', 'Friend request'],
    ['ann', 'Friend request sent'],
  ])('shows the pending request of %s', async (requestedBy, expectedText) => {
    await renderScreen({ friendships: [buildFriendship({ status: 'pending', requestedBy })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the first 100 coins', () => {
  async function saveFirstAvatar() {
    const { backend } = await renderScreen({ user: { avatar: null } });
    await act(async () => backend.updateUser({ avatar: DEFAULT_AVATAR }));
  }

  it('are announced after Avatar Setup', async () => {
    await saveFirstAvatar();

    expect(screen.getByText('You got 100 coins!')).toBeOnTheScreen();
  });

  it('are announced until Dismiss', async () => {
    await saveFirstAvatar();

    await pressButton('Dismiss');

    expect(screen.queryByText('You got 100 coins!')).toBeNull();
  });

  it('are not announced to a returning user', async () => {
    await renderScreen();

    expect(screen.queryByText('You got 100 coins!')).toBeNull();
  });
});
