import { createMatch, createUser, sendEvent } from '../../testing/fixtures';
import { getDocument, getDocuments } from '../../testing/storedData';
import { context, getSentPushes } from '../../testing/testContext';
import { blockUser } from '../safety/blocks';
import { acceptFriendRequest, cancelFriendRequest, declineFriendRequest } from './pendingRequests';
import { sendFriendRequest } from './sendFriendRequest';

const acceptAnn = () => acceptFriendRequest(context, 'bob', { userId: 'ann' });

describe('a pending request', () => {
  beforeEach(async () => {
    await Promise.all([createUser('ann'), createUser('bob')]);
    await sendFriendRequest(context, 'ann', { userId: 'bob' });
  });

  it('opens an empty conversation when it is accepted', async () => {
    await acceptAnn();

    expect(await getDocument('conversations/ann_bob')).toMatchObject({
      memberIds: ['ann', 'bob'],
      status: 'active',
      isMatch: false,
      placeId: 'place_beach',
      lastEvent: null,
      unread: { ann: 0, bob: 0 },
    });
  });

  it('notifies the requester once when it is accepted twice', async () => {
    await acceptAnn();

    await acceptAnn();

    const pushes = getSentPushes().filter(({ token }) => token === 'ann-token');
    expect(pushes).toMatchObject([{ title: 'Bob', body: 'accepted your friend request' }]);
  });

  it.each([acceptFriendRequest, declineFriendRequest])(
    'has a read notification after %p',
    async answerRequest => {
      await answerRequest(context, 'bob', { userId: 'ann' });

      expect(await getDocuments('users/bob/notifications')).toMatchObject([
        { readAt: context.getTime() },
      ]);
    },
  );

  it('disappears with its notification when the requester blocks the recipient', async () => {
    await blockUser(context, 'ann', { userId: 'bob' });

    await expect(acceptAnn()).rejects.toMatchObject({ code: 'friend_request_not_found' });
    expect(await getDocuments('users/bob/notifications')).toEqual([]);
  });

  it('cannot be accepted by the requester', async () => {
    const result = acceptFriendRequest(context, 'ann', { userId: 'bob' });

    await expect(result).rejects.toMatchObject({ code: 'friend_request_not_found' });
  });

  it('cannot be accepted after a decline', async () => {
    await declineFriendRequest(context, 'bob', { userId: 'ann' });

    await expect(acceptAnn()).rejects.toMatchObject({ code: 'friend_request_not_found' });
  });

  it('disappears with its notification when it is canceled', async () => {
    await cancelFriendRequest(context, 'ann', { userId: 'bob' });

    expect(await getDocuments('friendships')).toEqual([]);
    expect(await getDocuments('users/bob/notifications')).toEqual([]);
  });
});

it('turns a match into a chat between friends and keeps its history', async () => {
  await createMatch('ann', 'bob');
  await sendEvent({ body: 'hello' });
  await sendFriendRequest(context, 'ann', { userId: 'bob' });

  await acceptAnn();

  expect(await getDocument('conversations/ann_bob')).toMatchObject({
    isMatch: false,
    lastEvent: { body: 'hello' },
    unread: { bob: 1 },
  });
});
