import { AppError } from '@poppet/core';
import { fireEventAsync, screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { FlatList, Linking } from 'react-native';
import { getServerBodies } from '../../../state/testing/createChatSession';
import { buildEvent, buildOwnership, USER_ID } from '../../../state/testing/documents';
import { getButton, pressButton, pressControl } from '../../../testing/controls';
import { installFakeTimers } from '../../../testing/fakeTimers';
import { READ_UNTIL, receiveEvent, renderChat, typeMessage } from '../testing/renderChat';

beforeEach(installFakeTimers);

async function sendMessage(text) {
  await typeMessage(text);
  await pressButton('Send');
}

async function renderFailedMessages(texts) {
  const session = await renderChat();
  for (const text of texts) {
    session.services.firebaseClient.writes.createEvent.mockResolvedValueOnce({ status: 'denied' });
    await sendMessage(text);
  }
  return session;
}

function getList() {
  return within(screen.getByLabelText('Messages')).UNSAFE_getByType(FlatList);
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

  it('loads the previous page at the oldest loaded event', async () => {
    const { services } = await renderChat({ events });

    await fireEventAsync(getList(), 'endReached');

    expect(services.firebaseClient.queries.getOlderEvents).toHaveBeenCalledWith('ann_theo', {
      id: 'event-11',
      createdAt: 11,
    });
  });

  it('offers a jump when an event arrives while the user reads older ones', async () => {
    const session = await renderChat({ events });
    await fireEventAsync.scroll(getList(), { nativeEvent: { contentOffset: { y: 500 } } });

    await receiveEvent(session, buildEvent({ createdAt: READ_UNTIL + 1 }));

    expect(getButton('Jump to new messages')).toBeOnTheScreen();
  });
});
