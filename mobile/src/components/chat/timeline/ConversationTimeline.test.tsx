import { AppError } from '@poppet/core';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { FlatList, Linking } from 'react-native';
import { getServerBodies } from '../../../state/testing/createChatSession';
import { buildEvent, buildOwnership, USER_ID } from '../../../state/testing/documents';
import { refuseNextEvent } from '../../../state/testing/refuseNextEvent';
import { enterText, getButton, pressButton, pressControl } from '../../../testing/controls';
import { advanceTime, installFakeTimers } from '../../../testing/fakeTimers';
import { READ_UNTIL, receiveEvent, renderChat, typeMessage } from '../testing/renderChat';

beforeEach(installFakeTimers);

async function sendMessage(text) {
  await typeMessage(text);
  await pressButton('Send');
}

async function renderFailedMessages(texts) {
  const session = await renderChat();
  for (const text of texts) {
    refuseNextEvent(session);
    await sendMessage(text);
  }
  return session;
}

function getList() {
  return within(screen.getByLabelText('Messages')).UNSAFE_getByType(FlatList);
}

const scrollTo = y => fireEventAsync.scroll(getList(), { nativeEvent: { contentOffset: { y } } });

async function scrollBack() {
  await fireEventAsync(getList(), 'scrollBeginDrag');
  await scrollTo(500);
}

describe('events', () => {
  it('answers a received action with one tap', async () => {
    const { backend } = await renderChat({
      events: [buildEvent({ type: 'action', itemId: 'action_poke' })],
    });

    await pressButton('Poke back');

    expect(backend.data.events[1]).toMatchObject({ senderId: 'ann', itemId: 'action_poke' });
    expect(screen.queryByText('Poke back')).toBeNull();
  });

  it('offers an action that has no verb as a reply', async () => {
    await renderChat({ events: [buildEvent({ type: 'action', itemId: 'action_sorry' })] });

    expect(screen.getByText('Reply: Sorry')).toBeOnTheScreen();
  });

  it('uses a received gift from its card', async () => {
    const { backend } = await renderChat({
      events: [
        buildEvent({ type: 'gift', clientId: 'gift-1', itemId: 'gift_kitten', giftTo: USER_ID }),
      ],
      ownership: [buildOwnership({ quantity: 2, receivedGiftIds: ['gift-1'] })],
    });

    await pressButton('Use');

    expect(backend.data.events[1]).toMatchObject({
      type: 'gift_use',
      itemId: 'gift_kitten',
      giftId: 'gift-1',
    });
    expect(screen.queryByText('Use')).toBeNull();
  });

  it('asks for an update for an unknown item', async () => {
    await renderChat({ events: [buildEvent({ type: 'action', itemId: 'action_unreleased' })] });

    expect(screen.getByText('Update Poppet to see this')).toBeOnTheScreen();
  });

  it('asks for an update for an unknown event type, and plays nothing', async () => {
    await renderChat({ events: [buildEvent({ type: 'poll' })] });

    expect(screen.getByText('Update Poppet to see this')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Skip animation')).toBeNull();
  });

  it('opens a link', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderChat({ events: [buildEvent({ body: 'see example.com/surf' })] });

    await pressControl('example.com/surf', 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/surf');
  });

  it('opens a link through its screen reader action', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderChat({ events: [buildEvent({ body: 'see example.com/tide' })] });
    const bubble = screen.getByLabelText('Theo: see example.com/tide');
    const [action] = bubble.props.accessibilityActions;

    await fireEventAsync(bubble, 'accessibilityAction', {
      nativeEvent: { actionName: action.name },
    });

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/tide');
  });

  it('reacts with a heart on a double tap', async () => {
    const { backend } = await renderChat({ events: [buildEvent()] });

    await pressControl('Theo: Hello', 'button', 1000);
    await pressControl('Theo: Hello', 'button', 1200);

    expect(backend.data.events).toMatchObject([{ reactions: { ann: '❤️' } }]);
  });

  it('removes an unsent text from the speech bubble', async () => {
    const session = await renderChat();
    await receiveEvent(session, buildEvent({ body: 'secret', createdAt: READ_UNTIL + 1 }));
    const countCopies = () =>
      screen.queryAllByText('secret', { includeHiddenElements: true }).length;
    const countBeforeUnsend = countCopies();

    await act(async () => session.backend.changeEvent('event-1001', { body: null, deletedAt: 1 }));

    expect([countBeforeUnsend, countCopies()]).toEqual([2, 0]);
  });

  it('marks a message that the partner has read', async () => {
    await renderChat({
      conversation: { lastReadAt: { theo: 100 } },
      events: [buildEvent({ senderId: USER_ID, createdAt: 100 })],
    });

    expect(screen.getByText('Seen')).toBeOnTheScreen();
  });
});

describe('long press', () => {
  async function openMenu(senderId) {
    await renderChat({ events: [buildEvent({ senderId, body: 'oops' })] });
    await fireEventAsync(screen.getByText('oops'), 'longPress');
  }

  it('reacts with a quick emoji, which the avatar acts out', async () => {
    await openMenu('theo');

    await pressButton('React with 😂');

    expect(getButton('You reacted with 😂')).toBeOnTheScreen();
    expect(getButton('Skip animation')).toBeOnTheScreen();
  });

  it('reacts with an emoji that a search finds', async () => {
    await openMenu('theo');
    await pressButton('More reactions');
    await enterText('Search emojis', 'pizza');

    await pressButton('🍕');

    expect(getButton('You reacted with 🍕')).toBeOnTheScreen();
  });

  it('replies with a quote of the message', async () => {
    await openMenu('theo');
    await pressButton('Reply');

    await sendMessage('no harm done');

    expect(getButton('Reply to: Theo: oops')).toBeOnTheScreen();
  });

  it('edits an own message, and then shows the draft again', async () => {
    await renderChat();
    await sendMessage('helo');
    await typeMessage('my draft');
    await fireEventAsync(getButton('You: helo'), 'longPress');
    await pressButton('Edit');

    await typeMessage('hello');
    await pressButton('Save edit');

    expect(getButton('You: hello')).toBeOnTheScreen();
    expect(screen.getByText(/^Edited/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('my draft');
  });

  it('copies a message', async () => {
    jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await openMenu('theo');

    await pressButton('Copy');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('oops');
  });

  it('unsends an own message', async () => {
    await openMenu('ann');

    await pressButton(/^Unsend/);

    expect(screen.getByText('You unsent a message')).toBeOnTheScreen();
  });

  it("offers no Unsend for the partner's message", async () => {
    await openMenu('theo');

    expect(screen.getByText('Copy')).toBeOnTheScreen();
    expect(screen.queryByText('Unsend')).toBeNull();
  });
});

describe('delivery', () => {
  it('retries a failed message on a tap', async () => {
    const session = await renderFailedMessages(['one']);

    await pressButton('You: one');

    expect(getServerBodies(session)).toEqual(['one']);
  });

  it('retries all failed messages in order', async () => {
    const session = await renderFailedMessages(['one', 'two']);

    await pressButton('Retry all');

    expect(getServerBodies(session)).toEqual(['one', 'two']);
  });

  it('replaces a failed message with its copy from the listener', async () => {
    const session = await renderFailedMessages(['one']);
    const [event] = session.services.firebaseClient.writes.createEvent.mock.lastCall;

    await receiveEvent(session, buildEvent(event));

    expect(screen.getAllByText('one')).toHaveLength(1);
    expect(screen.queryByText(/Tap to retry/)).toBeNull();
  });

  it('does not call an open chat read-only', async () => {
    const { backend, services } = await renderChat();
    services.firebaseClient.writes.createEvent.mockResolvedValueOnce({ status: 'denied' });
    backend.endpoints.resolveDeniedEvent.mockRejectedValueOnce(
      new AppError('conversation_read_only', 'conversation status is read_only'),
    );

    await sendMessage('one');

    expect(screen.getByText('Not sent. Tap to retry.')).toBeOnTheScreen();
  });

  it('discards a refused message', async () => {
    await renderFailedMessages(['one']);

    await pressButton('Discard');

    expect(screen.queryByText('one')).toBeNull();
  });
});

describe('history', () => {
  const events = Array.from({ length: 40 }, (_, index) => buildEvent({ createdAt: index + 1 }));

  async function startJumpToOriginal() {
    const history = Array.from({ length: 100 }, (_, index) => buildEvent({ createdAt: index + 2 }));
    const original = buildEvent({ createdAt: 1, body: 'original' });
    const reply = buildEvent({ createdAt: 102, senderId: USER_ID, replyToId: original.clientId });
    const session = await renderChat({ events: [original, ...history, reply] });
    await pressButton('Reply to: Theo: original');
    return session;
  }

  it('loads the previous page at the oldest loaded event', async () => {
    const { services } = await renderChat({ events });

    await fireEventAsync(getList(), 'endReached');

    expect(services.firebaseClient.queries.getOlderEvents).toHaveBeenCalledWith('ann_theo', {
      id: 'event-11',
      createdAt: 11,
    });
  });

  it('jumps from a quote to an original 5,000 events back without reading those between', async () => {
    const history = Array.from({ length: 5000 }, (_, index) =>
      buildEvent({ createdAt: index + 2 }),
    );
    const original = buildEvent({ createdAt: 1, body: 'original' });
    const reply = buildEvent({ createdAt: 5002, senderId: USER_ID, replyToId: original.clientId });
    const { services } = await renderChat({
      conversation: { lastReadAt: { [USER_ID]: 5002 } },
      events: [original, ...history, reply],
    });

    await pressButton('Reply to: Theo: original');

    expect(getList().props.data).toHaveLength(31);
    expect(getList().props.data.at(-1)).toMatchObject({ body: 'original' });
    expect(services.firebaseClient.queries.getEventsAround).toHaveBeenCalledTimes(1);
    expect(services.firebaseClient.queries.getOlderEvents).not.toHaveBeenCalled();
    expect(services.firebaseClient.queries.getNewerEvents).not.toHaveBeenCalled();
  });

  it('loads no newer page when a scroll event repeats the offset of a finished jump', async () => {
    const { services } = await startJumpToOriginal();
    await scrollTo(500);
    await advanceTime(5000);

    await scrollTo(500);

    expect(services.firebaseClient.queries.getNewerEvents).not.toHaveBeenCalled();
  });

  it('loads a newer page when a jump finishes at the end of the list', async () => {
    const { services } = await startJumpToOriginal();
    await scrollTo(500);
    await scrollTo(0);

    await advanceTime(5000);

    expect(services.firebaseClient.queries.getNewerEvents).toHaveBeenCalledTimes(1);
  });

  it('collapses the scene while the user reads back, until an action arrives', async () => {
    const session = await renderChat({ events });
    await scrollBack();
    const wasCollapsed = screen.queryByLabelText('Share a screenshot') === null;

    await receiveEvent(
      session,
      buildEvent({ type: 'action', itemId: 'action_hug', createdAt: READ_UNTIL + 1 }),
    );

    expect(wasCollapsed).toBe(true);
    expect(getButton('Share a screenshot')).toBeOnTheScreen();
  });

  it('keeps the scene while the list scrolls by itself to a tall new event', async () => {
    const session = await renderChat({ events });
    await receiveEvent(session, buildEvent({ createdAt: READ_UNTIL + 1 }));

    await scrollTo(200);
    await scrollTo(0);

    expect(getButton('Share a screenshot')).toBeOnTheScreen();
  });

  it('offers a jump when an event arrives while the user reads older ones, also under a failed one', async () => {
    const session = await renderChat({ events });
    refuseNextEvent(session);
    await sendMessage('refused');
    await scrollBack();

    await receiveEvent(session, buildEvent({ createdAt: READ_UNTIL + 1 }));

    expect(getButton('Jump to new messages')).toBeOnTheScreen();
  });
});
