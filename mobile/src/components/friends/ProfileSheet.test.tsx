import { AppError } from '@poppet/core';
import { act, screen } from '@testing-library/react-native';
import { buildConversation, buildFriendship } from '../../state/testing/documents';
import { mockEndpoints } from '../../state/testing/fakeBackend';
import {
  pressButton,
  pressConfirmButton,
  pressSheetBackdrop,
  pressControl,
  queryButton,
  setToggle,
} from '../../testing/controls';
import { advanceTime, installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

mockEndpoints({ blockUser: null, leaveMatch: null, removeFriend: null, reportUser: null });

const ACTION_LABELS = ['Message', 'Add Theo', 'Remove friend', 'Leave chat', 'Block', 'Report'];

async function openFriendProfile() {
  const session = await renderScreen({
    tab: 'Friends',
    conversations: [buildConversation()],
    friendships: [buildFriendship()],
  });
  await pressButton('Theo');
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

it('offers no action after the account is deleted', async () => {
  const { backend } = await openProfileInChat({ isMatch: true });
  const closedConversation = buildConversation({
    status: 'read_only',
    closedReason: 'account_deleted',
  });

  await act(async () => backend.update({ conversations: [closedConversation] }));

  expect(screen.getByText('This account no longer exists.')).toBeOnTheScreen();
  expect(ACTION_LABELS.filter(queryButton)).toEqual([]);
});

it('shows when a friend was last active and when the friendship began', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 12));
  const { backend } = await openFriendProfile();
  backend.endpoints.getFriendProfile.mockResolvedValue({
    lastActiveAt: new Date(2027, 0, 9, 10).getTime(),
    friendsSince: new Date(2026, 2, 4).getTime(),
  });

  await advanceTime(300);

  expect(screen.getByText('2h ago')).toBeOnTheScreen();
  expect(screen.getByText('Mar 4, 2026')).toBeOnTheScreen();
});

it('shows no activity of a match', async () => {
  await openProfileInChat({ isMatch: true });

  expect(screen.queryByText('Last active')).toBeNull();
});

it('mutes the chat', async () => {
  const { backend } = await openFriendProfile();

  await setToggle('Mute', true);

  expect(backend.data.user.mutedConversationIds).toEqual(['ann_theo']);
});

it.each([
  ['Remove friend', 'removeFriend'],
  ['Block', 'blockUser'],
])('"%s" calls %s after the confirmation', async (label, endpointName) => {
  const { backend } = await openFriendProfile();
  await pressButton(label);

  await pressConfirmButton(label);

  expect(backend.endpoints[endpointName].mock.calls).toEqual([[{ userId: 'theo' }]]);
});

it('does not block on a double tap', async () => {
  const { backend } = await openFriendProfile();

  await pressButton('Block');
  await pressButton('Block');

  expect(backend.endpoints.blockUser).not.toHaveBeenCalled();
});

it('stays open when the second tap of a double tap hits the backdrop', async () => {
  await openFriendProfile();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
});

it('starts at the profile when it reopens during its exit animation', async () => {
  await openFriendProfile();
  await pressButton('Block');
  await pressSheetBackdrop();

  await pressButton('Theo');

  expect(screen.queryByText('Block Theo?')).toBeNull();
});

it('leaves a match after the confirmation', async () => {
  const { backend } = await openProfileInChat({ isMatch: true });
  await pressButton('Leave chat');

  await pressConfirmButton('Leave chat');

  expect(backend.endpoints.leaveMatch.mock.calls).toEqual([[{ conversationId: 'ann_theo' }]]);
});

it('keeps the confirmation open if the request fails', async () => {
  const { backend } = await openFriendProfile();
  backend.endpoints.blockUser.mockRejectedValue(new AppError('timeout', 'no response'));
  await pressButton('Block');

  await pressConfirmButton('Block');

  expect(screen.getByText('Block Theo?')).toBeOnTheScreen();
});

it('reports the selected reason', async () => {
  const { backend } = await openFriendProfile();
  await pressButton('Report');
  await pressControl('Spam or a scam', 'radio');

  await pressConfirmButton('Report and block');

  expect(backend.endpoints.reportUser).toHaveBeenCalledWith({ userId: 'theo', reason: 'spam' });
});
