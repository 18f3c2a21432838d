import { AppError } from '@poppet/core';
import { act, screen, within } from '@testing-library/react-native';
import { buildConversation, buildEvent, buildFriendship } from '../../state/testing/documents';
import { mockEndpoints } from '../../state/testing/fakeBackend';
import {
  pressButton,
  pressConfirmButton,
  pressSheetBackdrop,
  pressControl,
  queryButton,
} from '../../testing/controls';
import { installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

mockEndpoints({ blockUser: null, leaveMatch: null, removeFriend: null, reportUser: null });

const ACTION_LABELS = ['Message', 'Add Theo', 'Remove friend', 'Leave chat', 'Block', 'Report'];

const FRIEND_PROFILE = {
  lastActiveAt: new Date(2027, 0, 9, 10).getTime(),
  sentGifts: { totalCount: 0, latestItemIds: [] },
  receivedGifts: { totalCount: 2, latestItemIds: ['gift_kitten', 'gift_candy'] },
};

async function openFriendProfile(options) {
  const session = await renderScreen({
    tab: 'Friends',
    conversations: [buildConversation()],
    friendships: [buildFriendship({ respondedAt: new Date(2026, 2, 4).getTime() })],
    responses: { getFriendProfile: FRIEND_PROFILE },
    ...options,
  });
  await pressButton('Theo');
  return session;
}

async function openFriendMenu() {
  const session = await openFriendProfile();
  await pressButton('More options');
  return session;
}

async function openProfileInChat(conversationFields, friendships = []) {
  const session = await renderScreen({
    route: { name: 'Chat', params: { conversationId: 'ann_theo' } },
    conversations: [buildConversation(conversationFields)],
    friendships,
  });
  await pressButton('Chat options');
  return session;
}

beforeEach(installFakeTimers);

it.each([
  ['friend', {}, [buildFriendship()], ['Remove friend', 'Block', 'Report']],
  ['match', { isMatch: true }, [], ['Add Theo', 'Leave chat', 'Block', 'Report']],
  [
    'former friend',
    { status: 'read_only', closedReason: 'friend_removed' },
    [],
    ['Add Theo', 'Block', 'Report'],
  ],
])('offers the actions for a %s', async (_relationship, fields, friendships, expected) => {
  await openProfileInChat(fields, friendships);

  expect(ACTION_LABELS.filter(queryButton)).toEqual(expected);
});

it('offers only Block and Report after the account is deleted', async () => {
  const { backend } = await openProfileInChat({ isMatch: true });
  const closedConversation = buildConversation({
    status: 'read_only',
    closedReason: 'account_deleted',
  });

  await act(async () => backend.update({ conversations: [closedConversation] }));

  expect(screen.getByText('This account no longer exists.')).toBeOnTheScreen();
  expect(ACTION_LABELS.filter(queryButton)).toEqual(['Block', 'Report']);
});

describe("a friend's profile", () => {
  const buildPhoto = (clientId, fields) =>
    buildEvent({
      clientId,
      type: 'photo',
      body: null,
      photoUrl: `https://functions.example.com/media/${clientId}`,
      ...fields,
    });
  const countPhotos = () => screen.queryAllByRole('button', { name: 'Photo from Theo' }).length;

  it('shows when the friend was last active and when the friendship began', async () => {
    await openFriendProfile();

    expect(screen.getByText('Last active 2h ago')).toBeOnTheScreen();
    expect(screen.getByText('Friends since Mar 4, 2026')).toBeOnTheScreen();
  });

  it('omits the last activity if the friend does not share it', async () => {
    await openFriendProfile({
      responses: { getFriendProfile: { ...FRIEND_PROFILE, lastActiveAt: null } },
    });

    expect(screen.queryByText(/^Last active/)).toBeNull();
  });

  it('lists the gifts by sender', async () => {
    await openFriendProfile();

    expect(within(screen.getByLabelText('From Theo')).getByLabelText('Kitten')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('From you')).getByText('None yet')).toBeOnTheScreen();
  });

  it.each([
    ['a sent photo', {}, 1],
    ['an unsent photo', { photoUrl: null, deletedAt: 9 }, 0],
    ['a photo on another host', { photoUrl: 'https://other.example/a.jpg' }, 0],
    ['a photo of a deleted chat', { createdAt: 100 }, 0],
  ])('counts the thumbnails of %s', async (_description, fields, expected) => {
    await openFriendProfile({
      user: { chatSettings: { ann_theo: { clearedUntil: 100 } } },
      events: [buildPhoto('photo-1', { createdAt: 101, ...fields })],
    });

    expect(countPhotos()).toBe(expected);
  });

  it('closes when the friendship ends', async () => {
    const { backend } = await openFriendProfile();

    await act(async () => backend.update({ friendships: [] }));

    expect(screen.getByText('No friends here yet')).toBeOnTheScreen();
  });
});

it('shows no activity of a match', async () => {
  await openProfileInChat({ isMatch: true });

  expect(screen.queryByText(/^Last active/)).toBeNull();
});

it('mutes the chat', async () => {
  const { backend } = await openFriendMenu();

  await pressButton('Mute');
  await pressConfirmButton('Always');

  expect(backend.data.user.mutedConversationIds).toEqual(['ann_theo']);
});

it.each([
  ['Remove friend', 'removeFriend'],
  ['Block', 'blockUser'],
])('"%s" calls %s after the confirmation', async (label, endpointName) => {
  const { backend } = await openFriendMenu();
  await pressButton(label);

  await pressConfirmButton(label);

  expect(backend.endpoints[endpointName].mock.calls).toEqual([[{ userId: 'theo' }]]);
});

it('does not block on a double tap', async () => {
  const { backend } = await openFriendMenu();

  await pressButton('Block');
  await pressButton('Block');

  expect(backend.endpoints.blockUser).not.toHaveBeenCalled();
});

it('stays open when the second tap of a double tap hits the backdrop', async () => {
  await openFriendMenu();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
});

it('starts at the profile when it reopens during its exit animation', async () => {
  await openFriendMenu();
  await pressButton('Block');
  await pressSheetBackdrop();

  await pressButton('More options');

  expect(screen.queryByText('Block Theo?')).toBeNull();
});

it('leaves a match after the confirmation', async () => {
  const { backend } = await openProfileInChat({ isMatch: true });
  await pressButton('Leave chat');

  await pressConfirmButton('Leave chat');

  expect(backend.endpoints.leaveMatch.mock.calls).toEqual([[{ conversationId: 'ann_theo' }]]);
});

it('keeps the confirmation open if the request fails', async () => {
  const { backend } = await openFriendMenu();
  backend.endpoints.blockUser.mockRejectedValue(new AppError('timeout', 'no response'));
  await pressButton('Block');

  await pressConfirmButton('Block');

  expect(screen.getByText('Block Theo?')).toBeOnTheScreen();
});

it.each([
  ['with a chat', [buildConversation()], /^Our team gets the latest messages of your chat/],
  ['without a chat', [], /^Our team gets your report/],
])('says what a report contains for a user %s', async (_case, conversations, expectedText) => {
  const friendships = [buildFriendship({ status: 'pending' })];
  await renderScreen({ tab: 'Friends', friendships, conversations });
  await pressButton(/^Theo/);

  await pressButton('Report');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('reports the selected reason', async () => {
  const { backend } = await openFriendMenu();
  await pressButton('Report');
  await pressControl('Spam or a scam', 'radio');

  await pressConfirmButton('Report and block');

  expect(backend.endpoints.reportUser).toHaveBeenCalledWith({ userId: 'theo', reason: 'spam' });
});

it.each([
  [29, false],
  [31, true],
])('%i days after a decline, offering a request to a match is %s', async (days, isOffered) => {
  const respondedAt = Date.now() - days * 86_400_000;

  await openProfileInChat({ isMatch: true }, [
    buildFriendship({ status: 'declined', requestedBy: 'ann', respondedAt }),
  ]);

  const buttons = screen.queryAllByLabelText(/^Add (as friend|Theo)$/, {
    includeHiddenElements: true,
  });
  expect(buttons).toHaveLength(isOffered ? 2 : 0);
});
