import { act, screen } from '@testing-library/react-native';
import {
  getScene,
  READ_UNTIL,
  receiveEvent,
  renderChat,
  typeMessage,
} from '../../components/chat/testing/renderChat';
import {
  buildBlock,
  buildConversation,
  buildEvent,
  buildFriendship,
  buildProfile,
  USER_ID,
} from '../../state/testing/documents';
import { mockEndpoints } from '../../state/testing/fakeBackend';
import { getButton, pressButton } from '../../testing/controls';
import { advanceTime, installFakeTimers } from '../../testing/fakeTimers';

mockEndpoints({ acceptFriendRequest: null, sendFriendRequest: { status: 'pending' } });

beforeEach(installFakeTimers);

function buildUnreadAction(itemId, index = 0) {
  return buildEvent({ type: 'action', itemId, createdAt: READ_UNTIL + 1 + index });
}

describe('scene', () => {
  const events = ['action_poke', 'action_hug'].map(buildUnreadAction);

  it('plays the oldest unread event on opening', async () => {
    await renderChat({ events });

    expect(getScene('Theo poked you')).toBeOnTheScreen();
  });

  it('skips to the next unread event on a tap', async () => {
    await renderChat({ events });

    await pressButton('Skip animation');

    expect(getScene('Theo hugged you')).toBeOnTheScreen();
  });

  it('replays a read action', async () => {
    await renderChat({ events: [buildEvent({ type: 'action', itemId: 'action_poke' })] });

    await pressButton('Theo poked you. Replay');

    expect(getScene('Theo poked you')).toBeOnTheScreen();
  });
});

// An element gets a new `props` object whenever the component that returns it renders.
describe('render budget', () => {
  it('does not render the scene for a keystroke', async () => {
    await renderChat();
    const { props } = getScene('You and Theo: Beach');

    await typeMessage('h');

    expect(getScene('You and Theo: Beach').props === props).toBe(true);
  });

  it('does not render the header for a new event', async () => {
    const session = await renderChat();
    const { props } = screen.getByRole('button', { name: 'Inventory' });

    await receiveEvent(session, buildEvent({ createdAt: READ_UNTIL + 1 }));

    expect(screen.getByRole('button', { name: 'Inventory' }).props === props).toBe(true);
  });

  const BODIES = ['one', 'two', 'three'];
  const events = BODIES.map((body, index) => buildEvent({ body, createdAt: index + 1 }));

  async function getRenderedRows(action) {
    const oldProps = BODIES.map(body => screen.getByText(body).props);
    await action();
    return BODIES.filter((body, index) => screen.getByText(body).props !== oldProps[index]);
  }

  it('renders no row for a keystroke', async () => {
    await renderChat({ events });

    expect(await getRenderedRows(() => typeMessage('h'))).toEqual([]);
  });

  it("does not render an unchanged row's cell for a new event", async () => {
    const session = await renderChat({ events });
    const findCell = element => (element.props.onFocusCapture ? element : findCell(element.parent));
    const { props } = findCell(screen.getByText('one'));

    await receiveEvent(session, buildEvent({ createdAt: READ_UNTIL + 1 }));

    expect(findCell(screen.getByText('one')).props === props).toBe(true);
  });

  it('renders only the row whose run a new event continues', async () => {
    const session = await renderChat({ events });
    const newEvent = buildEvent({ createdAt: READ_UNTIL + 1 });

    expect(await getRenderedRows(() => receiveEvent(session, newEvent))).toEqual(['three']);
  });
});

describe('match', () => {
  const conversation = { isMatch: true };

  it('sends a friend request', async () => {
    const { backend } = await renderChat({ conversation });

    await pressButton('Add as friend');

    expect(backend.endpoints.sendFriendRequest).toHaveBeenCalledWith({ userId: 'theo' });
  });

  it('reports a friendship when both users sent a request at the same time', async () => {
    const { backend } = await renderChat({ conversation });
    backend.endpoints.sendFriendRequest.mockResolvedValue({ status: 'accepted' });

    await pressButton('Add as friend');

    expect(screen.getByText('You and Theo are now friends')).toBeOnTheScreen();
  });

  it("accepts the partner's friend request", async () => {
    const { backend } = await renderChat({
      conversation,
      friendships: [buildFriendship({ status: 'pending' })],
    });

    await pressButton('Accept request');

    expect(backend.endpoints.acceptFriendRequest).toHaveBeenCalledWith({ userId: 'theo' });
  });

  it('masks profanity in the timeline and in the speech bubble', async () => {
    await renderChat({
      conversation,
      events: [buildEvent({ body: 'oh shit', createdAt: READ_UNTIL + 1 })],
    });

    expect(screen.getByText('oh ****')).toBeOnTheScreen();
    expect(getScene('Theo: oh ****')).toBeOnTheScreen();
    expect(screen.queryByText(/shit/, { includeHiddenElements: true })).toBeNull();
  });

  it('shows a link as plain text', async () => {
    await renderChat({ conversation, events: [buildEvent({ body: 'example.com' })] });

    expect(screen.getByText('example.com')).not.toHaveProp('role', 'link');
  });
});

describe('availability', () => {
  it('replaces the composer of a read-only chat with the reason', async () => {
    await renderChat({ conversation: { status: 'read_only', closedReason: 'match_left' } });

    expect(screen.getByText('One of you left this match.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('keeps the history of a deleted user', async () => {
    await renderChat({
      conversation: {
        status: 'read_only',
        closedReason: 'account_deleted',
        memberProfiles: { [USER_ID]: buildProfile(USER_ID) },
      },
      events: [buildEvent({ body: 'bye' })],
    });

    expect(screen.getByLabelText('Deleted user: bye')).toBeOnTheScreen();
  });

  it('goes back when the partner is blocked', async () => {
    const { backend } = await renderChat();

    await act(async () => backend.update({ blocks: [buildBlock()] }));

    expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });

  it('plays the unread event of a conversation that loads after the screen opens', async () => {
    const { backend } = await renderChat({
      conversations: [],
      events: [buildUnreadAction('action_poke')],
    });

    await act(async () => backend.update({ conversations: [buildConversation()] }));
    await advanceTime(0);

    expect(getScene('Theo poked you')).toBeOnTheScreen();
  });

  it('reports a conversation that never loads', async () => {
    await renderChat({ conversations: [] });

    await advanceTime(10_000);

    expect(screen.getByText("This chat isn't available")).toBeOnTheScreen();
  });
});

describe('days together', () => {
  const buildDaysOptions = count => ({
    conversation: { daysTogether: { count, lastSentDays: {} } },
    friendships: [buildFriendship()],
  });

  it('shows the count in the header', async () => {
    await renderChat(buildDaysOptions(12));

    expect(getButton(/^Theo.*, 12 days together$/)).toBeOnTheScreen();
  });

  it.each([7, 30, 100])('celebrates %i days', async count => {
    await renderChat(buildDaysOptions(count));

    expect(getScene(`You've both written on ${count} days!`)).toBeOnTheScreen();
  });

  it('celebrates once', async () => {
    await renderChat(buildDaysOptions(7));
    await pressButton('Back');

    await pressButton(/^Chat with Theo/);

    expect(getScene(/^You and Theo/)).toBeOnTheScreen();
  });
});

it("sends the day's free action from the drawer without a purchase", async () => {
  jest.setSystemTime(new Date('2027-01-09T12:00Z'));
  await renderChat();
  await pressButton('Actions, gifts, moods and places');

  await pressButton('Free today: Bear hug');

  expect(getScene(/bear hug/)).toBeOnTheScreen();
});
