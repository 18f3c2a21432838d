import { AppError } from '@poppet/core';
import { act, screen } from '@testing-library/react-native';
import {
  buildBlock,
  buildConversation,
  buildFriendship,
  buildProfile,
} from '../../state/testing/documents';
import { mockEndpoints } from '../../state/testing/fakeBackend';
import { enterText, pressButton, queryButton } from '../../testing/controls';
import { advanceTime, installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

mockEndpoints({
  acceptFriendRequest: null,
  cancelFriendRequest: null,
  declineFriendRequest: null,
  sendFriendRequest: { status: 'pending' },
  sendInvite: { status: 'sent' },
});

const renderFriends = options => renderScreen({ tab: 'Friends', ...options });

beforeEach(installFakeTimers);

describe('FriendsScreen', () => {
  it('shows a hint instead of the matching button in private mode', async () => {
    await renderFriends({ user: { privateOnly: true } });

    expect(queryButton('Find me a new friend')).toBeNull();
    expect(queryButton(/^Private Chats Only is on/)).toBeOnTheScreen();
  });

  it('shows the empty state under the matching button', async () => {
    await renderFriends({ user: { privateOnly: false }, friendships: [] });

    expect(queryButton('Find me a new friend')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No friends here yet' })).toBeOnTheScreen();
  });

  it.each([
    ['Accept Theo', 'acceptFriendRequest', 'theo'],
    ['Decline Theo', 'declineFriendRequest', 'theo'],
    ['Cancel request to Theo', 'cancelFriendRequest', 'ann'],
  ])('"%s" calls %s', async (label, endpointName, requestedBy) => {
    const { backend } = await renderFriends({
      friendships: [buildFriendship({ status: 'pending', requestedBy })],
    });

    await pressButton(label);

    expect(backend.endpoints[endpointName]).toHaveBeenCalledWith({ userId: 'theo' });
  });

  it('needs a connection to accept a request', async () => {
    const { environment } = await renderFriends({
      friendships: [buildFriendship({ status: 'pending' })],
    });
    await act(async () => environment.setOnline(false));

    await pressButton('Accept Theo');

    expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  });

  it('filters by name in any case', async () => {
    await renderFriends({
      friendships: [buildFriendship(), buildFriendship({ partnerId: 'mika' })],
    });

    await enterText('Search friends', ' MIK');

    expect(queryButton('Message Mika')).toBeOnTheScreen();
    expect(queryButton('Message Theo')).toBeNull();
  });

  it('mounts only the first rows of 500 friends', async () => {
    const friendships = Array.from({ length: 500 }, (_, index) =>
      buildFriendship({ partnerId: `friend${index}` }),
    );

    await renderFriends({ friendships });

    expect(screen.getAllByLabelText(/^Message /)).toHaveLength(9);
  });
});

describe('AddFriendScreen', () => {
  async function searchUsers(text, users, options = {}) {
    const session = await renderScreen({ route: { name: 'AddFriend' }, ...options });
    session.backend.endpoints.searchUsers.mockResolvedValue({ users });
    await enterText('Display name or e-mail', text);
    return session;
  }
  const runDebounce = () => advanceTime(300);
  const THEO = { userId: 'theo', ...buildProfile() };

  it('sends a request to a found user', async () => {
    const { backend } = await searchUsers('theo', [THEO]);
    await runDebounce();

    await pressButton('Add Theo');

    expect(backend.endpoints.sendFriendRequest).toHaveBeenCalledWith({ userId: 'theo' });
  });

  it('offers a message to a found user who is a friend', async () => {
    await searchUsers('theo', [THEO], { friendships: [buildFriendship()] });

    await runDebounce();

    expect(queryButton('Message Theo')).toBeOnTheScreen();
  });

  it('offers no Block in the profile of a blocked user', async () => {
    await searchUsers('theo', [THEO], { blocks: [buildBlock()] });
    await runDebounce();

    await pressButton('Theo');

    expect(['Block', 'Report'].filter(queryButton)).toEqual(['Report']);
  });

  it('invites an address that has no account', async () => {
    const { backend } = await searchUsers(' Priya@Mail.TEST ', []);
    await runDebounce();

    await pressButton('Invite priya@mail.test');

    expect(backend.endpoints.sendInvite).toHaveBeenCalledWith({
      channel: 'email',
      target: 'priya@mail.test',
    });
  });

  it('retries a failed search', async () => {
    const { backend } = await searchUsers('theo', [THEO]);
    backend.endpoints.searchUsers.mockRejectedValueOnce(new AppError('timeout', 'no response'));
    await runDebounce();

    await pressButton('Try again');
    await runDebounce();

    expect(queryButton('Add Theo')).toBeOnTheScreen();
  });
});

describe('Message', () => {
  it('returns to the open chat instead of opening it twice', async () => {
    const { services, backend } = await renderScreen({
      route: { name: 'Chat', params: { conversationId: 'ann_theo' } },
      conversations: [buildConversation()],
      friendships: [buildFriendship()],
    });
    const email = 'theo@example.com';
    services.contactsService.getContacts.mockResolvedValue([{ name: 'Theo', emails: [email] }]);
    backend.endpoints.findContacts.mockResolvedValue({
      users: [{ userId: 'theo', email, ...buildProfile() }],
    });
    for (const name of ['Inventory', 'Browse gifts', /^Balance/, 'Invite friends']) {
      await pressButton(name);
    }

    await pressButton('Message Theo');

    expect(screen.getAllByLabelText('Chat options', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });
});
