import { createUser, updateUser, createMatch } from '../../testing/fixtures';
import { getDocument, getDocuments } from '../../testing/storedData';
import { advanceTime, context, getSentPushes } from '../../testing/testContext';
import { leaveMatch } from '../matching/leaveMatch';
import { removeFriend } from './friends';
import { cancelFriendRequest, declineFriendRequest } from './pendingRequests';
import { sendFriendRequest } from './sendFriendRequest';

const requestBob = () => sendFriendRequest(context, 'ann', { userId: 'bob' });
const requestAnn = () => sendFriendRequest(context, 'bob', { userId: 'ann' });

beforeEach(() => Promise.all([createUser('ann'), createUser('bob')]));

it('stores a pending friendship with both limited profiles', async () => {
  await requestAnn();

  expect(await getDocument('friendships/ann_bob')).toMatchObject({
    userA: 'ann',
    userB: 'bob',
    status: 'pending',
    requestedBy: 'bob',
    memberProfiles: { ann: { displayName: 'Ann' }, bob: { displayName: 'Bob' } },
  });
});

it('sends one push when the call is repeated', async () => {
  await requestBob();

  await requestBob();

  expect(getSentPushes()).toEqual([
    {
      token: 'bob-token',
      title: 'Ann',
      body: 'sent you a friend request',
      target: { screen: 'friends' },
    },
  ]);
});

it('lists the request without a push when the toggle is off', async () => {
  await updateUser('bob', { 'notificationSettings.friendRequests': false });

  await requestBob();

  expect(await getDocuments('users/bob/notifications')).toMatchObject([
    { type: 'friend_request', readAt: null },
  ]);
  expect(getSentPushes()).toEqual([]);
});

it('turns concurrent crossed requests into a friendship', async () => {
  const responses = await Promise.all([requestBob(), requestAnn()]);

  expect(responses.map(({ status }) => status).sort()).toEqual(['accepted', 'pending']);
  expect(await getDocument('conversations/ann_bob')).toMatchObject({ status: 'active' });
});

it.each([
  ['ann', 'self_target'],
  ['nobody', 'user_not_found'],
])('refuses the target %s with %s', async (userId, code) => {
  await expect(sendFriendRequest(context, 'ann', { userId })).rejects.toMatchObject({ code });
});

it('notifies once a week of a request that is canceled and repeated', async () => {
  for (const days of [0, 0, 6, 1]) {
    advanceTime({ days });
    await requestBob();
    await cancelFriendRequest(context, 'ann', { userId: 'bob' });
  }

  expect(getSentPushes()).toHaveLength(2);
});

describe('after a match was left', () => {
  beforeEach(async () => {
    await createMatch('cat', 'dan');
    await leaveMatch(context, 'cat', { conversationId: 'cat_dan' });
  });

  it('does not notify the user who left', async () => {
    await sendFriendRequest(context, 'dan', { userId: 'cat' });

    expect(await getDocument('users/cat/notifications/friend_request_dan')).toBeUndefined();
    expect(getSentPushes()).toEqual([]);
  });

  it('notifies the other user', async () => {
    await sendFriendRequest(context, 'cat', { userId: 'dan' });

    expect(getSentPushes()).toMatchObject([{ token: 'dan-token' }]);
  });
});

describe('after a decline', () => {
  beforeEach(async () => {
    await requestBob();
    await declineFriendRequest(context, 'bob', { userId: 'ann' });
  });

  it('refuses the requester on day 29', async () => {
    advanceTime({ days: 29 });

    await expect(requestBob()).rejects.toMatchObject({ code: 'friend_request_cooldown' });
  });

  it('allows a new request on day 30', async () => {
    advanceTime({ days: 30 });

    expect(await requestBob()).toEqual({ status: 'pending' });
  });

  it.each([cancelFriendRequest, removeFriend])('keeps the cooldown after %p', async service => {
    await service(context, 'ann', { userId: 'bob' });

    await expect(requestBob()).rejects.toMatchObject({ code: 'friend_request_cooldown' });
  });

  it('allows a request from the user who declined', async () => {
    expect(await requestAnn()).toEqual({ status: 'pending' });
  });
});
